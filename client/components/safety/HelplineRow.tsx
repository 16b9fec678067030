import type { ReactNode } from "react";
import { Linking } from "react-native";
import { IconCircle } from "@/components/bases/IconCircle";
import { Row } from "@/components/bases/Row";
import { EMERGENCY, type Helpline } from "@/content/helplines";
import { showFailure } from "@/stores/snackbar";

const NO_BREAK_SPACE = "\u00a0";

function call(number: string): void {
  Linking.openURL(`tel:${number.replaceAll(" ", "")}`).catch(() =>
    showFailure({ message: `This device can't make calls. Dial ${number} on any phone.` }),
  );
}

export function HelplineRow({ helpline }: { helpline: Helpline }): ReactNode {
  const { name, number, detail } = helpline;
  return (
    <Row
      title={`${name}: ${number.replaceAll(" ", NO_BREAK_SPACE)}`}
      detail={detail}
      leading={<IconCircle icon="call" tone={helpline === EMERGENCY ? "danger" : "safety"} />}
      onPress={() => call(number)}
    />
  );
}
