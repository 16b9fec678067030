import { meetingPlaceSchema, safetyConfirmedSchema } from "@outlend/shared/contracts/safety";
import { typedCardSchema } from "@outlend/shared/rules/cardEntry";
import { z } from "zod";

export const checkoutFormSchema = z.object({
  meetingPlace: meetingPlaceSchema,
  safetyConfirmed: z.boolean().pipe(safetyConfirmedSchema),
  card: typedCardSchema,
});
export type TypedCheckout = z.input<typeof checkoutFormSchema>;
