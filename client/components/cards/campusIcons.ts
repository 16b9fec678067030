import type { CampusKind } from "@outlend/shared/contracts/campuses";
import type { IconName } from "@/components/bases/Icon";

export const CAMPUS_ICONS: Record<CampusKind, IconName> = {
  school: "book-outline",
  university: "school-outline",
};
