import type { ReactNode } from "react";
import { Icon } from "@/components/bases/Icon";
import { tipFor, type Moment, type Reader } from "@/content/tips";
import { useReader } from "@/hooks/safety/useReader";
import { TipCard } from "./TipCard";

interface Props {
  moment: Moment;
  role?: Reader["role"];
  className?: string;
}

/** The tip that fits this moment and this reader. A screen shows one at most. */
export function SafetyReminder({ moment, role, className }: Props): ReactNode {
  return (
    <TipCard
      tip={tipFor(moment, useReader(role))}
      trailing={<Icon name="chevron-forward" size={16} colour="safety" />}
      className={className}
    />
  );
}
