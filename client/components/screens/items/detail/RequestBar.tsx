import type { Item } from "@outlend/shared/contracts/items";
import type { DateRange } from "@outlend/shared/rules/dates";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { useOnline } from "@/hooks/app/useOnline";
import { useAccount } from "@/hooks/auth/useAccount";
import { useRequestObstacle } from "@/hooks/items/useRequestObstacle";
import { PriceBar } from "./PriceBar";
import { RunningPrice } from "./RunningPrice";

export interface Choice {
  dates: DateRange | null;
  /** False until the last day has been tapped too. */
  complete: boolean;
}

interface Props extends Choice {
  item: Item;
  own: boolean;
  onPickDates(): void;
}

export function RequestBar({ item, own, dates, complete, onPickDates }: Props): ReactNode {
  const verified = useAccount().verification === "verified";
  const online = useOnline();
  const obstacle = useRequestObstacle(item, dates);
  // Someone who has yet to verify should learn that before they bother with dates.
  const needsDates = verified && !obstacle && !dates;
  const needsLastDay = verified && dates !== null && !complete;

  function openOnceVerified(next: string): void {
    router.push(verified ? next : `/verify?next=${encodeURIComponent(next)}`);
  }

  function request(): void {
    openOnceVerified(
      dates && complete
        ? `/checkout/${item.id}?startDate=${dates.startDate}&endDate=${dates.endDate}`
        : `/item/${item.id}`,
    );
  }

  return (
    <PriceBar
      price={<RunningPrice item={item} dates={dates} />}
      obstacle={obstacle}
      prompt={needsLastDay ? "Choose the last day to request it." : null}
    >
      {own ? (
        <Button
          label="Edit"
          variant="secondary"
          onPress={() => router.push(`/listing/${item.id}`)}
        />
      ) : (
        <Button
          label="Message"
          variant="secondary"
          className="px-3"
          disabled={!online || item.status !== "live"}
          onPress={() => openOnceVerified(`/ask/${item.id}`)}
        />
      )}
      {needsDates ? (
        <Button label="Pick dates" className="px-3" onPress={onPickDates} />
      ) : (
        <Button label="Request" disabled={obstacle !== null || needsLastDay} onPress={request} />
      )}
    </PriceBar>
  );
}
