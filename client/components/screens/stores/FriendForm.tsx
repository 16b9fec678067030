import { zodResolver } from "@hookform/resolvers/zod";
import { friendDetailsSchema, type FriendOwner } from "@outlend/shared/contracts/stores";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/bases/Button";
import { FormField } from "@/components/bases/FormField";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { Text } from "@/components/bases/Text";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useRemoveFriend } from "@/hooks/stores/useRemoveFriend";
import { useSaveFriend } from "@/hooks/stores/useSaveFriend";
import { askToConfirm } from "@/stores/confirmation";
import { showFailure } from "@/stores/snackbar";
import { EarningsExample, WORKED_EXAMPLE } from "./EarningsExample";

export interface FriendFormProps {
  /** Without one, the form adds a friend. */
  friend?: FriendOwner;
  onClose(): void;
  onSaved?(friend: FriendOwner): void;
}

/** "70" or "70%". */
const typedShare = z
  .string()
  .transform((typed) => Number(typed.trim().match(/^(\d+) ?%?$/)?.[1]))
  .pipe(friendDetailsSchema.shape.payoutSharePct);
const formSchema = friendDetailsSchema.extend({ payoutSharePct: typedShare });

export function FriendForm({ friend, onClose, onSaved }: FriendFormProps): ReactNode {
  const save = useSaveFriend(friend?.id);
  const remove = useRemoveFriend();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      label: friend?.label ?? "",
      payoutSharePct: String((friend ?? WORKED_EXAMPLE.friend).payoutSharePct),
    },
  });
  const [label, share] = useWatch({ control, name: ["label", "payoutSharePct"] });

  const submit = handleSubmit((details) =>
    save.mutate(details, {
      onSuccess(saved) {
        onSaved?.(saved);
        onClose();
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  async function askToRemove({ id, label: name }: FriendOwner): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Remove ${name}?`,
      message: "Anything that they've already earned stays on their statement.",
      action: "Remove",
      destructive: true,
    });
    if (confirmed) remove.mutate(id, { onSuccess: onClose, onError: showFailure });
  }

  return (
    <>
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="label"
          label="Their name"
          placeholder="A first name will do"
          autoCapitalize="words"
          returnKeyType="done"
          className="flex-[2]"
        />
        <FormField
          control={control}
          name="payoutSharePct"
          label="Their share"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          trailing={<Text className="pr-3 text-muted">%</Text>}
          className="flex-1"
        />
      </View>
      <EarningsExample
        pricePerDayMinor={WORKED_EXAMPLE.pricePerDayMinor}
        friend={{
          label: label.trim() || WORKED_EXAMPLE.friend.label,
          payoutSharePct: typedShare.safeParse(share).data ?? 0,
        }}
      />
      <View className="gap-1">
        <SubmitButton label={friend ? "Save" : "Add friend"} mutation={save} onPress={submit} />
        {friend && (
          <Button
            label="Remove friend"
            variant="destructiveLink"
            busy={remove.isPending}
            onPress={() => askToRemove(friend)}
          />
        )}
      </View>
    </>
  );
}
