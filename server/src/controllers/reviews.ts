import type { reviewEndpoints } from "@outlend/shared/contracts/reviews";
import { listStoreReviews } from "../models/reviews/listStoreReviews";
import { postReview } from "../models/reviews/postReview";
import type { Controllers } from "./controller";

export const reviewControllers: Controllers<typeof reviewEndpoints> = {
  post: (context, { caller, params, body }) => postReview(context, caller.id, params.id, body),
  ofStore: (context, { caller, params, query }) =>
    listStoreReviews(context, caller.id, params.id, query),
};
