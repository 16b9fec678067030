import type { Context } from "@outlend/server/src/context";
import { markRead } from "@outlend/server/src/models/messages/markRead";
import { sendMessage } from "@outlend/server/src/models/messages/sendMessage";
import { askAboutItem } from "@outlend/server/src/models/messages/startConversation";
import type { Listing } from "@outlend/shared/contracts/listings";
import { daysAgo } from "./daysAgo";
import type { Seeded } from "./Seeded";

const THREE_MINUTES_IN_DAYS = 3 / (24 * 60);

/** Each is about the lister's latest outfit. The borrower speaks first, and they take turns. */
const CHATS = [
  {
    borrower: "mia",
    lister: "chloe",
    startedDaysAgo: 6,
    lines: ["Is the linen lined?", "The skirt is, so nothing shows through.", "Lovely, thank you!"],
  },
  {
    borrower: "grace",
    lister: "mia",
    startedDaysAgo: 1,
    lines: [
      "Hi! Could I try this on before the law ball?",
      "Of course. I'm at the library most afternoons.",
      "Easier to text me on 0491 570 156",
    ],
  },
  {
    borrower: "mia",
    lister: "priya",
    startedDaysAgo: 0.05,
    lines: [
      "Hi! Does it run true to size?",
      "Yes, with a little stretch at the back.",
      "Perfect. Can I grab it after class?",
      "Sure, see you at the main entrance",
    ],
  },
];

export async function seedChats(
  context: Context,
  students: Seeded<{ id: string }>,
  listings: Seeded<Listing[]>,
): Promise<void> {
  for (const { borrower, lister, startedDaysAgo, lines } of CHATS) {
    const [outfit] = listings.named(lister);
    if (!outfit) continue;
    const started = daysAgo(context, startedDaysAgo);
    const chat = await askAboutItem(started, students.named(borrower).id, outfit.id);

    for (const [turn, body] of lines.entries()) {
      const then = daysAgo(context, startedDaysAgo - turn * THREE_MINUTES_IN_DAYS);
      const sender = students.named(turn % 2 === 0 ? borrower : lister);
      await markRead(then, sender.id, { conversationId: chat.id });
      await sendMessage(then, sender.id, { conversationId: chat.id, body });
    }
  }
}
