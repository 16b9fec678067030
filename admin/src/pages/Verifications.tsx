import type { ReactNode } from "react";
import { Page } from "@/components/ui/Page";
import { Tabs } from "@/components/ui/Tabs";
import { VerificationQueue } from "@/components/verifications/VerificationQueue";
import { useChoice } from "@/hooks/useFilter";
import { useQueues } from "@/hooks/useQueues";

const QUEUES = { pending: "verifications", failed: "failedVerifications" } as const;

export function Verifications(): ReactNode {
  const status = useChoice("status", { pending: "Pending", failed: "Failed" });
  const size = useQueues().data?.[QUEUES[status.value]].size ?? 0;
  return (
    <Page
      title="Verifications"
      about="Check the face, name and date of birth against the ID. Each viewing is logged."
      aside={<Tabs {...status} />}
    >
      <VerificationQueue key={status.value} status={status.value} size={size} />
    </Page>
  );
}
