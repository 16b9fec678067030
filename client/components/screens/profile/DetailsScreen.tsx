import { zodResolver } from "@hookform/resolvers/zod";
import { campusSchema } from "@outlend/shared/contracts/campuses";
import { displayNameSchema } from "@outlend/shared/contracts/users";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { Text } from "@/components/bases/Text";
import { BackHeader } from "@/components/header/BackHeader";
import { goBack } from "@/components/header/goBack";
import { NameField } from "@/components/screens/auth/NameField";
import { OwnCampusField } from "@/components/screens/auth/OwnCampusField";
import { formatDayAs } from "@/format/dates";
import { useAskBeforeLeaving } from "@/hooks/app/useAskBeforeLeaving";
import { useAccount } from "@/hooks/auth/useAccount";
import { useUpdateAccount } from "@/hooks/auth/useUpdateAccount";
import { showDone } from "@/stores/snackbar";

const detailsSchema = z.object({ displayName: displayNameSchema, campus: campusSchema.nullable() });

export function DetailsScreen(): ReactNode {
  const account = useAccount();
  const update = useUpdateAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { displayName: account.displayName, campus: account.campus },
  });

  useAskBeforeLeaving(formState.isDirty && (update.isIdle || update.isError));

  const submit = handleSubmit(({ displayName, campus }) =>
    update.mutate(
      { displayName, campusId: campus?.id ?? null },
      {
        onSuccess() {
          showDone("Your details are saved.");
          goBack();
        },
        onError({ fields }) {
          if (fields.displayName) setError("displayName", { message: fields.displayName });
          if (fields.campusId) setError("campus", { message: fields.campusId });
        },
      },
    ),
  );

  return (
    <ScrollScreen
      header={<BackHeader title="Name and campus" />}
      footer={<SubmitButton label="Save" mutation={update} onPress={submit} />}
    >
      <NameField control={control} name="displayName" />
      <OwnCampusField control={control} name="campus" />
      <RowGroup title="Hidden from other students">
        <Row icon="mail-outline" title="Email" detail={account.email} />
        <Row
          icon="gift-outline"
          title="Date of birth"
          detail={formatDayAs(account.dob, { day: "numeric", month: "long", year: "numeric" })}
        />
      </RowGroup>
      <Text variant="caption" className="-mt-2">
        These two are fixed once you've signed up.
      </Text>
    </ScrollScreen>
  );
}
