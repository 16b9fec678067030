import type { TradeDay } from "@outlend/shared/contracts/moderation/overview";
import { useState, type ReactNode } from "react";
import { formatDay } from "@/format";

interface Props {
  title: string;
  days: TradeDay[];
  measure: "rentals" | "commissionMinor";
  format(value: number): string;
  fill: "bg-brand" | "bg-safety";
}

/** A bar a day, under the total. Pointing at a bar shows that day's figure instead. */
export function BarChart({ title, days, measure, format, fill }: Props): ReactNode {
  const [pointedAt, setPointedAt] = useState<TradeDay | null>(null);
  const values = days.map((day) => day[measure]);
  const total = values.reduce((sum, value) => sum + value, 0);
  const [top, bottom] = [Math.max(0, ...values), Math.min(0, ...values)];
  const share = (value: number): string => `${(100 * value) / (top - bottom || 1)}%`;
  const marked = [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

  return (
    <figure aria-label={title}>
      <figcaption>
        <span className="text-sm text-muted">
          {pointedAt ? `${title} on ${formatDay(pointedAt.date)}` : title}
        </span>
        <span className="block text-2xl font-semibold">
          {format(pointedAt?.[measure] ?? total)}
        </span>
      </figcaption>
      <p className="mt-1 border-b border-dashed text-right text-xs text-muted">
        {top > 0 ? `Best day: ${format(top)}` : "None in this time"}
      </p>
      <ol className="flex h-40 border-b xl:h-56" onPointerLeave={() => setPointedAt(null)}>
        {days.map((day) => (
          <li
            key={day.date}
            className="relative flex-1 hover:bg-page"
            onPointerEnter={() => setPointedAt(day)}
          >
            <span className="sr-only">{`${formatDay(day.date)}: ${format(day[measure])}`}</span>
            <span
              className={`absolute inset-x-[15%] rounded-t-sm ${day[measure] < 0 ? "bg-danger" : fill}`}
              style={{
                height: share(Math.abs(day[measure])),
                bottom: share(Math.min(day[measure], 0) - bottom),
              }}
            />
          </li>
        ))}
      </ol>
      <div aria-hidden className="mt-1.5 flex justify-between text-xs text-muted">
        {marked.map((day) => day && <span key={day.date}>{formatDay(day.date)}</span>)}
      </div>
    </figure>
  );
}
