import {
  concernEndpoints,
  type ConcernKind,
  type ConcernsQuery,
} from "@outlend/shared/contracts/moderation/concerns";
import type { ReactNode } from "react";
import { PersonName } from "@/components/people/PersonName";
import { Ago } from "@/components/ui/Ago";
import { PagedTable } from "@/components/ui/PagedTable";
import { Titled } from "@/components/ui/Table";
import { useList } from "@/hooks/useList";
import { ConcernBadges } from "./ConcernBadges";
import { ABOUT_WORDS, CONCERN_WORDS, titleOf } from "./concernWords";

interface Props extends Pick<ConcernsQuery, "status" | "userId"> {
  kind: ConcernKind;
}

const WHEN_EMPTY = {
  open: { title: "All clear", hint: "Nothing here is waiting for a moderator.", tone: "safety" },
  resolved: { title: "None resolved yet", hint: "Resolved cases are kept here with their notes." },
  all: { title: "None on record", hint: "There are none about this student.", tone: "safety" },
} as const;

export function ConcernTable({ kind, ...query }: Props): ReactNode {
  const words = CONCERN_WORDS[kind];
  return (
    <PagedTable
      list={useList(concernEndpoints.list, { params: { kind }, query })}
      empty={{ icon: words.icon, ...WHEN_EMPTY[query.status] }}
      linkTo={({ id }) => `${words.to}/${id}`}
      columns={{
        Case: (concern) => <Titled title={titleOf(concern)} detail={ABOUT_WORDS[concern.about]} />,
        [words.target]: ({ target }) => <PersonName person={target} />,
        [words.other]: ({ other }) => <PersonName person={other} />,
        Status: (concern) => <ConcernBadges concern={concern} />,
        When: ({ listedAt }) => <Ago moment={listedAt} />,
      }}
    />
  );
}
