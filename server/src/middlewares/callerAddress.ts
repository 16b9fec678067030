import type { Request } from "express";
import { ipKeyGenerator } from "express-rate-limit";

/** The address that limits count by. A whole IPv6 subnet counts as one. */
export function callerAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? "");
}
