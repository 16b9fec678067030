import type { CampusKind } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/bases/Chip";

const OPTIONS: { label: string; kind?: CampusKind }[] = [
  { label: "All" },
  { label: "Schools", kind: "school" },
  { label: "Universities", kind: "university" },
];

interface Props {
  value: CampusKind | undefined;
  onChange(kind: CampusKind | undefined): void;
}

export function KindChips({ value, onChange }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {OPTIONS.map(({ label, kind }) => (
        <Chip key={label} label={label} selected={kind === value} onPress={() => onChange(kind)} />
      ))}
    </View>
  );
}
