import {
  verificationCaseEndpoints,
  type VerificationCase,
} from "@outlend/shared/contracts/moderation/verifications";
import { MATCH_DOUBTS } from "@outlend/shared/rules/verification";
import type { ReactNode } from "react";
import { failureOf } from "@/api/call";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Loaded } from "@/components/ui/Loaded";
import { Notice } from "@/components/ui/Notice";
import { useAction } from "@/hooks/useAction";
import { ONLY_ONCE, useRead } from "@/hooks/useRead";
import { Applicant } from "./Applicant";
import { IdentityPhoto } from "./IdentityPhoto";
import { RejectButton } from "./RejectButton";

interface Props {
  current: VerificationCase;
  /** The buttons that move through the queue. */
  children: ReactNode;
}

/** One case. It can't be approved until its photos are showing. */
export function VerificationDesk({ current, children }: Props): ReactNode {
  const params = { id: current.id };
  const photos = useRead(verificationCaseEndpoints.photos, { params }, ONLY_ONCE);
  const approve = useAction(verificationCaseEndpoints.approve, {
    done: `Approved ${current.person.displayName}.`,
  });

  return (
    <Card>
      <Applicant current={current} />
      {current.doubt && <Notice tone="warning">{MATCH_DOUBTS[current.doubt]}</Notice>}
      <div className="h-[clamp(16rem,100vh-19rem,36rem)]">
        <Loaded query={photos}>
          {({ selfie, idPhoto }) => (
            <div className="grid h-full grid-cols-[2fr_3fr] gap-4">
              <IdentityPhoto label="Selfie" src={selfie} turnKey="U" />
              <IdentityPhoto label="Photo ID" src={idPhoto} turnKey="I" />
            </div>
          )}
        </Loaded>
      </div>
      {approve.error && <Notice tone="danger">{failureOf(approve.error).message}</Notice>}
      <div className="flex gap-2">
        <div className="flex flex-1 items-center gap-2">{children}</div>
        <RejectButton current={current} disabled={photos.isPending || approve.isPending} />
        <Button
          look="primary"
          shortcut="A"
          disabled={!photos.data}
          busy={approve.isPending}
          onClick={() => approve.mutate({ params })}
        >
          Approve
        </Button>
      </div>
    </Card>
  );
}
