import type { Evidence } from "@outlend/shared/contracts/moderation/concerns";
import { sql } from "kysely";
import type { Context } from "../../../context";
import { privatePhoto } from "../../photos/photoLinks";
import type { ConcernRow } from "./concernRows";

interface EvidenceRow {
  heading: string;
  text: string;
  photoIds: string[];
  hiddenAt: Date | null;
}

const SELECTS = {
  item: sql`
    select concat_ws(' · ', title, nullif(label, '')) as heading,
      concat_ws(chr(10), description, nullif(care_note, '')) as text, photo_ids, hidden_at
    from items`,
  message: sql`
    select '' as heading, body as text, array_remove(array[photo_id], null) as photo_ids, hidden_at
    from messages`,
  review: sql`
    select stars || ' out of 5 stars' as heading, text, '{}'::uuid[] as photo_ids, hidden_at
    from reviews`,
};

export async function findEvidence(
  context: Context,
  { about, aboutId }: Pick<ConcernRow, "about" | "aboutId">,
): Promise<Evidence | null> {
  if (about === "user") return null;
  const { photoIds, hiddenAt, ...words } = await context.db
    .selectFrom(sql<EvidenceRow>`(${SELECTS[about]} where id = ${aboutId})`.as("evidence"))
    .selectAll()
    .executeTakeFirstOrThrow();
  const photos = photoIds.map((id) => privatePhoto(context, id));
  return { ...words, photos, hidden: hiddenAt !== null };
}
