import type { Conversation, Message } from "@outlend/shared/contracts/messages";
import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { formatTime } from "@/format/dates";
import { phoneLocale } from "@/format/locale";
import type { UnsentMessage } from "@/stores/unsentMessages";

/** A message shows its time when the chat pauses for this long after it. */
const PAUSE_MS = 10 * MINUTE_MS;

export interface SentRow {
  key: string;
  message: Message;
  mine: boolean;
  /** Above the first message of each day. */
  dayLabel: string | null;
  /** The time, and whether it has been read. Empty for most messages. */
  footnote: string;
}

export type ThreadRow = SentRow | { key: string; unsent: UnsentMessage };

const dayOf = (moment: Date | string): string => new Date(moment).toDateString();

/** "Today", "Yesterday" or "Friday 11 June", on the phone's own clock. */
function nameDay(timestamp: string): string {
  const today = new Date();
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (dayOf(timestamp) === dayOf(today)) return "Today";
  if (dayOf(timestamp) === dayOf(yesterday)) return "Yesterday";

  const day = new Date(timestamp);
  return day.toLocaleDateString(phoneLocale(), {
    weekday: "long",
    day: "numeric",
    month: "long",
    year: day.getFullYear() === today.getFullYear() ? undefined : "numeric",
  });
}

function footnoteFor(message: Message, next: Message | undefined, status: string | null): string {
  const pauses = !next || Date.parse(next.createdAt) - Date.parse(message.createdAt) >= PAUSE_MS;
  if (!pauses) return "";
  const time = formatTime(message.createdAt);
  return status && !next ? `${time} · ${status}` : time;
}

/** A thread's messages and then those still on their way, oldest first. */
export function threadRows(
  { id, other, otherReadPosition }: Conversation,
  messages: Message[],
  outbox: UnsentMessage[],
): ThreadRow[] {
  const sent = messages.map((message, index): SentRow => {
    const previous = messages[index - 1];
    const startsDay = !previous || dayOf(previous.createdAt) !== dayOf(message.createdAt);
    const mine = message.senderId !== other.id;
    const status = message.position <= otherReadPosition ? "Read" : "Sent";
    return {
      // An echo takes over its unsent row, which the list may be holding its place by.
      key: (mine && message.clientId) || message.id,
      message,
      mine,
      dayLabel: startsDay ? nameDay(message.createdAt) : null,
      footnote: footnoteFor(message, messages[index + 1], mine ? status : null),
    };
  });

  const stored = new Set(messages.map((message) => message.clientId));
  const onTheirWay = outbox
    .filter((unsent) => unsent.conversationId === id && !stored.has(unsent.clientId))
    .map((unsent) => ({ key: unsent.clientId, unsent }));
  return [...sent, ...onTheirWay];
}
