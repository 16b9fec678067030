import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { BackHeader } from "@/components/header/BackHeader";
import { useDeletionCheck } from "@/hooks/auth/useDeletionCheck";
import { DeleteAccountForm } from "./DeleteAccountForm";

export function DeleteAccountScreen(): ReactNode {
  const check = useDeletionCheck();
  const blocker = check.data?.blocker;
  if (blocker === null) return <DeleteAccountForm />;

  return (
    <ScrollScreen header={<BackHeader title="Delete account" />} onRefresh={check.refetch}>
      {blocker ? (
        <NextStep
          icon="calendar-outline"
          tone="warning"
          title="A booking comes first"
          message={blocker.message}
        >
          <Button
            label="Open the booking"
            onPress={() => router.push(`/booking/${blocker.bookingId}`)}
          />
        </NextStep>
      ) : (
        <NotLoaded query={check} />
      )}
    </ScrollScreen>
  );
}
