import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { Checkbox } from "@/components/bases/Checkbox";
import { FieldError } from "@/components/bases/FieldError";
import { Text } from "@/components/bases/Text";
import { useOnline } from "@/hooks/app/useOnline";
import { isPublished } from "@/hooks/drafts/draftListings";
import { problemIn, STEP_ORDER } from "./steps";
import type { ListingFlow } from "./useListingFlow";

/** The field at fault may be scrolled out of sight. */
const LOOK_ABOVE = "Nearly there. Fix what's marked above.";

function PublishFooter({ draft, change, problems, publishing, forward }: ListingFlow): ReactNode {
  const online = useOnline();
  const stepNeedsFixing = STEP_ORDER.some(
    (step) => step !== "preview" && problemIn(step, problems),
  );
  return (
    <>
      {stepNeedsFixing && <FieldError message={LOOK_ABOVE} />}
      <Checkbox
        label="The photos and details are accurate, and I'll clean it between rentals"
        checked={draft.confirmed}
        onChange={(confirmed) => change({ confirmed })}
        error={problems.confirmed}
      />
      <Button
        label={isPublished(draft) ? "Save changes" : "Publish"}
        busy={publishing}
        disabled={!online}
        onPress={forward}
      />
      {!online && (
        <Text variant="caption" className="text-center">
          It's saved on this phone until you're back online.
        </Text>
      )}
    </>
  );
}

export function ListingFooter(flow: ListingFlow): ReactNode {
  const { draft, problems, forward } = flow;
  if (draft.step === "preview") return <PublishFooter {...flow} />;
  return (
    <>
      <FieldError message={problemIn(draft.step, problems) && LOOK_ABOVE} />
      <Button label={draft.previewed ? "Back to preview" : "Next"} onPress={forward} />
    </>
  );
}
