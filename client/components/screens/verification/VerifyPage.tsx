import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { StepProgress } from "@/components/bases/StepProgress";
import { BackHeader } from "@/components/header/BackHeader";
import { goBack } from "@/components/header/goBack";

const STEP_COUNT = 3;

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  step?: number;
  onBack?(): void;
  onRefresh?(): Promise<unknown>;
}

export function VerifyPage({ step, onBack, ...page }: Props): ReactNode {
  const header = (
    <BackHeader title="Verify identity" onBack={onBack}>
      {step ? <StepProgress step={step} count={STEP_COUNT} /> : null}
    </BackHeader>
  );
  return <ScrollScreen header={header} {...page} />;
}

export function SkipButton(): ReactNode {
  return <Button label="Skip for now" variant="link" onPress={goBack} />;
}
