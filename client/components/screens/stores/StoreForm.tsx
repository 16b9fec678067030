import { zodResolver } from "@hookform/resolvers/zod";
import { storeDetailsSchema, type OwnStore } from "@outlend/shared/contracts/stores";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Avatar } from "@/components/bases/Avatar";
import { FormField } from "@/components/bases/FormField";
import { IconCircle } from "@/components/bases/IconCircle";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { Text } from "@/components/bases/Text";
import { BackHeader } from "@/components/header/BackHeader";
import { CampusField } from "@/components/selectors/CampusField";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useAskBeforeLeaving } from "@/hooks/app/useAskBeforeLeaving";
import { useAccount } from "@/hooks/auth/useAccount";
import { useSaveStore } from "@/hooks/stores/useSaveStore";

interface Props {
  /** Null for a new store. */
  store: OwnStore | null;
  onSaved?(): void;
}

export function StoreForm({ store, onSaved }: Props): ReactNode {
  const account = useAccount();
  const save = useSaveStore();
  const [campus, setCampus] = useState(store?.campus ?? account.campus);
  const { control, handleSubmit, setError, setFocus, setValue, formState } = useForm({
    resolver: zodResolver(storeDetailsSchema),
    defaultValues: { name: store?.name ?? "", bio: store?.bio ?? "", campusId: campus?.id },
  });
  const name = useWatch({ control, name: "name" }).trim();
  useAskBeforeLeaving(formState.isDirty && (save.isIdle || save.isError));

  const submit = handleSubmit((details) =>
    save.mutateAsync(details).then(onSaved, (error) => showFieldErrors(error, setError)),
  );

  return (
    <ScrollScreen
      header={<BackHeader title={store ? "Edit store" : "Set up your store"} />}
      footer={
        <SubmitButton label={store ? "Save" : "Open my store"} mutation={save} onPress={submit} />
      }
    >
      <View className="items-center gap-2">
        {name ? (
          <Avatar name={name} size={72} />
        ) : (
          <IconCircle icon="storefront-outline" size={72} />
        )}
        <Text variant="detail" className="text-center">
          Every borrower can see this, so leave out your surname, your age and your socials.
        </Text>
      </View>
      <FormField
        control={control}
        name="name"
        label="Store name"
        placeholder="The Spare Rail"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("bio")}
      />
      <FormField
        control={control}
        name="bio"
        label="Bio (optional)"
        placeholder="Your style, your usual sizes and the labels you love"
        multiline
      />
      <CampusField
        value={campus}
        hint="All of your items are listed here."
        error={formState.errors.campusId?.message}
        onChange={(picked) => {
          setCampus(picked);
          setValue("campusId", picked.id, { shouldDirty: true, shouldValidate: true });
        }}
      />
    </ScrollScreen>
  );
}
