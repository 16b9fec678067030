import { REDIRECT_PATH } from "@/services/socialSignIn";

/** The way back from a social sign-in is no screen. Its prompt is waiting for that link. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(REDIRECT_PATH) ? null : path;
}
