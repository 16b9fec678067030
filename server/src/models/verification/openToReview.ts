import { sql } from "kysely";

/**
 * A condition on `verifications`: a student's latest try, pending or failed by the matcher, that no
 * moderator has decided and whose photos are still kept.
 */
export const OPEN_TO_REVIEW = sql<boolean>`(
  verifications.reviewed_by is null
  and verifications.status <> 'verified'
  and verifications.selfie_photo_id is not null
  and not verifications.replaced
)`;
