import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { FieldError } from "@/components/bases/FieldError";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { formatCount } from "@/format/counts";

const VERDICTS = ["Tap to rate", "Awful", "Not great", "OK", "Good", "Excellent"];

interface Props {
  /** 0 until a star is tapped. */
  value: number;
  onChange(stars: number): void;
  error?: string;
}

export function StarPicker({ value, onChange, error }: Props): ReactNode {
  return (
    <View className="gap-1">
      <View role="radiogroup" aria-label="Rating" className="flex-row justify-center">
        {[1, 2, 3, 4, 5].map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-label={formatCount(stars, "star")}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            className="h-14 w-14 items-center justify-center active:opacity-60"
          >
            <Icon name={stars <= value ? "star" : "star-outline"} size={38} colour="unread" />
          </Pressable>
        ))}
      </View>
      <Text variant="label" className="text-center text-muted">
        {VERDICTS[value]}
      </Text>
      <FieldError message={error} />
    </View>
  );
}
