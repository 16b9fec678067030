import { zodResolver } from "@hookform/resolvers/zod";
import { newReportSchema, type ReportKind } from "@outlend/shared/contracts/safety";
import type { PublicUser } from "@outlend/shared/contracts/users";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { Button } from "@/components/bases/Button";
import { FieldError } from "@/components/bases/FieldError";
import { Notice } from "@/components/bases/Notice";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { Sheet } from "@/components/bases/Sheet";
import { EMERGENCY, KIDS_HELPLINE } from "@/content/helplines";
import { useSendReport } from "@/hooks/safety/useSendReport";
import { BlockRow } from "./BlockRow";
import { HelplineRow } from "./HelplineRow";
import { openGuide } from "./openGuide";
import { ReportFields } from "./ReportFields";

interface Props {
  open: boolean;
  onClose(): void;
  person: Pick<PublicUser, "id" | "name">;
  /** Something of theirs to report. Without it, the report is about the person. */
  about?: { kind: Exclude<ReportKind, "user">; id: string };
  onBlocked?(): void;
}

/** Report, block or get help. A half-written report survives closing, until the subject changes. */
export function SafetySheet(props: Props): ReactNode {
  return <SheetForSubject key={props.about?.id ?? props.person.id} {...props} />;
}

function SheetForSubject({ open, onClose, person, about, onBlocked }: Props): ReactNode {
  const kind = about?.kind ?? "user";
  const reportTitle = about ? `Report this ${about.kind}` : `Report ${person.name}`;
  const [reporting, setReporting] = useState(false);
  const report = useSendReport();
  const form = useForm({
    resolver: zodResolver(newReportSchema),
    defaultValues: { kind, targetId: about?.id ?? person.id, details: "" },
  });
  const send = form.handleSubmit((values) => report.mutate(values), Keyboard.dismiss);

  function close(): void {
    onClose();
    setReporting(false);
    if (report.isSuccess) form.reset();
    report.reset();
  }

  function leaveAfterBlock(): void {
    close();
    onBlocked?.();
  }

  function leaveForGuide(): void {
    close();
    openGuide("trouble");
  }

  const sheet = { open, onClose: close };

  if (report.isSuccess) {
    return (
      <Sheet {...sheet} title="Report sent" footer={<Button label="Done" onPress={close} />}>
        <Notice
          tone="safety"
          title="What happens next"
          message="A moderator will look into it, and can take things down or suspend an account. We never say who made a report."
        />
        <RowGroup>
          <BlockRow person={person} onBlocked={leaveAfterBlock} />
        </RowGroup>
        <RowGroup>
          <HelplineRow helpline={KIDS_HELPLINE} />
          <HelplineRow helpline={EMERGENCY} />
        </RowGroup>
      </Sheet>
    );
  }

  if (reporting) {
    const footer = (
      <>
        <FieldError message={report.error?.message} />
        <Button label="Send report" busy={report.isPending} onPress={send} />
      </>
    );
    return (
      <Sheet {...sheet} title={reportTitle} footer={footer}>
        <ReportFields kind={kind} control={form.control} />
      </Sheet>
    );
  }

  return (
    <Sheet {...sheet} title="Something not right?">
      <RowGroup>
        <Row
          icon="flag-outline"
          title={reportTitle}
          detail="We won't say who reported it"
          onPress={() => setReporting(true)}
        />
        <BlockRow person={person} onBlocked={leaveAfterBlock} />
        <Row
          icon="shield-checkmark-outline"
          title="Safety guide"
          detail="What to do, and who can help"
          onPress={leaveForGuide}
        />
      </RowGroup>
      <RowGroup>
        <HelplineRow helpline={EMERGENCY} />
      </RowGroup>
    </Sheet>
  );
}
