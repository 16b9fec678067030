import { sortSchema, type Sort } from "@outlend/shared/contracts/search";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { Radio } from "@/components/bases/Radio";
import { Sheet } from "@/components/bases/Sheet";
import { Text } from "@/components/bases/Text";
import type { Search } from "@/hooks/search/useSearch";
import { useSearchStore } from "@/stores/search";

const SORT_NAMES: Record<Sort, string> = {
  nearest: "Nearest",
  newest: "Newest",
  price: "Lowest price",
};

export function SortButton({ search }: { search: Search }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const offered = sortSchema.options.filter((sort) => sort !== "nearest" || search.origin.point);

  function choose(sort: Sort): void {
    useSearchStore.setState({ sort });
    setChoosing(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Sort: ${SORT_NAMES[search.sort]}`}
        onPress={() => setChoosing(true)}
        className="min-h-11 flex-row items-center gap-1 pl-1 active:opacity-60"
      >
        <Text variant="label" className="font-semibold text-brand">
          {SORT_NAMES[search.sort]}
        </Text>
        <Icon name="swap-vertical" size={16} colour="brand" />
      </Pressable>
      <Sheet title="Sort by" open={choosing} onClose={() => setChoosing(false)}>
        <View role="radiogroup">
          {offered.map((sort) => (
            <Radio
              key={sort}
              label={SORT_NAMES[sort]}
              chosen={sort === search.sort}
              onChoose={() => choose(sort)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
