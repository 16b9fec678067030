import { AUDIT_ACTION_LABELS } from "@outlend/shared/contracts/moderation/audit";
import { staffEndpoints } from "@outlend/shared/contracts/moderation/staff";
import type { ReactNode } from "react";
import { AuditTable } from "@/components/AuditTable";
import { Page } from "@/components/ui/Page";
import { Select } from "@/components/ui/Select";
import { useChoice } from "@/hooks/useFilter";
import { useRead } from "@/hooks/useRead";

export function AuditLog(): ReactNode {
  const moderators = useRead(staffEndpoints.list, {}).data?.results ?? [];
  const emails = Object.fromEntries(moderators.map(({ id, email }) => [id, email]));
  const moderator = useChoice<string>("moderator", { "": "Every moderator", ...emails });
  const action = useChoice("action", { "": "Every action", ...AUDIT_ACTION_LABELS });
  return (
    <Page
      title="Audit log"
      about="Every staff action, and every viewing of an ID photo or a message. Entries can't be changed."
    >
      <div className="flex gap-3">
        <Select name="Action" {...action} />
        <Select name="Moderator" {...moderator} />
      </div>
      <AuditTable action={action.value || undefined} moderatorId={moderator.value || undefined} />
    </Page>
  );
}
