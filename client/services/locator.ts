import type { Point } from "@outlend/shared/rules/distance";
import type { Permission } from "./permission";

export interface Locator {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Null when the phone can't tell in time. */
  position(): Promise<Point | null>;
}
