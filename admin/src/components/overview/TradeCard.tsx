import { overviewEndpoints } from "@outlend/shared/contracts/moderation/overview";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { Loaded } from "@/components/ui/Loaded";
import { Tabs } from "@/components/ui/Tabs";
import { formatCount, formatMoney } from "@/format";
import { useChoice } from "@/hooks/useFilter";
import { useRead } from "@/hooks/useRead";
import { BarChart } from "./BarChart";

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

export function TradeCard(): ReactNode {
  const span = useChoice("days", { "30": "30 days", "90": "90 days" });
  const trade = useRead(overviewEndpoints.trade, { query: { days: Number(span.value), timeZone } });
  return (
    <Card title="Rentals and commission" aside={<Tabs {...span} />}>
      <Loaded query={trade}>
        {({ days, currency }) => (
          <div className="grid grid-cols-2 gap-8">
            <BarChart
              title="Rentals paid for"
              days={days}
              measure="rentals"
              format={formatCount}
              fill="bg-brand"
            />
            <BarChart
              title="Commission after refunds"
              days={days}
              measure="commissionMinor"
              format={(minor) => formatMoney(minor, currency)}
              fill="bg-safety"
            />
          </div>
        )}
      </Loaded>
    </Card>
  );
}
