import type { Item } from "@outlend/shared/contracts/items";
import { rangesOverlap, rentalDatesProblem, type DateRange } from "@outlend/shared/rules/dates";
import { useNow } from "@/hooks/app/useNow";
import { useOnline } from "@/hooks/app/useOnline";
import { useAccount } from "@/hooks/auth/useAccount";

export const OFFLINE_OBSTACLE = "Requests and messages need a connection.";

/** Why this student can't request the outfit, or null. Having no dates yet isn't an obstacle. */
export function useRequestObstacle(item: Item, dates: DateRange | null): string | null {
  const account = useAccount();
  const online = useOnline();
  const now = useNow();

  if (item.lister.id === account.id) return "This is your own outfit, as borrowers see it.";
  if (item.status !== "live") return "The lister has paused this outfit for now.";
  if (!online) return OFFLINE_OBSTACLE;
  if (!dates) return null;
  if (item.blocks.some((block) => rangesOverlap(block, dates))) {
    return "Some of those days are taken. Choose other dates.";
  }
  return rentalDatesProblem(dates, now, item.campus.timeZone);
}
