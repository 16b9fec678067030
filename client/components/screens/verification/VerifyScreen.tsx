import { useState, type ReactNode } from "react";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { useAccount } from "@/hooks/auth/useAccount";
import { useVerification } from "@/hooks/verification/useVerification";
import { Failed } from "./Failed";
import { Pending } from "./Pending";
import { PhotoSteps } from "./PhotoSteps";
import { Verified } from "./Verified";
import { SkipButton, VerifyPage } from "./VerifyPage";

function NotYetVerified(): ReactNode {
  const verification = useVerification();
  const [retrying, setRetrying] = useState(false);
  const { data, refetch } = verification;

  if (!data || data.status === "verified") {
    return (
      <VerifyPage footer={<SkipButton />}>
        <NotLoaded query={verification} />
      </VerifyPage>
    );
  }
  if (data.status === "pending") return <Pending onRefresh={refetch} />;
  if (data.status === "failed" && !retrying) {
    return <Failed verification={data} onRetry={() => setRetrying(true)} onRefresh={refetch} />;
  }
  return <PhotoSteps onSent={() => setRetrying(false)} />;
}

/** It moves on by the same fact that the guard checks, so the two can't send a student in circles. */
export function VerifyScreen(): ReactNode {
  return useAccount().verification === "verified" ? <Verified /> : <NotYetVerified />;
}
