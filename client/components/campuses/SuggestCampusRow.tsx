import type { ReactNode } from "react";
import { IconCircle } from "@/components/bases/IconCircle";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";

export function SuggestCampusRow({ onPress }: { onPress(): void }): ReactNode {
  return (
    <RowGroup>
      <Row
        leading={<IconCircle icon="add" />}
        title="Suggest a campus"
        detail="Can't find yours? We'll check and add it."
        onPress={onPress}
      />
    </RowGroup>
  );
}
