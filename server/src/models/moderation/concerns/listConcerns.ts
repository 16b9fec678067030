import type { Page } from "@outlend/shared/contracts/common";
import type {
  ConcernKind,
  ConcernsQuery,
  ConcernSummary,
} from "@outlend/shared/contracts/moderation/concerns";
import type { Context } from "../../../context";
import { readList, type ListRows } from "../lists";
import { selectConcerns } from "./concernRows";

export function concernList(
  context: Context,
  kind: ConcernKind,
  { status, userId }: Pick<ConcernsQuery, "status" | "userId">,
): ListRows<ConcernSummary> {
  let concerns = selectConcerns(context, kind).select((eb) =>
    eb
      .ref(status === "resolved" ? "resolvedAt" : "createdAt")
      .$notNull()
      .as("listedAt"),
  );
  if (status !== "all") concerns = concerns.where("open", "=", status === "open");
  if (userId) concerns = concerns.where("targetId", "=", userId);
  return concerns;
}

export function listConcerns(
  context: Context,
  kind: ConcernKind,
  query: ConcernsQuery,
): Promise<Page<ConcernSummary>> {
  const order = query.status === "open" ? "under18ThenOldest" : "newest";
  return readList<ConcernSummary>(context, concernList(context, kind, query), order, query);
}
