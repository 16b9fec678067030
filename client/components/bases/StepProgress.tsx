import type { ReactNode } from "react";
import { View } from "react-native";

/** A bar a step, for a header. `step` counts from 1. */
export function StepProgress({ step, count }: { step: number; count: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${count}`}
      className="flex-row gap-1.5 px-4 pb-3"
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < step ? "bg-brand" : "bg-line"}`}
        />
      ))}
    </View>
  );
}
