import {
  concernEndpoints,
  type Concern,
  type ConcernKind,
} from "@outlend/shared/contracts/moderation/concerns";
import { Eye, EyeOff } from "lucide-react";
import type { ReactNode } from "react";
import { ReasonForm } from "@/components/ReasonForm";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { DialogButton } from "@/components/ui/DialogButton";
import { Photos } from "@/components/ui/Photos";
import { useAction } from "@/hooks/useAction";
import { whatHidingDoes } from "./concernWords";

interface Props {
  kind: ConcernKind;
  concern: Concern;
}

/** The item, message or review that a case is about. */
export function EvidenceCard({ kind, concern }: Props): ReactNode {
  const { about, evidence, open } = concern;
  if (!evidence) return null;
  return (
    <Card
      title={about === "item" ? "The item as reported" : `The ${about}`}
      aside={evidence.hidden && <Badge label="Hidden from students" tone="danger" />}
    >
      <blockquote className="space-y-2 border-l-2 border-brand pl-3">
        {evidence.heading && <p className="typed font-semibold">{evidence.heading}</p>}
        {evidence.text && <p className="typed">{evidence.text}</p>}
        <Photos photos={evidence.photos} of={`The ${about}`} />
      </blockquote>
      {evidence.hidden && <UnhideButton kind={kind} concern={concern} />}
      {/* While the case is open, hiding is part of its decision. */}
      {!evidence.hidden && !open && <HideButton kind={kind} concern={concern} />}
    </Card>
  );
}

function HideButton({ kind, concern: { id, about } }: Props): ReactNode {
  const hide = useAction(concernEndpoints.hide, { done: `The ${about} is hidden.` });
  return (
    <DialogButton
      label={`Hide ${about}`}
      icon={EyeOff}
      title={`Hide this ${about}?`}
      about={whatHidingDoes(about)}
    >
      {() => (
        <ReasonForm
          confirm="Hide"
          look="danger"
          onSubmit={(body) => hide.mutateAsync({ params: { kind, id }, body })}
        />
      )}
    </DialogButton>
  );
}

function UnhideButton({ kind, concern: { id, about } }: Props): ReactNode {
  const unhide = useAction(concernEndpoints.unhide, { done: `The ${about} is no longer hidden.` });
  return (
    <DialogButton
      label={`Unhide ${about}`}
      icon={Eye}
      title={`Unhide this ${about}?`}
      about={about === "item" ? "Its lister is told, and can relist it." : "Students see it again."}
    >
      {() => (
        <ReasonForm
          confirm="Unhide"
          onSubmit={(body) => unhide.mutateAsync({ params: { kind, id }, body })}
        />
      )}
    </DialogButton>
  );
}
