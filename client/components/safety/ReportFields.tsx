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
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { z } from "zod";
import { FieldError } from "@/components/bases/FieldError";
import { FormField } from "@/components/bases/FormField";
import { Radio } from "@/components/bases/Radio";
import { Text } from "@/components/bases/Text";

interface Props {
  kind: ReportKind;
  control: Control<z.input<typeof newReportSchema>, unknown, NewReport>;
}

export function ReportFields({ kind, control }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: "reason" });
  // The other reasons make way, so that the keyboard can't cover what is being typed.
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const reasons = REPORT_REASONS[kind].filter((reason) => !typing || reason === field.value);
  return (
    <>
      <View role="radiogroup" aria-label="What's wrong?">
        <Text variant="subheading">What's wrong?</Text>
        <FieldError message={fieldState.error?.message} />
        {reasons.map((reason) => (
          <Radio
            key={reason}
            label={REPORT_REASON_LABELS[reason]}
            chosen={reason === field.value}
            onChoose={() => field.onChange(reason)}
          />
        ))}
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
