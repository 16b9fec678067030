import { reviewEndpoints, type NewReview, type Review } from "@outlend/shared/contracts/reviews";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { refreshBooking } from "./bookingCache";

const KEYS_THAT_SHOW_A_RATING = ["reviews", "store", "account"];

export function usePostReview(id: string): UseMutationResult<Review, ApiError, NewReview> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.call(reviewEndpoints.post, { params: { id }, body }),
    onSettled() {
      refreshBooking(queryClient, id);
      for (const key of KEYS_THAT_SHOW_A_RATING) queryClient.invalidateQueries({ queryKey: [key] });
    },
  });
}
