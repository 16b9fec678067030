import type { ConcernKind } from "@outlend/shared/contracts/moderation/concerns";
import type { ReactNode } from "react";
import { ConcernTable } from "@/components/concerns/ConcernTable";
import { CONCERN_WORDS } from "@/components/concerns/concernWords";
import { Page } from "@/components/ui/Page";
import { Tabs } from "@/components/ui/Tabs";
import { useChoice } from "@/hooks/useFilter";

export function Concerns({ kind }: { kind: ConcernKind }): ReactNode {
  const status = useChoice("status", { open: "Open", resolved: "Resolved" });
  const { label, about } = CONCERN_WORDS[kind];
  return (
    <Page title={label} about={`${about} Under-18s come first.`} aside={<Tabs {...status} />}>
      <ConcernTable kind={kind} status={status.value} />
    </Page>
  );
}
