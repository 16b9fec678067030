import type { VerificationState } from "@outlend/shared/contracts/users";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconCircle } from "@/components/bases/IconCircle";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";

const PROMPTS = {
  none: {
    title: "Verify your photo",
    detail: "It takes a minute. Then you can request, message and list.",
    icon: "camera-outline",
    tone: "brand",
  },
  pending: {
    title: "We're checking your photos",
    detail: "We'll let you know as soon as a moderator has looked.",
    icon: "time-outline",
    tone: "warning",
  },
  failed: {
    title: "Your photos didn't match",
    detail: "Try again in good light.",
    icon: "refresh-outline",
    tone: "danger",
  },
} as const;

export function VerifyPrompt({ state }: { state: VerificationState }): ReactNode {
  if (state === "verified") return null;
  const { title, detail, icon, tone } = PROMPTS[state];
  return (
    <RowGroup>
      <Row
        title={title}
        detail={detail}
        leading={<IconCircle icon={icon} tone={tone} />}
        onPress={() => router.push("/verify")}
      />
    </RowGroup>
  );
}
