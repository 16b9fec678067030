import type { ReactNode } from "react";
import { useController, type FieldValues, type Control, type Path } from "react-hook-form";
import { CampusField } from "@/components/selectors/CampusField";

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

export function OwnCampusField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { field, fieldState } = useController(props);
  return (
    <CampusField
      label="School or campus"
      hint="Distances are measured from here when your location is off."
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}
