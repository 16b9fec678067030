import type { ReactNode } from "react";
import type { Choice } from "@/hooks/useFilter";
import { CONTROL } from "./controlLook";

export function Select<Value extends string>({
  name,
  labels,
  value,
  onChange,
}: Choice<Value> & { name: string }): ReactNode {
  return (
    <select
      aria-label={name}
      value={value}
      onChange={(event) => onChange(event.target.value as Value)}
      className={`${CONTROL} w-60`}
    >
      {Object.entries<string>(labels).map(([option, label]) => (
        <option key={option} value={option}>
          {label}
        </option>
      ))}
    </select>
  );
}
