import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { goBack } from "@/components/header/goBack";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { VerifyPage } from "./VerifyPage";

export function Pending({ onRefresh }: { onRefresh(): Promise<unknown> }): ReactNode {
  return (
    <VerifyPage onRefresh={onRefresh} footer={<Button label="Keep browsing" onPress={goBack} />}>
      <NextStep
        icon="time-outline"
        tone="warning"
        title="A moderator is taking a look"
        message="We couldn't be sure from the photos, which is common with an older ID. We'll notify and email you once it's decided. Until then, you can browse and save outfits."
      />
      <SafetyReminder moment="verify" />
    </VerifyPage>
  );
}
