import type { Campus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { RowGroup } from "@/components/bases/RowGroup";
import { CampusRow } from "@/components/cards/CampusRow";
import { isSelected, type CampusChoice } from "./choice";

interface Props {
  title?: string;
  campuses: Campus[];
  choice: CampusChoice;
}

export function CampusGroup({ title, campuses, choice }: Props): ReactNode {
  return (
    <RowGroup title={title}>
      {campuses.map((campus) => (
        <CampusRow
          key={campus.id}
          campus={campus}
          selected={isSelected(choice, campus)}
          multiple={choice.multiple}
          onPress={() => choice.pick(campus)}
        />
      ))}
    </RowGroup>
  );
}
