import { useEffect, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Text } from "@/components/bases/Text";
import { useBackButton } from "@/hooks/app/useBackButton";
import { useConfirmationStore } from "@/stores/confirmation";

/**
 * Shows the question that `askToConfirm` asked. It is a plain overlay because iOS can't open the
 * camera or the share sheet while a Modal is closing.
 */
export function ConfirmDialog(): ReactNode {
  const asked = useConfirmationStore((state) => state.asked);
  useBackButton(asked ? () => asked.answer(false) : undefined);
  useEffect(() => {
    if (asked) Keyboard.dismiss();
  }, [asked]);
  if (!asked) return null;

  const { title, message, action, dismiss = "Not now", destructive, answer } = asked;
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0 justify-center bg-black/50 p-6"
    >
      <View className="gap-2 rounded-sheet bg-surface p-5">
        <Text variant="heading">{title}</Text>
        <Text className="mb-3 text-muted">{message}</Text>
        <Button
          label={action}
          variant={destructive ? "destructive" : "primary"}
          onPress={() => answer(true)}
        />
        <Button label={dismiss} variant="secondary" onPress={() => answer(false)} />
      </View>
    </View>
  );
}
