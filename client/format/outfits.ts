import type { ItemSummary } from "@outlend/shared/contracts/items";
import {
  COLOUR_DETAILS,
  EVENT_TYPE_NAMES,
  sizePhrase,
  type EventType,
} from "@outlend/shared/rules/lists";

type Facts = Pick<ItemSummary, "label" | "size" | "colour"> & { eventTypes?: EventType[] };

/** "Aje · Size 10 · Green · Formal, Races" */
export function formatFacts({ label, size, colour, eventTypes = [] }: Facts): string {
  const events = eventTypes.map((event) => EVENT_TYPE_NAMES[event]).join(", ");
  return [label, sizePhrase(size), COLOUR_DETAILS[colour].name, events].filter(Boolean).join(" · ");
}
