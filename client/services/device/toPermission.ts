import type { PermissionResponse } from "expo";
import type { Permission } from "../permission";

export function toPermission({ granted, status }: PermissionResponse): Permission {
  if (granted) return "granted";
  return status === "undetermined" ? "unasked" : "denied";
}
