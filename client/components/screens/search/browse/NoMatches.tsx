import { MAX_RADIUS_KM, type RemovableFilter } from "@outlend/shared/contracts/search";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { Skeleton } from "@/components/bases/Skeleton";
import { formatCount } from "@/format/counts";
import { describeFilter } from "@/format/filters";
import { useMarket } from "@/hooks/app/useMarket";
import { useSavedMatch } from "@/hooks/saved/useSavedMatch";
import { useSaveSearch } from "@/hooks/saved/useSaveSearch";
import { cleared, isNarrowed, OPENING_FILTERS } from "@/hooks/search/filters";
import { useAlternatives } from "@/hooks/search/useAlternatives";
import type { Search } from "@/hooks/search/useSearch";
import { changeFilters } from "@/stores/search";

/** On a shorter phone, an icon would push the buttons out of sight. */
const ROOMY_HEIGHT = 700;

interface Props {
  search: Search;
}

function RemoveFilterButton({
  search,
  filter,
  count,
}: Props & { filter: RemovableFilter; count: number }): ReactNode {
  const { currency } = useMarket();
  const name = filter === "campusId" ? "campuses" : filter;
  const action =
    name === "radiusKm"
      ? "Look everywhere"
      : `Remove ${describeFilter(name, search.filters, currency).join(", ")}`;
  return (
    <Button
      variant="secondary"
      label={`${action} · ${formatCount(count, "outfit")}`}
      onPress={() => changeFilters(cleared(name))}
    />
  );
}

/** Even with nothing there yet, a wider radius is worth having in a saved search. */
function WidenButton({ radiusKm, count }: { radiusKm: number; count: number }): ReactNode {
  return (
    <Button
      variant={count > 0 ? "primary" : "link"}
      label={`Widen to ${radiusKm} km · ${count > 0 ? formatCount(count, "outfit") : "none yet"}`}
      onPress={() => changeFilters({ radiusKm })}
    />
  );
}

function FreshStartButton({ search }: Props): ReactNode {
  return isNarrowed(search.filters) ? (
    <Button label="Start again" onPress={() => changeFilters(OPENING_FILTERS)} />
  ) : (
    <Button label="List one of yours" onPress={() => router.navigate("/my-store")} />
  );
}

function WaysOut({ search }: Props): ReactNode {
  const { data, isLoading } = useAlternatives(search);
  if (isLoading) return <Skeleton className="h-12" />;

  const { widerRadius, withoutFilter } = data ?? {};
  const canWiden = (search.filters.radiusKm ?? MAX_RADIUS_KM) < MAX_RADIUS_KM;
  return (
    <>
      {widerRadius && <WidenButton {...widerRadius} />}
      {withoutFilter && <RemoveFilterButton search={search} {...withoutFilter} />}
      {!widerRadius && !withoutFilter && <FreshStartButton search={search} />}
      {widerRadius === null && canWiden && <WidenButton radiusKm={MAX_RADIUS_KM} count={0} />}
    </>
  );
}

export function NoMatches({ search }: Props): ReactNode {
  const saved = useSavedMatch(search);
  const save = useSaveSearch(search);
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const { radiusKm } = search.filters;
  const reach = radiusKm === null ? "" : ` within ${radiusKm} km of ${search.origin.name}`;

  if (!isNarrowed(search.filters)) {
    return (
      <NextStep
        icon={roomy ? "shirt-outline" : undefined}
        title="No outfits here yet"
        message={`Nobody has listed one${reach} so far.`}
      >
        <WaysOut search={search} />
      </NextStep>
    );
  }
  return (
    <NextStep
      icon={roomy ? "search-outline" : undefined}
      title="Nothing quite like that"
      message={`No outfit matches${reach}.`}
    >
      <WaysOut search={search} />
      {!saved && (
        <Button
          variant="link"
          icon="notifications-outline"
          label="Tell me when one is listed"
          busy={save.isPending}
          onPress={save.mutate}
        />
      )}
    </NextStep>
  );
}
