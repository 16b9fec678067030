import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/bases/Chip";
import { TextField } from "@/components/bases/TextField";
import { useLabelSuggestions } from "@/hooks/items/useLabelSuggestions";

interface Props {
  value: string;
  onChange(label: string): void;
  error?: string;
}

export function LabelField({ value, onChange, error }: Props): ReactNode {
  const suggestions = useLabelSuggestions(value);
  return (
    <View className="gap-1">
      <TextField
        label="Label (optional)"
        placeholder="The brand on the tag"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        error={error}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {suggestions.map((name) => (
          <Chip key={name} label={name} selected={name === value} onPress={() => onChange(name)} />
        ))}
      </ScrollView>
    </View>
  );
}
