import {
  AUDIT_ACTION_LABELS,
  auditEndpoints,
  type AuditAction,
  type AuditEntry,
  type AuditQuery,
} from "@outlend/shared/contracts/moderation/audit";
import { ScrollText } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { formatMoment } from "@/format";
import { useList } from "@/hooks/useList";
import { PagedTable } from "./ui/PagedTable";
import { Titled } from "./ui/Table";

/** Where an entry's subject can be opened. */
const PAGES: Partial<Record<AuditAction, string>> = {
  view_report_thread: "reports",
  view_report_message: "reports",
  resolve_report: "reports",
  view_flag_thread: "flags",
  view_flag_message: "flags",
  resolve_flag: "flags",
  view_dispute_thread: "disputes",
  rule_on_dispute: "disputes",
  confirm_return: "bookings",
  approve_campus: "campuses",
  edit_campus: "campuses",
  merge_campus: "campuses",
};

const LINK = "typed text-brand hover:underline";

export function AuditTable(
  query: Pick<AuditQuery, "action" | "moderatorId" | "userId">,
): ReactNode {
  return (
    <PagedTable
      list={useList(auditEndpoints.list, { query })}
      empty={{
        icon: ScrollText,
        title: "Nothing logged",
        hint: "No moderator has done anything that fits here.",
      }}
      columns={{
        What: (entry) => <Deed entry={entry} />,
        Concerning: ({ people }) =>
          people.map(({ id, displayName }) => (
            <Link key={id} to={`/users/${id}`} className={`${LINK} block min-w-32`}>
              {displayName}
            </Link>
          )),
        "When and who": (entry) => (
          <div className="min-w-48">
            <Titled title={formatMoment(entry.createdAt)} detail={entry.moderatorEmail} />
          </div>
        ),
      }}
    />
  );
}

function Deed({ entry: { action, subjectId, note } }: { entry: AuditEntry }): ReactNode {
  const label = <span className="font-semibold">{AUDIT_ACTION_LABELS[action]}</span>;
  return (
    <>
      {PAGES[action] ? (
        <Link to={`/${PAGES[action]}/${subjectId}`} className={LINK}>
          {label}
        </Link>
      ) : (
        label
      )}
      <p className="typed text-muted">{note}</p>
    </>
  );
}
