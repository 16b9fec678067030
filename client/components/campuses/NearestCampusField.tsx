import type { Campus } from "@outlend/shared/contracts/campuses";
import { useState, type ReactNode } from "react";
import { FullScreenModal } from "@/components/bases/FullScreenModal";
import { CampusBox } from "@/components/selectors/CampusBox";
import { FindCampus } from "./FindCampus";

interface Props {
  value: Campus | null;
  onChange(campus: Campus): void;
  /** The suggestion's suburb, where the search starts. */
  locality: string;
  error?: string;
}

const LABEL = "Nearest listed campus";

export function NearestCampusField({ value, onChange, locality, error }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function pick(campus: Campus): void {
    onChange(campus);
    close();
  }

  return (
    <>
      <CampusBox
        label={LABEL}
        hint="Distances are measured from there until we've checked yours."
        value={value}
        error={error}
        onPress={() => setOpen(true)}
      />
      <FullScreenModal open={open} onClose={close}>
        <FindCampus
          title={LABEL}
          initialText={locality}
          choice={{ selected: value ? [value] : [], multiple: false, pick }}
          onClose={close}
        />
      </FullScreenModal>
    </>
  );
}
