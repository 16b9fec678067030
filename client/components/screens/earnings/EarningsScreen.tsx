import type { ReactNode } from "react";
import { EarningsList } from "./EarningsList";
import { EarningsSummary } from "./EarningsSummary";

export function EarningsScreen(): ReactNode {
  return (
    <EarningsList
      title="Earnings"
      summary={(earnings) => <EarningsSummary earnings={earnings} />}
    />
  );
}
