import { MAX_PAGE_SIZE } from "@outlend/shared/contracts/common";
import {
  threadEndpoints,
  type CaseRef,
  type CaseThread,
  type RecordedMessage,
} from "@outlend/shared/contracts/moderation/threads";
import { Eye } from "lucide-react";
import { useState, type ReactNode } from "react";
import { formatMoment } from "@/format";
import { useList } from "@/hooks/useList";
import { ONLY_ONCE } from "@/hooks/useRead";
import { Badge } from "./ui/Badge";
import { Button } from "./ui/Button";
import { Card } from "./ui/Card";
import { Loaded } from "./ui/Loaded";
import { Photos } from "./ui/Photos";
import { ShowMore } from "./ui/ShowMore";

interface Props {
  through: CaseRef;
  thread: CaseThread;
  startOpen?: boolean;
}

export function MessageRecord({ through, thread, startOpen = false }: Props): ReactNode {
  const [open, setOpen] = useState(startOpen);
  return (
    <Card title={`Messages about ${thread.itemTitle}`} aside={<Badge label="Viewing is logged" />}>
      {open ? (
        <Messages through={through} thread={thread} />
      ) : (
        <div className="flex items-center justify-between gap-4">
          <p className="text-sm text-muted">It's private, so open it only if the case needs it.</p>
          <Button icon={Eye} className="shrink-0" onClick={() => setOpen(true)}>
            Open conversation
          </Button>
        </div>
      )}
    </Card>
  );
}

function Messages({ through, thread }: Props): ReactNode {
  const params = { ...through, threadId: thread.id };
  const list = useList(
    threadEndpoints.read,
    { params, query: { limit: MAX_PAGE_SIZE } },
    ONLY_ONCE,
  );
  return (
    <Loaded query={list}>
      {(latestFirst) => (
        <>
          <ShowMore list={list} label="Show earlier messages" />
          <ol className="space-y-3">
            {latestFirst.toReversed().map((message) => (
              <Bubble key={message.id} message={message} />
            ))}
          </ol>
        </>
      )}
    </Loaded>
  );
}

function Bubble({ message }: { message: RecordedMessage }): ReactNode {
  const { senderName, fromLister, body, photo, flagged, hidden, createdAt } = message;
  return (
    <li className={`flex flex-col gap-1 ${fromLister ? "items-end pl-10" : "items-start pr-10"}`}>
      <p className="flex flex-wrap items-center gap-x-2 text-xs text-muted">
        <span className="typed font-semibold">{senderName}</span>
        {formatMoment(createdAt)}
        {flagged && <Badge label="Flagged" tone="warning" />}
        {hidden && <Badge label="Hidden" tone="danger" />}
      </p>
      {photo && <Photos photos={[photo]} of={`From ${senderName}`} />}
      {body && (
        <p
          className={`typed rounded-card px-3.5 py-2 text-sm ${fromLister ? "bg-brand-tint" : "bg-page"}`}
        >
          {body}
        </p>
      )}
    </li>
  );
}
