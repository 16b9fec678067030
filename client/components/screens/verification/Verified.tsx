import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { NextStep } from "@/components/bases/NextStep";
import { appLinkSchema } from "@/hooks/app/appLink";
import { VerifyPage } from "./VerifyPage";

const TITLE = "You're verified";
const SHOWN_MS = 2000;

/** Shows the good news, then goes on to where the student was heading. */
export function Verified(): ReactNode {
  const next = appLinkSchema.catch("/").parse(useLocalSearchParams().next);
  useFocusEffect(
    useCallback(() => {
      AccessibilityInfo.announceForAccessibility(TITLE);
      const timer = setTimeout(() => router.dismissTo(next), SHOWN_MS);
      return () => clearTimeout(timer);
    }, [next]),
  );
  return (
    <VerifyPage>
      <NextStep
        icon="checkmark-circle"
        tone="safety"
        title={TITLE}
        message="You can now request, message and list."
      />
    </VerifyPage>
  );
}
