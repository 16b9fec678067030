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

export async function findEvidence(
  context: Context,
  { id, about, aboutId }: Pick<ConcernRow, "id" | "about" | "aboutId">,
): Promise<Evidence | null> {
  if (about === "user") return null;
  const sources = {
    item: sql<EvidenceRow>`(
      select item_heading as heading, item_text as text, reports.photo_ids, hidden_at
      from reports join items on items.id = item_id where reports.id = ${id}
    )`,
    message: sql<EvidenceRow>`(
      select '' as heading, body as text, array_remove(array[photo_id], null) as photo_ids, hidden_at
      from messages where id = ${aboutId}
    )`,
    review: sql<EvidenceRow>`(
      select stars || ' out of 5 stars' as heading, text, '{}'::uuid[] as photo_ids, hidden_at
      from reviews where id = ${aboutId}
    )`,
  };
  const { photoIds, hiddenAt, ...words } = await context.db
    .selectFrom(sources[about].as("evidence"))
    .selectAll()
    .executeTakeFirstOrThrow();
  const photos = photoIds.map((photoId) => privatePhoto(context, photoId));
  return { ...words, photos, hidden: hiddenAt !== null };
}
