import type { PublicUser } from "@outlend/shared/contracts/users";
import type { ReactNode } from "react";
import { Row } from "@/components/bases/Row";
import { useSetBlocked } from "@/hooks/safety/useSetBlocked";
import { askToConfirm } from "@/stores/confirmation";
import { showDone } from "@/stores/snackbar";

interface Props {
  person: Pick<PublicUser, "id" | "name">;
  onBlocked(): void;
}

export function BlockRow({ person, onBlocked }: Props): ReactNode {
  const setBlocked = useSetBlocked();

  function onSuccess(): void {
    showDone(`${person.name} is blocked`);
    onBlocked();
  }

  async function block(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Block ${person.name}?`,
      message:
        "You won't see each other's outfits or be able to message. Open requests between you are cancelled, and a moderator takes over any rental under way.",
      action: "Block",
      destructive: true,
    });
    if (confirmed) setBlocked.mutate({ id: person.id, blocked: true }, { onSuccess });
  }

  return (
    <Row
      icon="ban-outline"
      title={`Block ${person.name}`}
      detail={setBlocked.isPending ? "Blocking…" : "Stops their messages and requests"}
      destructive
      onPress={setBlocked.isPending ? undefined : block}
    />
  );
}
