import type { ConcernSummary } from "@outlend/shared/contracts/moderation/concerns";
import { REPORT_REASON_LABELS, type ReportReason } from "@outlend/shared/contracts/safety";
import { Flag, MessageSquareWarning } from "lucide-react";

export const CONCERN_WORDS = {
  report: {
    to: "/reports",
    label: "Reports",
    icon: Flag,
    about: "What students have told us about.",
    target: "Reported",
    other: "Reporter",
    noteHint: "Only moderators read this. The reporter is told that you've reviewed it.",
    usualNotes: ["No rule was broken.", "It breaks the rules."],
    verb: "reported",
  },
  flag: {
    to: "/flags",
    label: "Flagged messages",
    icon: MessageSquareWarning,
    about: "Messages that seem to share or ask for contact details.",
    target: "Sender",
    other: "Recipient",
    noteHint: "Only moderators read this.",
    usualNotes: ["A false alarm.", "Harmless in context."],
    verb: "got this from",
  },
};

export const ABOUT_WORDS = {
  user: "About a user",
  item: "About an item",
  message: "About a message",
  review: "About a review",
};

export function titleOf({ reason }: ConcernSummary): string {
  return reason ? REPORT_REASON_LABELS[reason as ReportReason] : "Contact details in a chat";
}

export function whatHidingDoes(about: ConcernSummary["about"]): string {
  const requests = about === "item" ? ", and its open requests are declined" : "";
  return `Students stop seeing it${requests}. It stays here as evidence.`;
}
