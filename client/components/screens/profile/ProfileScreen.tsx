import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { Text } from "@/components/bases/Text";
import { TabHeader } from "@/components/header/TabHeader";
import { useAccount, useAccountQuery } from "@/hooks/auth/useAccount";
import { useSignOut } from "@/hooks/auth/useSignOut";
import { askToConfirm } from "@/stores/confirmation";
import { LinkGroup } from "./LinkGroup";
import { ProfileCard } from "./ProfileCard";
import { settingsGroups } from "./settingsGroups";
import { SuspendedNotice } from "./SuspendedNotice";
import { VerifyPrompt } from "./VerifyPrompt";

export function ProfileScreen(): ReactNode {
  const account = useAccount();
  const { refetch } = useAccountQuery();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const confirmed = await askToConfirm({
      title: "Sign out?",
      message: "This phone won't get messages or return reminders until you sign in again.",
      action: "Yes, sign out",
    });
    if (confirmed) signOut();
  }

  return (
    <ScrollScreen header={<TabHeader title="Profile" />} onRefresh={refetch}>
      <ProfileCard account={account} />
      <SuspendedNotice />
      {!account.suspended && <VerifyPrompt state={account.verification} />}
      {settingsGroups(account).map((group) => (
        <LinkGroup key={group.title} {...group} />
      ))}
      <RowGroup title="Account">
        <Row
          icon="log-out-outline"
          title="Sign out"
          detail={account.email}
          onPress={confirmSignOut}
        />
        {!account.suspended && (
          <Row
            destructive
            icon="trash-outline"
            title="Delete account"
            onPress={() => router.push("/settings/delete-account")}
          />
        )}
      </RowGroup>
      <Text variant="caption" className="text-center">
        Outlend {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  );
}
