import { useEffect, type ReactNode } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/bases/Button";
import { DialogTitle } from "@/components/bases/DialogTitle";
import { Text } from "@/components/bases/Text";
import { useBackButton } from "@/hooks/app/useBackButton";
import { useConfirmationStore } from "@/stores/confirmation";

/**
 * Shows the question that `askToConfirm` asked. It is a plain overlay because iOS can't open the
 * camera or the share sheet while a Modal is closing.
 */
export function ConfirmDialog(): ReactNode {
  const asked = useConfirmationStore((state) => state.asked);
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(asked ? () => asked.answer(false) : undefined);
  useEffect(() => {
    if (asked) Keyboard.dismiss();
  }, [asked]);
  if (!asked) return null;

  const { title, message, action, dismiss = "Not now", destructive, answer } = asked;
  return (
    <View
      role="alertdialog"
      aria-label={title}
      onAccessibilityEscape={() => answer(false)}
      collapsable={false}
      className="absolute inset-0 justify-center bg-black/50 px-6"
      style={{ paddingTop: top + 24, paddingBottom: bottom + 24 }}
    >
      <View className="shrink gap-2 rounded-sheet bg-surface p-5">
        <ScrollView bounces={false} contentContainerClassName="gap-2 pb-3">
          <DialogTitle variant="heading">{title}</DialogTitle>
          <Text className="text-muted">{message}</Text>
        </ScrollView>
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
