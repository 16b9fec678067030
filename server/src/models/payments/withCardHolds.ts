import {
  cardHasExpired,
  EXPIRED_CARD_MESSAGE,
  summariseCard,
  type Card,
} from "@outlend/shared/contracts/cards";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { invalidField, Refusal } from "../../refusal";
import { spendAllowance } from "../auth/allowances";
import { fingerprint } from "../auth/secrets";
import { askGateway } from "./askGateway";
import { placeHold, type Hold } from "./placeHold";
import { abandonHolds } from "./releaseHold";

/** So that checkout is no use for trying out stolen cards. */
const CARD_TRIES = {
  name: "card_tries",
  limit: 30,
  windowMs: HOUR_MS,
  message: "That's a lot of card payments in an hour. Try again later.",
};

interface CardRequest {
  /** The same for each retry. */
  attempt: string;
  borrowerId: string;
  card: Card;
  currency: string;
  rentalMinor: number;
  depositMinor: number;
}

/** An amount of zero has no hold. */
export interface CardHolds {
  rental: Hold | null;
  deposit: Hold | null;
}

const cardRefused = (): Refusal =>
  new Refusal("card_refused", "Your card was refused, and nothing was charged. Try another card.");

/** Holds the rental and the deposit, or neither. Whatever `keep` doesn't claim is let go. */
export async function withCardHolds<Result>(
  context: Context,
  { attempt, borrowerId, card, currency, rentalMinor, depositMinor }: CardRequest,
  keep: (holds: CardHolds) => Promise<Result>,
): Promise<Result> {
  if (cardHasExpired(card, context.clock.now())) {
    throw invalidField("card.expYear", EXPIRED_CARD_MESSAGE);
  }
  await spendAllowance(context, CARD_TRIES, borrowerId);
  const saved = await askGateway(context, (gateway) => gateway.saveCard(card));
  if (!saved.approved) throw cardRefused();

  const sameTry = [borrowerId, attempt, summariseCard(card), card.expMonth, card.expYear];
  const hold = (purpose: string, amountMinor: number): Promise<Hold> | null =>
    amountMinor === 0
      ? null
      : placeHold(context, {
          attempt: fingerprint(JSON.stringify([...sameTry, purpose, amountMinor])),
          amountMinor,
          currency,
          cardToken: saved.id,
          renews: null,
        });
  const asked = [hold("rental", rentalMinor), hold("deposit", depositMinor)] as const;
  // If one gets no answer, the other is still seen through, so that no work outlives the request.
  await Promise.allSettled(asked);
  const [rental, deposit] = await Promise.all(asked);

  const placed = [rental, deposit].filter((each) => each !== null);
  try {
    if (placed.some(({ status }) => status === "refused")) throw cardRefused();
    return await keep({ rental, deposit });
  } finally {
    const ids = placed.map(({ id }) => id);
    await abandonHolds(context, ids);
  }
}
