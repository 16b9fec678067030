import type { Queues } from "@outlend/shared/contracts/moderation/overview";
import { Flag, MessageSquareWarning, Scale, ScanFace, School, type LucideIcon } from "lucide-react";

export interface PageLink {
  to: string;
  label: string;
  icon: LucideIcon;
  queue?: keyof Queues;
}

export const QUEUE_LINKS: Required<PageLink>[] = [
  { to: "/reports", label: "Reports", icon: Flag, queue: "reports" },
  { to: "/flags", label: "Flagged messages", icon: MessageSquareWarning, queue: "flags" },
  { to: "/disputes", label: "Disputes", icon: Scale, queue: "disputes" },
  { to: "/campuses", label: "Campuses", icon: School, queue: "campuses" },
  { to: "/verifications", label: "Verifications", icon: ScanFace, queue: "verifications" },
];
