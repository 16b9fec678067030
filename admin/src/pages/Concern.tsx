import {
  concernEndpoints,
  type Concern as ConcernFile,
  type ConcernKind,
} from "@outlend/shared/contracts/moderation/concerns";
import type { Person } from "@outlend/shared/contracts/moderation/people";
import type { ReactNode } from "react";
import { useParams } from "react-router";
import { ConcernBadges } from "@/components/concerns/ConcernBadges";
import { CONCERN_WORDS, titleOf } from "@/components/concerns/concernWords";
import { EvidenceCard } from "@/components/concerns/EvidenceCard";
import { Resolution } from "@/components/concerns/Resolution";
import { MessageRecord } from "@/components/MessageRecord";
import { SuspensionButton } from "@/components/people/AccountButtons";
import { PersonCard } from "@/components/people/PersonCard";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { Loaded } from "@/components/ui/Loaded";
import { Page } from "@/components/ui/Page";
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

function withAge({ displayName, age }: Person): string {
  return age ? `${displayName} (${age})` : displayName;
}

function CaseFile({ kind, concern }: { kind: ConcernKind; concern: ConcernFile }): ReactNode {
  const { id, details, target, other } = concern;
  const words = CONCERN_WORDS[kind];
  return (
    <Page
      title={titleOf(concern)}
      back={words}
      about={`${withAge(other)} ${words.verb} ${withAge(target)} · ${formatMoment(concern.listedAt)}`}
      aside={<ConcernBadges concern={concern} />}
    >
      <Columns side={<Resolution kind={kind} concern={concern} />}>
        {details && (
          <Card title="What the reporter said">
            <p className="typed">{details}</p>
          </Card>
        )}
        <EvidenceCard kind={kind} concern={concern} />
        {concern.threads.map((thread) => (
          <MessageRecord key={thread.id} through={{ kind, id }} thread={thread} />
        ))}
        <div className="grid gap-4 xl:grid-cols-2">
          <PersonCard part={words.target} person={target}>
            <SuspensionButton person={target} />
          </PersonCard>
          <PersonCard part={words.other} person={other} />
        </div>
      </Columns>
    </Page>
  );
}
