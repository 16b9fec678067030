import { checklistFor } from "@outlend/shared/rules/checklist";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Checkbox } from "@/components/bases/Checkbox";
import { FieldError } from "@/components/bases/FieldError";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { useAccount } from "@/hooks/auth/useAccount";

interface Props {
  /** Whether every line is ticked. */
  confirmed: boolean;
  onChange(confirmed: boolean): void;
  error?: string;
}

export function SafetyChecklist({ confirmed, onChange, error }: Props): ReactNode {
  const items = checklistFor(useAccount().under18);
  const [ticked, setTicked] = useState(confirmed ? items.map(({ key }) => key) : []);

  function tick(key: string, checked: boolean): void {
    const next = checked ? [...ticked, key] : ticked.filter((other) => other !== key);
    setTicked(next);
    onChange(items.every((item) => next.includes(item.key)));
  }

  return (
    <View className="gap-1.5">
      <View
        className={`rounded-card border bg-safety-tint px-3 pb-1.5 pt-3 ${error ? "border-danger" : "border-safety-tint"}`}
      >
        <View className="mb-1 flex-row items-center gap-3">
          <Icon name="shield-checkmark" size={24} colour="safety" />
          <Text role="heading" variant="label" className="font-semibold text-safety">
            Before you meet
          </Text>
        </View>
        {items.map(({ key, label }) => (
          <Checkbox
            key={key}
            tone="safety"
            label={label}
            checked={ticked.includes(key)}
            onChange={(checked) => tick(key, checked)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}
