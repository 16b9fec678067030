import type { BlockedUser } from "@outlend/shared/contracts/safety";
import type { ReactNode } from "react";
import { Avatar } from "@/components/bases/Avatar";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { NextStep } from "@/components/bases/NextStep";
import { PagedList } from "@/components/bases/PagedList";
import { Row } from "@/components/bases/Row";
import { Screen } from "@/components/bases/Screen";
import { BackHeader } from "@/components/header/BackHeader";
import { openGuide } from "@/components/safety/openGuide";
import { formatAgo } from "@/format/dates";
import { useBlockedUsers } from "@/hooks/safety/useBlockedUsers";
import { useSetBlocked } from "@/hooks/safety/useSetBlocked";
import { askToConfirm } from "@/stores/confirmation";
import { showDone } from "@/stores/snackbar";

export function BlockedUsersScreen(): ReactNode {
  const blockedUsers = useBlockedUsers();
  const setBlocked = useSetBlocked();

  async function unblock({ id, name }: BlockedUser): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Unblock ${name}?`,
      message: "They'll be able to see your outfits, message you and send you requests again.",
      action: "Unblock",
    });
    if (!confirmed) return;
    setBlocked.mutate(
      { id, blocked: false },
      { onSuccess: () => showDone(`${name} is unblocked`) },
    );
  }

  return (
    <Screen header={<BackHeader title="Blocked users" />}>
      <PagedList
        query={blockedUsers}
        renderItem={({ item: user }) => (
          <Card className="p-0">
            <Row
              title={user.name}
              detail={`Blocked · ${formatAgo(user.blockedAt)}`}
              leading={<Avatar name={user.name} />}
              trailing={
                <Button
                  label="Unblock"
                  aria-label={`Unblock ${user.name}`}
                  variant="link"
                  busy={setBlocked.isPending && setBlocked.variables.id === user.id}
                  onPress={() => unblock(user)}
                />
              }
            />
          </Card>
        )}
        empty={
          <NextStep
            icon="ban-outline"
            title="You haven't blocked anyone"
            message="To block someone, tap the flag or shield on their outfit, store or chat."
          >
            <Button
              label="Read the safety guide"
              variant="secondary"
              onPress={() => openGuide("trouble")}
            />
          </NextStep>
        }
      />
    </Screen>
  );
}
