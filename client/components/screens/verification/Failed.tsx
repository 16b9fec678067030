import type { Verification } from "@outlend/shared/contracts/verification";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge } from "@/components/bases/Badge";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { formatCount } from "@/format/counts";
import { formatTime } from "@/format/dates";
import { SkipButton, VerifyPage } from "./VerifyPage";

interface Props {
  verification: Verification;
  onRetry(): void;
  onRefresh(): Promise<unknown>;
}

function describeRetries({ retriesLeft, retryAt }: Verification): string {
  if (!retryAt) return `${formatCount(retriesLeft, "retry", "retries")} left today`;
  const day = new Date(retryAt).getDate() === new Date().getDate() ? "today" : "tomorrow";
  return `Next retry ${day}, ${formatTime(retryAt)}`;
}

export function Failed({ verification, onRetry, onRefresh }: Props): ReactNode {
  const { retriesLeft, rejectionReason } = verification;
  const footer = (
    <>
      {retriesLeft > 0 ? (
        <Button label="Try again" icon="camera-outline" onPress={onRetry} />
      ) : (
        <Button
          label="Contact us"
          variant="secondary"
          onPress={() => router.push("/settings/contact")}
        />
      )}
      <SkipButton />
    </>
  );
  return (
    <VerifyPage onRefresh={onRefresh} footer={footer}>
      <NextStep
        icon="close-circle-outline"
        tone="danger"
        title="We couldn't match your photos"
        message={
          rejectionReason
            ? `A moderator said: “${rejectionReason}”`
            : "Dim light, glasses or glare on the card can do it. Face a window, and use your newest ID."
        }
      >
        <Badge
          label={describeRetries(verification)}
          tone={retriesLeft > 0 ? "brand" : "warning"}
          icon={retriesLeft > 0 ? "refresh-outline" : "time-outline"}
          className="self-center"
        />
      </NextStep>
      <SafetyReminder moment="verify" />
    </VerifyPage>
  );
}
