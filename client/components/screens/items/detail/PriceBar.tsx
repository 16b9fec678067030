import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionBar } from "@/components/bases/ActionBar";
import { Notice } from "@/components/bases/Notice";
import { Text } from "@/components/bases/Text";

interface Props {
  price: ReactNode;
  /** Why the outfit can't be requested. */
  obstacle: string | null;
  /** What to do first, when nothing is wrong. */
  prompt?: string | null;
  /** The buttons. */
  children: ReactNode;
}

export function PriceBar({ price, obstacle, prompt, children }: Props): ReactNode {
  return (
    <ActionBar>
      {obstacle ? <Notice tone="warning" icon="information-circle" message={obstacle} /> : null}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View aria-live="polite" className="min-w-16 flex-1">
          {price}
        </View>
        {children}
      </View>
      {prompt && !obstacle ? (
        <Text variant="caption" className="text-center">
          {prompt}
        </Text>
      ) : null}
    </ActionBar>
  );
}
