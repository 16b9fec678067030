import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  type NewReport,
  type newReportSchema,
  type ReportKind,
} from "@outlend/shared/contracts/safety";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { Pressable, View } from "react-native";
import type { z } from "zod";
import { FieldError } from "@/components/bases/FieldError";
import { FormField } from "@/components/bases/FormField";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";

interface Props {
  kind: ReportKind;
  control: Control<z.input<typeof newReportSchema>, unknown, NewReport>;
}

export function ReportFields({ kind, control }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: "reason" });
  return (
    <>
      <View role="radiogroup" aria-label="What's wrong?">
        <Text variant="subheading">What's wrong?</Text>
        <FieldError message={fieldState.error?.message} />
        {REPORT_REASONS[kind].map((reason) => {
          const chosen = reason === field.value;
          return (
            <Pressable
              key={reason}
              role="radio"
              aria-checked={chosen}
              onPress={() => field.onChange(reason)}
              className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60"
            >
              <Icon
                name={chosen ? "radio-button-on" : "radio-button-off"}
                size={24}
                colour={chosen ? "brand" : "muted"}
              />
              <Text className="flex-1">{REPORT_REASON_LABELS[reason]}</Text>
            </Pressable>
          );
        })}
      </View>
      <FormField
        control={control}
        name="details"
        label="What happened?"
        hint={field.value === "other" ? undefined : "Optional, but it helps us act faster."}
        maxLength={MAX_REPORT_DETAILS_LENGTH}
        multiline
      />
    </>
  );
}
