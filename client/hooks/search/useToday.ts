import { dateAt } from "@outlend/shared/rules/dates";
import { useAccount } from "@/hooks/auth/useAccount";

/** Today at the student's campus, or by the phone's clock if they have none. */
export function useToday(): string {
  return dateAt(new Date(), useAccount().campus?.timeZone ?? "system");
}
