import type { ReactNode } from "react";
import { Chip } from "@/components/bases/Chip";
import { spokenOption } from "./options";

interface Props {
  name: string;
  /** Shown in place of the name, where a heading already says the rest. */
  shortName?: string;
  count: number | undefined;
  chosen: boolean;
  onPress(): void;
}

export function OptionChip({ name, shortName = name, count, chosen, onPress }: Props): ReactNode {
  return (
    <Chip
      role="checkbox"
      aria-label={spokenOption(name, count)}
      aria-checked={chosen}
      label={shortName}
      count={count}
      selected={chosen}
      dimmed={count === 0 && !chosen}
      onPress={onPress}
    />
  );
}
