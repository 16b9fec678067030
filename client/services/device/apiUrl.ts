/** With no slash at its end, since paths are joined on. */
export function readApiUrl(url: string | undefined): string {
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the address of the Outlend server.");
  return new URL(url).href.replace(/\/$/, "");
}
