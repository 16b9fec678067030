import type { ReactNode } from "react";
import { View } from "react-native";
import { browseTips } from "@/content/tips";
import { useHoldStill } from "@/hooks/safety/useHoldStill";
import { useReader } from "@/hooks/safety/useReader";
import { RotatingTips } from "./RotatingTips";
import { StillTips } from "./StillTips";

export function SafetyBanner(): ReactNode {
  const tips = browseTips(useReader());
  const holdStill = useHoldStill();
  return (
    <View className="flex-row items-center overflow-hidden rounded-card bg-safety-tint pr-1.5">
      {holdStill ? <StillTips tips={tips} /> : <RotatingTips tips={tips} />}
    </View>
  );
}
