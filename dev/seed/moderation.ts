import type { Context } from "@outlend/server/src/context";
import { suggestCampus } from "@outlend/server/src/models/campuses/suggestCampus";
import { sendMessage } from "@outlend/server/src/models/messages/sendMessage";
import { askAboutItem } from "@outlend/server/src/models/messages/startConversation";
import { addModerator } from "@outlend/server/src/models/moderation/staff/moderators";
import { fileReport } from "@outlend/server/src/models/safety/fileReport";
import { daysAgo } from "./daysAgo";
import type { Seeded } from "./Seeded";
import { SEED_PASSWORD } from "./students";

type Students = Seeded<{ id: string }>;
type Listings = Seeded<{ id: string }[]>;

/** The second duplicates a listed campus, so there is one to merge. */
const SUGGESTIONS = [
  { by: "ruby", name: "Harbourview College", kind: "school", locality: "Coogee" },
  { by: "sam", name: "Uni of NSW", kind: "university", locality: "Kensington" },
] as const;

export async function seedModeration(
  context: Context,
  students: Students,
  listings: Listings,
): Promise<void> {
  await addModerator(context, "moderator@outlend.example", SEED_PASSWORD);
  await seedReports(context, students, listings);
  await seedChatWithUnder18(daysAgo(context, 0.1), students, listings);
  await seedSuggestions(daysAgo(context, 1.5), students);
}

async function seedReports(
  context: Context,
  students: Students,
  listings: Listings,
): Promise<void> {
  await fileReport(daysAgo(context, 2), students.named("hana").id, {
    kind: "user",
    targetId: students.named("jun").id,
    reason: "impersonation",
    details: "I'm fairly sure this store is using my friend's photos.",
  });

  const [outfit] = listings.named("isla");
  if (!outfit) return;
  await fileReport(daysAgo(context, 1), students.named("amara").id, {
    kind: "item",
    targetId: outfit.id,
    reason: "misleading",
    details: "I saw this in person, and the tag inside is a different label.",
  });
}

async function seedChatWithUnder18(
  context: Context,
  students: Students,
  listings: Listings,
): Promise<void> {
  const [outfit] = listings.named("zoe");
  if (!outfit) return;
  const [adult, zoe] = [students.named("daniel").id, students.named("zoe").id];
  const { id: conversationId } = await askAboutItem(context, adult, outfit.id);

  await sendMessage(context, adult, { conversationId, body: "Is this free on the weekend?" });
  await sendMessage(context, zoe, { conversationId, body: "It is! You can request it here." });
  const flagged = await sendMessage(context, adult, {
    conversationId,
    body: "Can we skip the app? Text me on 0491 570 157",
  });
  await fileReport(context, zoe, {
    kind: "message",
    targetId: flagged.id,
    reason: "off_app",
    details: "I don't want to give out my number.",
  });
}

async function seedSuggestions(context: Context, students: Students): Promise<void> {
  const { id: nearestCampusId } = await context.db
    .selectFrom("campuses")
    .select("id")
    .where("shortName", "=", "UNSW Kensington")
    .executeTakeFirstOrThrow();
  for (const { by, ...campus } of SUGGESTIONS) {
    await suggestCampus(context, { userId: students.named(by).id }, { ...campus, nearestCampusId });
  }
}
