import {
  verificationCaseEndpoints,
  type VerificationsQuery,
} from "@outlend/shared/contracts/moderation/verifications";
import { CircleCheck } from "lucide-react";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Loaded } from "@/components/ui/Loaded";
import { formatCount } from "@/format";
import { useList } from "@/hooks/useList";
import { VerificationDesk } from "./VerificationDesk";

interface Props {
  status: VerificationsQuery["status"];
  size: number;
}

/** A decided case leaves the list, so the next one takes its place. */
export function VerificationQueue({ status, size }: Props): ReactNode {
  const list = useList(verificationCaseEndpoints.list, { query: { status } });
  const [wanted, setWanted] = useState(0);
  const cases = list.data ?? [];
  const place = Math.min(wanted, cases.length - 1);
  const current = cases[place];
  const lastLoaded = place === cases.length - 1;

  async function skip(): Promise<void> {
    if (lastLoaded) await list.fetchNextPage();
    setWanted(place + 1);
  }

  if (!current) {
    return (
      <Card flush>
        <Loaded query={list}>
          {() => (
            <EmptyState
              icon={CircleCheck}
              tone="safety"
              title="All clear"
              hint={`No ${status} verifications are waiting.`}
            >
              <Button busy={list.isFetching} onClick={() => list.refetch()}>
                Check again
              </Button>
            </EmptyState>
          )}
        </Loaded>
      </Card>
    );
  }
  return (
    <VerificationDesk key={current.id} current={current}>
      <Button shortcut="K" disabled={place === 0} onClick={() => setWanted(place - 1)}>
        Previous
      </Button>
      <Button shortcut="J" disabled={lastLoaded && !list.hasNextPage} onClick={skip}>
        Skip
      </Button>
      <span className="ml-2 text-sm text-muted">
        {place + 1} of {formatCount(Math.max(size, cases.length))}
      </span>
    </VerificationDesk>
  );
}
