import type { ItemSummary } from "@outlend/shared/contracts/items";
import { describeDistance } from "@outlend/shared/rules/distance";
import type { ReactNode } from "react";
import { Row } from "@/components/bases/Row";
import { CAMPUS_ICONS } from "@/components/cards/campusIcons";

export function PickUpRow({ item }: { item: ItemSummary }): ReactNode {
  const { campusKind, campusName, distanceKm } = item;
  const distance = distanceKm === null ? undefined : `${describeDistance(distanceKm)} away`;
  return <Row icon={CAMPUS_ICONS[campusKind]} title={campusName} detail={distance} />;
}
