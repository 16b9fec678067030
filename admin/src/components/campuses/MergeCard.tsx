import { campusEndpoints, type Campus } from "@outlend/shared/contracts/campuses";
import {
  campusFileEndpoints,
  type CampusFile,
} from "@outlend/shared/contracts/moderation/campuses";
import { formatPlace } from "@outlend/shared/rules/campusWords";
import { useState, type ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { Loaded } from "@/components/ui/Loaded";
import { SearchBox } from "@/components/ui/SearchBox";
import { Titled } from "@/components/ui/Table";
import { useAction } from "@/hooks/useAction";
import { useList } from "@/hooks/useList";

export function MergeCard({ campus }: { campus: CampusFile }): ReactNode {
  const [q, setQ] = useState(campus.name);
  const found = useList(campusEndpoints.search, {
    query: { q, lat: campus.lat, lng: campus.lng, limit: 4 },
  });
  return (
    <Card title="Is it a duplicate?">
      <SearchBox label="Search listed campuses" startWith={q} onSearch={setQ} />
      <Loaded query={found}>
        {(listed) => {
          const others = listed.filter(({ id }) => id !== campus.id);
          if (others.length === 0) {
            return <p className="text-sm text-muted">No other campus has a name like that.</p>;
          }
          return others.map((into) => <MergeRow key={into.id} campus={campus} into={into} />);
        }}
      </Loaded>
    </Card>
  );
}

function MergeRow({ campus, into }: { campus: CampusFile; into: Campus }): ReactNode {
  const merge = useAction(campusFileEndpoints.merge, {
    done: "Campuses merged.",
    goTo: "/campuses",
  });
  const body = { intoId: into.id, status: campus.status };
  return (
    <div className="flex items-center justify-between gap-3 text-sm">
      <p>
        <Titled title={into.shortName} detail={formatPlace(into)} />
      </p>
      <ConfirmButton
        label="Merge"
        aria-label={`Merge into ${into.shortName}`}
        title={`Merge ${campus.name} into ${into.name}?`}
        about="Its students, stores and outfits move across, and the students are told. This can't be undone."
        confirm="Merge campuses"
        onConfirm={() => merge.mutateAsync({ params: { id: campus.id }, body })}
      />
    </div>
  );
}
