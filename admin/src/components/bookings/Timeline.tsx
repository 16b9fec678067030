import type { BookingEvent } from "@outlend/shared/contracts/bookingViews";
import { describeStep } from "@outlend/shared/rules/bookingTimeline";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { formatMoment } from "@/format";

export function Timeline({ events }: { events: BookingEvent[] }): ReactNode {
  return (
    <Card title="Timeline">
      <ol className="ml-1 text-sm">
        {events.map((event, index) => (
          <li key={index} className="group relative pb-3 pl-5 last:pb-0">
            <span className="absolute left-[3.5px] top-2 h-full border-l group-last:hidden" />
            <span className="absolute left-0 top-1.5 size-2 rounded-full bg-brand" />
            <p className="flex flex-wrap justify-between gap-x-4">
              <span className="font-semibold">{describeStep(event)}</span>
              <span className="text-muted">{formatMoment(event.createdAt)}</span>
            </p>
            <p className="typed text-muted">{event.note}</p>
          </li>
        ))}
      </ol>
    </Card>
  );
}
