import { HANDOVER_CODE_DIGITS } from "@outlend/shared/rules/bookingActions";
import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Text } from "@/components/bases/Text";

interface Props {
  code: string;
  /** Marks the box that the next digit goes in. */
  typing?: boolean;
  invalid?: boolean;
}

/** Only a picture of the code: whatever holds it speaks for it. */
export function CodeBoxes({ code, typing, invalid }: Props): ReactNode {
  return (
    <View aria-hidden className="flex-row justify-center gap-2">
      {Array.from({ length: HANDOVER_CODE_DIGITS }, (_, box) => (
        <View
          key={box}
          className={twMerge(
            "h-14 w-14 items-center justify-center rounded-control border border-line bg-page",
            invalid && "border-danger",
            typing && box === code.length && "border-2 border-brand",
          )}
        >
          <Text maxFontSizeMultiplier={1.3} className="font-bold text-[28px] leading-9 text-brand">
            {code[box]}
          </Text>
        </View>
      ))}
    </View>
  );
}
