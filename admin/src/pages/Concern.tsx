import {
  concernEndpoints,
  type Concern as ConcernFile,
  type ConcernKind,
} from "@outlend/shared/contracts/moderation/concerns";
import type { ReactNode } from "react";
import { useParams } from "react-router";
import { ConcernBadges } from "@/components/concerns/ConcernBadges";
import { ABOUT_WORDS, CONCERN_WORDS, titleOf } from "@/components/concerns/concernWords";
import { Resolution } from "@/components/concerns/Resolution";
import { MessageRecord } from "@/components/MessageRecord";
import { SuspensionButton } from "@/components/people/AccountButtons";
import { PersonCard } from "@/components/people/PersonCard";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { Loaded } from "@/components/ui/Loaded";
import { Page } from "@/components/ui/Page";
import { Photos } from "@/components/ui/Photos";
import { formatMoment } from "@/format";
import { useRead } from "@/hooks/useRead";

export function Concern({ kind }: { kind: ConcernKind }): ReactNode {
  const { id = "" } = useParams();
  return (
    <Loaded query={useRead(concernEndpoints.get, { params: { kind, id } })}>
      {(concern) => <CaseFile kind={kind} concern={concern} />}
    </Loaded>
  );
}

function CaseFile({ kind, concern }: { kind: ConcernKind; concern: ConcernFile }): ReactNode {
  const { id, about, details, evidence, target, other } = concern;
  const words = CONCERN_WORDS[kind];
  return (
    <Page
      title={titleOf(concern)}
      back={words}
      about={`${ABOUT_WORDS[about]} · ${formatMoment(concern.listedAt)}`}
      aside={<ConcernBadges concern={concern} />}
    >
      <Columns side={<Resolution kind={kind} concern={concern} />}>
        {details && (
          <Card title="What the reporter said">
            <p className="typed">{details}</p>
          </Card>
        )}
        {evidence && (
          <Card
            title={about === "item" ? "The item as reported" : `The ${about}`}
            aside={evidence.hidden && <Badge label="Hidden from students" tone="danger" />}
          >
            <blockquote className="space-y-2 border-l-2 border-brand pl-3">
              {evidence.heading && <p className="typed font-semibold">{evidence.heading}</p>}
              {evidence.text && <p className="typed">{evidence.text}</p>}
              <Photos photos={evidence.photos} of={`The ${about}`} />
            </blockquote>
          </Card>
        )}
        {concern.threads.map((thread) => (
          <MessageRecord key={thread.id} through={{ kind, id }} thread={thread} />
        ))}
        <PersonCard part={words.target} person={target}>
          <SuspensionButton person={target} />
        </PersonCard>
        <PersonCard part={words.other} person={other} />
      </Columns>
    </Page>
  );
}
