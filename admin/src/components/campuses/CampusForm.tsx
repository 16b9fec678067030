import { zodResolver } from "@hookform/resolvers/zod";
import {
  campusFileEndpoints,
  type CampusFile,
} from "@outlend/shared/contracts/moderation/campuses";
import { CAMPUS_KIND_NAMES } from "@outlend/shared/rules/campusWords";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { Form, Submit } from "@/components/ui/Form";
import { Tabs } from "@/components/ui/Tabs";
import { useAction } from "@/hooks/useAction";
import { campusFormSchema } from "./campusFormSchema";
import { PointField } from "./PointField";

/** Edits a listed campus, or approves a suggestion with its corrections. */
export function CampusForm({ campus }: { campus: CampusFile }): ReactNode {
  const suggested = campus.status === "pending";
  const edit = useAction(campusFileEndpoints.edit, { done: "Campus saved." });
  const approve = useAction(campusFileEndpoints.approve, {
    done: "Campus approved.",
    goTo: "/campuses",
  });
  const save = suggested ? approve : edit;

  const form = useForm({
    resolver: zodResolver(campusFormSchema),
    defaultValues: {
      name: campus.name,
      shortName: campus.shortName === campus.name ? "" : campus.shortName,
      aliases: campus.aliases.join("\n"),
      kind: campus.kind,
      locality: campus.locality,
      region: campus.region,
      postcode: campus.postcode,
      // A suggestion's point is only borrowed, so it can't be approved as it stands.
      point: suggested ? "" : `${campus.lat}, ${campus.lng}`,
    },
  });
  const kind = useController({ control: form.control, name: "kind" }).field;

  return (
    <Card
      title="Details"
      aside={<Tabs labels={CAMPUS_KIND_NAMES} value={kind.value} onChange={kind.onChange} />}
    >
      <Form form={form} onSubmit={(body) => save.mutateAsync({ params: { id: campus.id }, body })}>
        <Field name="name" label="Full name" />
        <Field
          name="shortName"
          label="Short name"
          hint="Optional. For tight places, like UNSW Kensington."
        />
        <Field
          name="aliases"
          label="Aliases"
          rows={3}
          hint="Other names that search should know, one a line."
        />
        <div className="grid grid-cols-[2fr_1fr_1fr] gap-3">
          <Field name="locality" label="Suburb or town" />
          <Field name="region" label="State" />
          <Field name="postcode" label="Postcode" />
        </div>
        <PointField campus={campus} />
        <Submit>{suggested ? "Approve campus" : "Save changes"}</Submit>
      </Form>
    </Card>
  );
}
