import { snapToGrid } from "@outlend/shared/rules/distance";
import { useState, type ReactNode } from "react";
import { Chip } from "@/components/bases/Chip";
import { CAMPUS_ICONS } from "@/components/cards/campusIcons";
import { obtainPermission } from "@/hooks/app/obtainPermission";
import { useServices } from "@/services/services";
import { showFailure } from "@/stores/snackbar";
import { ChipField } from "./ChipField";
import type { StepProps } from "./stepProps";

const REASON =
  "Outlend keeps only a rough area, about 1 km across, so that people nearby can find this outfit.";

export function AreaField({ store: { campus }, draft, change }: StepProps): ReactNode {
  const { locator } = useServices();
  const [locating, setLocating] = useState(false);

  async function chooseOwnArea(): Promise<void> {
    if (!(await obtainPermission(locator, "location", REASON))) return;
    setLocating(true);
    const position = await locator.position();
    setLocating(false);
    if (position) change({ ownArea: true, point: snapToGrid(position) });
    else showFailure({ message: "We couldn't find where you are. Try again, or use your campus." });
  }

  return (
    <ChipField
      label="Where should people find it?"
      hint={
        draft.ownArea
          ? "We keep only a rough area, about 1 km across. Borrowers see a distance, never a place."
          : "Borrowers see how far they are from your campus."
      }
    >
      <Chip
        icon={CAMPUS_ICONS[campus.kind]}
        label={campus.shortName}
        selected={!draft.ownArea}
        disabled={locating}
        onPress={() => change({ ownArea: false, point: null })}
      />
      <Chip
        icon="navigate-outline"
        label={locating ? "Finding you…" : "My area"}
        selected={draft.ownArea}
        disabled={locating}
        onPress={chooseOwnArea}
      />
    </ChipField>
  );
}
