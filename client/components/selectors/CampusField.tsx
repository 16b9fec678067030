import type { Campus } from "@outlend/shared/contracts/campuses";
import { useState, type ReactNode } from "react";
import { CampusBox, type CampusBoxProps } from "./CampusBox";
import { CampusPicker } from "./CampusPicker";

interface Props extends CampusBoxProps {
  onChange(campus: Campus): void;
}

/** A form field that opens the campus picker. */
export function CampusField({ onChange, ...box }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <CampusBox {...box} onPress={() => setOpen(true)} />
      <CampusPicker
        open={open}
        selected={box.value ? [box.value] : []}
        onPick={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
