import {
  cardBrand,
  digitsOf,
  formatCardNumber,
  formatExpiry,
  type TypedCard,
} from "@outlend/shared/rules/cardEntry";
import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { TextField, type TextFieldProps } from "@/components/bases/TextField";

interface CardForm {
  card: TypedCard;
}

function useCardField(
  name: keyof TypedCard,
  format: (typed: string) => string,
): Partial<TextFieldProps> & { value: string } {
  const { field, fieldState } = useController<CardForm, `card.${typeof name}`>({
    name: `card.${name}`,
  });
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: (typed) => field.onChange(format(typed)),
    onBlur: field.onBlur,
    error: fieldState.error?.message,
    inputMode: "numeric",
    autoCorrect: false,
  };
}

/** The fields of a form's `card`. It needs a FormProvider above it. */
export function CardFields(): ReactNode {
  const { setFocus } = useFormContext<CardForm>();
  const number = useCardField("number", formatCardNumber);
  const expiry = useCardField("expiry", formatExpiry);
  const cvc = useCardField("cvc", digitsOf);
  return (
    <View className="gap-3">
      <TextField
        {...number}
        label="Card number"
        autoComplete="cc-number"
        textContentType="creditCardNumber"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("card.expiry")}
        leading={<Icon name="card-outline" colour="muted" />}
        trailing={
          <Text variant="label" className="max-w-20 pr-3 text-right text-xs text-muted">
            {cardBrand(number.value)}
          </Text>
        }
      />
      <View className="flex-row gap-3">
        <TextField
          {...expiry}
          label="Expiry"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          textContentType="creditCardExpiration"
          returnKeyType="next"
          onSubmitEditing={() => setFocus("card.cvc")}
          className="flex-1"
        />
        <TextField
          {...cvc}
          label="Security code"
          placeholder="CVC"
          autoComplete="cc-csc"
          textContentType="creditCardSecurityCode"
          maxLength={4}
          returnKeyType="done"
          className="flex-1"
        />
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon name="lock-closed-outline" size={14} colour="muted" />
        <Text variant="caption" className="flex-1">
          Outlend never stores your full card number.
        </Text>
      </View>
    </View>
  );
}
