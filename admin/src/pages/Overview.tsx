import { UserX } from "lucide-react";
import type { ReactNode } from "react";
import { QUEUE_LINKS } from "@/components/layout/queueLinks";
import { QueueTile } from "@/components/overview/QueueTile";
import { TradeCard } from "@/components/overview/TradeCard";
import { Loaded } from "@/components/ui/Loaded";
import { Page } from "@/components/ui/Page";
import { useQueues } from "@/hooks/useQueues";

const TILES = QUEUE_LINKS.concat({
  to: "/verifications?status=failed",
  label: "Failed verifications",
  icon: UserX,
  queue: "failedVerifications",
});

export function Overview(): ReactNode {
  return (
    <Page title="Overview" about="What is waiting for a moderator, and how trade is going.">
      <Loaded query={useQueues()}>
        {(queues) => (
          <div className="grid grid-cols-3 gap-4">
            {TILES.map((link) => (
              <QueueTile key={link.queue} link={link} queue={queues[link.queue]} />
            ))}
          </div>
        )}
      </Loaded>
      <TradeCard />
    </Page>
  );
}
