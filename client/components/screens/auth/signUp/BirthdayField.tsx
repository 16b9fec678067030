import { dateSchema } from "@outlend/shared/contracts/common";
import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { View, type TextInput } from "react-native";
import { FieldError } from "@/components/bases/FieldError";
import { InputBox } from "@/components/bases/InputBox";
import { Text } from "@/components/bases/Text";
import { formatDayAs } from "@/format/dates";
import { toDate, type Birthday } from "./aboutYouSchema";

const PARTS = [
  { name: "day", label: "Day", digits: 2, width: "flex-[3]", iosAutofill: "birthdateDay" },
  { name: "month", label: "Month", digits: 2, width: "flex-[3]", iosAutofill: "birthdateMonth" },
  { name: "year", label: "Year", digits: 4, width: "flex-[4]", iosAutofill: "birthdateYear" },
] as const;

interface Props {
  /** Lets the form put the cursor in the first box. */
  ref: Ref<{ focus(): void }>;
  value: Birthday;
  onChange(value: Birthday): void;
  error?: string;
}

/** Reads a whole date back in words, since it can't be corrected later. */
function hintFor(date: string): string {
  if (!dateSchema.safeParse(date).success) return "Other students never see your age.";
  const words = formatDayAs(date, { day: "numeric", month: "long", year: "numeric" });
  return `That's ${words}. You can't change it later.`;
}

export function BirthdayField({ ref, value, onChange, error }: Props): ReactNode {
  const inputs = useRef<(TextInput | null)[]>([]);
  useImperativeHandle(ref, () => ({ focus: () => inputs.current[0]?.focus() }));
  return (
    <View className="gap-1.5">
      <Text variant="label">Date of birth</Text>
      <View className="flex-row gap-2">
        {PARTS.map(({ name, label, digits, width, iosAutofill }, index) => (
          <InputBox
            key={name}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            aria-label={`${label} of birth`}
            placeholder={label}
            keyboardType="number-pad"
            autoComplete={`birthdate-${name}`}
            textContentType={iosAutofill}
            maxLength={digits}
            invalid={Boolean(error)}
            className={width}
            value={value[name]}
            onChangeText={(text) => {
              const typed = text.replace(/\D/g, "");
              onChange({ ...value, [name]: typed });
              if (typed.length === digits) inputs.current[index + 1]?.focus();
            }}
          />
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="caption">{hintFor(toDate(value))}</Text>
      )}
    </View>
  );
}
