import type { ClosedReason } from "@outlend/shared/contracts/messages";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Notice } from "@/components/bases/Notice";

const TITLES: Record<ClosedReason, (name: string) => string> = {
  you_blocked: (name) => `You blocked ${name}`,
  unavailable: (name) => `${name} isn't available`,
  suspended: (name) => `${name} has been suspended`,
  deleted: () => "This account has been deleted",
};

/** Takes the composer's place when nobody can write. */
export function ClosedNotice({ reason, name }: { reason: ClosedReason; name: string }): ReactNode {
  return (
    <View className="px-4 py-3">
      <Notice
        tone="neutral"
        icon="lock-closed"
        title={TITLES[reason](name)}
        message="Nobody can send messages here. The chat is kept, and you can still report anything in it."
      />
      {reason === "you_blocked" && (
        <Button
          label="Blocked users"
          variant="link"
          onPress={() => router.push("/blocked-users")}
        />
      )}
    </View>
  );
}
