import type { CampusKind } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { IconCircle } from "@/components/bases/IconCircle";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { useCampusShortcuts } from "@/hooks/campuses/useCampusShortcuts";
import type { PickerOrigin } from "@/hooks/campuses/usePickerOrigin";
import { CampusGroup } from "./CampusGroup";
import type { CampusChoice } from "./choice";
import { MoreCampuses } from "./MoreCampuses";

interface Props extends PickerOrigin {
  kind: CampusKind | undefined;
  choice: CampusChoice;
  topRow?: ReactNode;
}

export function CampusShortcuts(props: Props): ReactNode {
  const { origin, askForLocation, kind, choice, topRow } = props;
  const ticked = choice.multiple ? choice.selected : [];
  const { groups, nearby } = useCampusShortcuts(origin, kind, ticked);
  const firstRow =
    topRow ??
    (askForLocation && (
      <Row
        leading={<IconCircle icon="navigate-outline" />}
        title="Show campuses near me"
        detail="Uses your location, which is never stored."
        onPress={askForLocation}
      />
    ));
  return (
    <>
      {firstRow ? <RowGroup>{firstRow}</RowGroup> : null}
      {groups.map((group) => (
        <CampusGroup key={group.title} {...group} choice={choice} />
      ))}
      {nearby.data ? <MoreCampuses query={nearby} /> : <NotLoaded query={nearby} />}
    </>
  );
}
