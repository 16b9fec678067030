import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { HANDOVER_CODE_DIGITS } from "@outlend/shared/rules/bookingActions";
import { digitsOf } from "@outlend/shared/rules/cardEntry";
import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import type { ApiError } from "@/api/ApiError";
import { FieldError } from "@/components/bases/FieldError";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { Text } from "@/components/bases/Text";
import { useHandOver } from "@/hooks/bookings/useHandOver";
import { labelFor } from "./actionWording";
import { CodeBoxes } from "./CodeBoxes";

/** iOS sends no taps to a view that is wholly transparent. */
const UNSEEN = { opacity: 0.02, color: "transparent" };

export function HandoverEntry({ booking }: { booking: Booking }): ReactNode {
  const handOver = useHandOver(booking.id);
  const [code, setCode] = useState("");
  const [typing, setTyping] = useState(false);
  const wrongCode = handOver.error?.fields.code;

  function clearIfWrong({ fields }: ApiError): void {
    if (fields.code) setCode("");
  }

  return (
    <>
      <Text variant="label" className="text-center">
        {`Enter the code that ${booking.otherParty.name} shows you`}
      </Text>
      <View>
        <CodeBoxes code={code} typing={typing} invalid={Boolean(wrongCode) && code === ""} />
        {/* One field lies over the four boxes, so that pasting and deleting work as usual. */}
        <TextInput
          aria-label="Handover code"
          value={code}
          onChangeText={(typed) => setCode(digitsOf(typed).slice(0, HANDOVER_CODE_DIGITS))}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          inputMode="numeric"
          autoComplete="off"
          caretHidden
          style={[StyleSheet.absoluteFill, UNSEEN]}
        />
      </View>
      <FieldError message={wrongCode} />
      <SubmitButton
        label={labelFor("handover", booking)}
        mutation={handOver}
        disabled={code.length < HANDOVER_CODE_DIGITS}
        onPress={() => handOver.mutate(code, { onError: clearIfWrong })}
      />
    </>
  );
}
