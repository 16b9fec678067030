import { zodResolver } from "@hookform/resolvers/zod";
import {
  concernEndpoints,
  resolutionSchema,
  type Concern,
  type ConcernKind,
} from "@outlend/shared/contracts/moderation/concerns";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Facts } from "@/components/ui/Facts";
import { Field } from "@/components/ui/Field";
import { Form, Submit } from "@/components/ui/Form";
import { formatMoment } from "@/format";
import { useAction } from "@/hooks/useAction";
import { CONCERN_WORDS, whatHidingDoes } from "./concernWords";

/** The form that resolves a case, or what was decided. */
export function Resolution({ kind, concern }: { kind: ConcernKind; concern: Concern }): ReactNode {
  const words = CONCERN_WORDS[kind];
  const resolve = useAction(concernEndpoints.resolve, { done: "Case resolved.", goTo: words.to });
  const form = useForm({
    resolver: zodResolver(resolutionSchema),
    defaultValues: { note: "", hide: false },
  });

  function addToNote(sentence: string): void {
    form.setValue("note", `${form.getValues("note")} ${sentence}`.trim(), { shouldValidate: true });
  }

  if (concern.resolvedAt) {
    return (
      <Card title="Resolution">
        <p className="typed">{concern.resolutionNote}</p>
        <Facts of={{ By: concern.resolvedBy, On: formatMoment(concern.resolvedAt) }} />
      </Card>
    );
  }
  return (
    <Card title="Your decision">
      <Form
        form={form}
        onSubmit={(body) => resolve.mutateAsync({ params: { kind, id: concern.id }, body })}
      >
        <Field name="note" label="Note" hint={words.noteHint} rows={3} />
        <div role="group" aria-label="Usual notes" className="flex flex-wrap gap-1.5">
          {words.usualNotes.map((usual) => (
            <Button
              key={usual}
              className="min-h-8 rounded-full px-2.5 text-xs"
              onClick={() => addToNote(usual)}
            >
              {usual}
            </Button>
          ))}
        </div>
        {concern.evidence && !concern.evidence.hidden && (
          <label className="flex cursor-pointer gap-3 rounded-control border p-3 text-sm has-[:checked]:border-brand has-[:checked]:bg-brand-tint">
            <input
              type="checkbox"
              className="mt-0.5 size-4 shrink-0 accent-brand"
              {...form.register("hide")}
            />
            <span>
              <span className="block font-semibold">Hide this {concern.about}</span>
              <span className="text-muted">{whatHidingDoes(concern.about)}</span>
            </span>
          </label>
        )}
        <Submit>Resolve</Submit>
      </Form>
    </Card>
  );
}
