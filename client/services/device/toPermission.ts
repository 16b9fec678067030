import type { PermissionResponse } from "expo";
import type { Permission } from "../permission";

/** Android's status is "denied" also once "Only this time" has run out, when it will ask again. */
export function toPermission({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return "granted";
  return canAskAgain ? "unasked" : "denied";
}
