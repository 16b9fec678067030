import { peopleEndpoints } from "@outlend/shared/contracts/moderation/people";
import { Search } from "lucide-react";
import type { ReactNode } from "react";
import { PersonBadges } from "@/components/people/PersonBadges";
import { Ago } from "@/components/ui/Ago";
import { Page } from "@/components/ui/Page";
import { PagedTable } from "@/components/ui/PagedTable";
import { SearchBox } from "@/components/ui/SearchBox";
import { Titled } from "@/components/ui/Table";
import { Tabs } from "@/components/ui/Tabs";
import { useChoice, useFilter } from "@/hooks/useFilter";
import { useList } from "@/hooks/useList";

export function Users(): ReactNode {
  const [q, setQ] = useFilter("q");
  const group = useChoice("group", {
    all: "Everyone",
    under18: "Under 18",
    suspended: "Suspended",
  });
  return (
    <Page title="Users" about="Every student, the newest first.">
      <div className="flex gap-3">
        <SearchBox label="Search by name, email or id" startWith={q} onSearch={setQ} />
        <Tabs {...group} />
      </div>
      <PagedTable
        list={useList(peopleEndpoints.list, { query: { q, group: group.value } })}
        empty={{
          icon: Search,
          title: "Nobody found",
          hint: "Try three or more letters of a name or an email, or look in another group.",
        }}
        linkTo={({ id }) => `/users/${id}`}
        columns={{
          Student: ({ person }) => <Titled title={person.displayName} detail={person.email} />,
          Age: ({ person }) => person.age,
          Campus: ({ person }) => person.campusName ?? "–",
          Status: ({ person }) => <PersonBadges person={person} />,
          Joined: ({ listedAt }) => <Ago moment={listedAt} />,
        }}
      />
    </Page>
  );
}
