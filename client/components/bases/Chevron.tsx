import type { ReactNode } from "react";
import { Icon } from "./Icon";

/** Ends a row that opens something. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={18} colour="muted" />;
}
