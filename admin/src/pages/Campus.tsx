import {
  campusFileEndpoints,
  type CampusFile,
} from "@outlend/shared/contracts/moderation/campuses";
import type { ReactNode } from "react";
import { useParams } from "react-router";
import { CampusForm } from "@/components/campuses/CampusForm";
import { MergeCard } from "@/components/campuses/MergeCard";
import { Card } from "@/components/ui/Card";
import { Badge } from "@/components/ui/Badge";
import { Columns } from "@/components/ui/Columns";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { Facts } from "@/components/ui/Facts";
import { Loaded } from "@/components/ui/Loaded";
import { Page } from "@/components/ui/Page";
import { formatAgo, formatCount } from "@/format";
import { useAction } from "@/hooks/useAction";
import { useRead } from "@/hooks/useRead";

export function Campus(): ReactNode {
  const { id = "" } = useParams();
  return (
    <Loaded query={useRead(campusFileEndpoints.get, { params: { id } })}>
      {(campus) => (
        <Page title={campus.name} back={{ to: "/campuses", label: "Campuses" }}>
          <Columns
            side={
              <>
                <Standing campus={campus} />
                <MergeCard campus={campus} />
              </>
            }
          >
            <CampusForm key={campus.status} campus={campus} />
          </Columns>
        </Page>
      )}
    </Loaded>
  );
}

function Standing({ campus }: { campus: CampusFile }): ReactNode {
  const reject = useAction(campusFileEndpoints.reject, {
    done: "Suggestion rejected.",
    goTo: "/campuses",
  });
  const suggested = campus.status === "pending";
  return (
    <Card
      title="Status"
      aside={
        suggested ? (
          <Badge label="Suggested" tone="warning" />
        ) : (
          <Badge label="Listed" tone="safety" />
        )
      }
    >
      <Facts
        of={{
          Added: formatAgo(campus.listedAt),
          Students: formatCount(campus.studentCount),
          Near: campus.nearestName,
          "Time zone": campus.timeZone,
        }}
      />
      {suggested && (
        <ConfirmButton
          label="Reject suggestion"
          look="caution"
          className="w-full"
          title={`Reject ${campus.name}?`}
          about={`Its students move to ${campus.nearestName}, and are told.`}
          confirm="Reject"
          onConfirm={() => reject.mutateAsync({ params: { id: campus.id } })}
        />
      )}
    </Card>
  );
}
