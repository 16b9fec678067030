import type { ReactNode } from "react";
import { Chip } from "@/components/bases/Chip";
import { spokenOption } from "./options";

interface Props {
  name: string;
  /** Shown in place of the name, where a heading already says the rest. */
  shortName?: string;
  count: number | undefined;
  /** The count still dims an empty option, and a screen reader still says it. */
  hideCount?: boolean;
  chosen: boolean;
  onPress(): void;
}

export function OptionChip(props: Props): ReactNode {
  const { name, shortName = name, count, hideCount, chosen, onPress } = props;
  return (
    <Chip
      role="checkbox"
      aria-label={spokenOption(name, count)}
      aria-checked={chosen}
      label={shortName}
      count={hideCount ? undefined : count}
      selected={chosen}
      dimmed={count === 0 && !chosen}
      onPress={onPress}
    />
  );
}
