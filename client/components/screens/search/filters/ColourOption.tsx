import { COLOUR_DETAILS, type Colour } from "@outlend/shared/rules/lists";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Swatch } from "@/components/badges/Swatch";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { spokenOption } from "./options";

interface Props {
  colour: Colour;
  count: number | undefined;
  chosen: boolean;
  onPress(): void;
}

export function ColourOption({ colour, count, chosen, onPress }: Props): ReactNode {
  const { name } = COLOUR_DETAILS[colour];
  return (
    <Pressable
      role="checkbox"
      aria-label={spokenOption(name, count)}
      aria-checked={chosen}
      onPress={onPress}
      className="min-w-[70px] items-center active:opacity-70"
    >
      <View
        className={twMerge(
          "items-center justify-center rounded-full border-2 p-0.5",
          chosen ? "border-brand" : "border-surface",
        )}
      >
        <Swatch colour={colour} size={40} />
        {chosen && (
          <View className="absolute rounded-full bg-surface p-0.5">
            <Icon name="checkmark" size={16} colour="brand" />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        className={twMerge(count !== 0 && "font-medium text-ink", chosen && "font-semibold")}
      >
        {name}
      </Text>
      <Text variant="caption" className="min-h-4 text-xs">
        {count}
      </Text>
    </Pressable>
  );
}
