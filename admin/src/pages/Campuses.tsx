import { campusEndpoints, type Campus } from "@outlend/shared/contracts/campuses";
import { campusFileEndpoints } from "@outlend/shared/contracts/moderation/campuses";
import { CAMPUS_KIND_NAMES, formatPlace } from "@outlend/shared/rules/campusWords";
import { School, Search } from "lucide-react";
import type { ReactNode } from "react";
import { Ago } from "@/components/ui/Ago";
import { Badge } from "@/components/ui/Badge";
import { Page } from "@/components/ui/Page";
import { PagedTable } from "@/components/ui/PagedTable";
import { SearchBox } from "@/components/ui/SearchBox";
import { Titled } from "@/components/ui/Table";
import { Tabs } from "@/components/ui/Tabs";
import { formatCount } from "@/format";
import { useChoice, useFilter } from "@/hooks/useFilter";
import { useList } from "@/hooks/useList";

const FIRST_COLUMNS = {
  Campus: (campus: Campus) => <Titled title={campus.name} detail={formatPlace(campus)} />,
  Kind: ({ kind }: Campus) => (
    <Badge label={CAMPUS_KIND_NAMES[kind]} tone={kind === "school" ? "safety" : "brand"} />
  ),
};

const linkTo = ({ id }: Campus): string => `/campuses/${id}`;

export function Campuses(): ReactNode {
  const show = useChoice("show", { suggested: "Suggested", listed: "Listed" });
  return (
    <Page
      title="Campuses"
      about="Check what students have suggested, and keep the list right."
      aside={<Tabs {...show} />}
    >
      {show.value === "suggested" ? <Suggested /> : <Listed />}
    </Page>
  );
}

function Suggested(): ReactNode {
  return (
    <PagedTable
      list={useList(campusFileEndpoints.suggestions, { query: {} })}
      empty={{
        icon: School,
        tone: "safety",
        title: "All clear",
        hint: "No suggestion is waiting for a moderator.",
      }}
      linkTo={linkTo}
      columns={{
        ...FIRST_COLUMNS,
        "Said to be near": (campus) => campus.nearestName,
        Students: (campus) => formatCount(campus.studentCount),
        When: ({ listedAt }) => <Ago moment={listedAt} />,
      }}
    />
  );
}

function Listed(): ReactNode {
  const [q, setQ] = useFilter("q");
  return (
    <>
      <SearchBox label="Search by name, alias or suburb" startWith={q} onSearch={setQ} />
      <PagedTable
        list={useList(campusEndpoints.search, { query: { q } })}
        empty={{
          icon: Search,
          title: "No campus found",
          hint: "This is the search that students use, so an alias may be missing.",
        }}
        linkTo={linkTo}
        columns={{ ...FIRST_COLUMNS, Outfits: (campus) => formatCount(campus.outfitCount) }}
      />
    </>
  );
}
