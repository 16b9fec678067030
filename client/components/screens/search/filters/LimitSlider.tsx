import Slider from "@react-native-community/slider";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/bases/Chip";
import { Text } from "@/components/bases/Text";
import { useColours } from "@/hooks/app/useColours";
import { FilterSection } from "./FilterSection";

interface Props {
  title: string;
  /** Null for no limit, which is one step past `max` on the track. */
  limit: number | null;
  onChange(limit: number | null): void;
  min: number;
  max: number;
  step: number;
  presets: number[];
  nameOf(limit: number | null): string;
  /** Follows a limit's name, as in "a day". */
  suffix: string;
  /** Under its own heading and without the presets. */
  brief?: boolean;
}

export function LimitSlider(props: Props): ReactNode {
  const { title, limit, onChange, min, max, step, presets, nameOf, suffix, brief } = props;
  const colours = useColours();
  // The search changes when the thumb is let go, not at every step on the way.
  const [draggedTo, setDraggedTo] = useState<number | null>(null);
  const limitAt = (position: number): number | null => (position > max ? null : position);
  const shown = draggedTo === null ? limit : limitAt(draggedTo);
  const words = shown === null ? nameOf(null) : `${nameOf(shown)} ${suffix}`;

  function settleAt(position: number): void {
    setDraggedTo(null);
    onChange(limitAt(position));
  }

  const slider = (
    <Slider
      accessibilityLabel={title}
      accessibilityValue={{ text: words }}
      value={limit ?? max + step}
      minimumValue={min}
      maximumValue={max + step}
      step={step}
      tapToSeek
      onSlidingStart={setDraggedTo}
      // A screen reader moves the thumb without a drag.
      onValueChange={draggedTo === null ? settleAt : setDraggedTo}
      onSlidingComplete={settleAt}
      minimumTrackTintColor={colours.brand}
      maximumTrackTintColor={colours.line}
      thumbTintColor={colours.brand}
      style={{ height: 44 }}
    />
  );

  if (brief) {
    return (
      <FilterSection title={title} summary={words}>
        {slider}
      </FilterSection>
    );
  }
  return (
    <View className="gap-1">
      <Text className="text-muted">{words}</Text>
      {slider}
      <View className="flex-row flex-wrap gap-x-2">
        {[...presets, null].map((preset) => (
          <Chip
            key={nameOf(preset)}
            label={nameOf(preset)}
            selected={preset === limit}
            onPress={() => onChange(preset)}
          />
        ))}
      </View>
    </View>
  );
}
