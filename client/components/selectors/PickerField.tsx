import { Picker } from "@react-native-picker/picker";
import { useState, type ReactNode } from "react";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import { Button } from "@/components/bases/Button";
import { FieldError } from "@/components/bases/FieldError";
import { Icon } from "@/components/bases/Icon";
import { Sheet } from "@/components/bases/Sheet";
import { Text } from "@/components/bases/Text";
import { useColours } from "@/hooks/app/useColours";

interface Props<Value extends string> {
  label: string;
  options: Value[];
  nameOf(option: Value): string;
  value: Value | null;
  onChange(value: Value | null): void;
  leading?: ReactNode;
  error?: string;
}

/** iOS draws a picker as a wheel, which goes in a sheet. Android opens its own list on a tap. */
const IS_WHEEL = Platform.OS === "ios";

export function PickerField<Value extends string>(props: Props<Value>): ReactNode {
  const { label, options, nameOf, value, onChange, leading, error } = props;
  const [open, setOpen] = useState(false);
  const colours = useColours();
  const shown = value ? nameOf(value) : "Choose";

  const box = (
    <View
      aria-hidden
      className={`min-h-12 flex-row items-center gap-2 rounded-control border bg-surface px-3 ${error ? "border-danger" : "border-line"}`}
    >
      {leading}
      <Text numberOfLines={1} className={value ? "flex-1" : "flex-1 text-muted"}>
        {shown}
      </Text>
      <Icon name="chevron-down" size={18} colour="muted" />
    </View>
  );
  const picker = (
    <Picker<Value | "">
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ""}
      onValueChange={(picked) => onChange(picked || null)}
      itemStyle={{ color: colours.ink }}
      style={!IS_WHEEL && [StyleSheet.absoluteFill, { opacity: 0 }]}
    >
      <Picker.Item label="Choose" value="" />
      {options.map((option) => (
        <Picker.Item key={option} label={nameOf(option)} value={option} />
      ))}
    </Picker>
  );

  return (
    <View className="flex-1 gap-1.5">
      <Text variant="label">{label}</Text>
      {IS_WHEEL ? (
        <>
          <Pressable
            role="button"
            aria-label={`${label}: ${shown}`}
            onPress={() => setOpen(true)}
            className="active:opacity-60"
          >
            {box}
          </Pressable>
          <Sheet
            open={open}
            onClose={() => setOpen(false)}
            title={`Choose a ${label.toLowerCase()}`}
            footer={<Button label="Done" onPress={() => setOpen(false)} />}
          >
            {picker}
          </Sheet>
        </>
      ) : (
        <View>
          {box}
          {picker}
        </View>
      )}
      <FieldError message={error} />
    </View>
  );
}
