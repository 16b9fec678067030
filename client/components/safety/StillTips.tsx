import { useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import type { Tip } from "@/content/tips";
import { BannerControl } from "./BannerControl";
import { TipCard } from "./TipCard";

/** One tip at a time, changing only when asked. */
export function StillTips({ tips }: { tips: Tip[] }): ReactNode {
  const [index, setIndex] = useState(0);
  const tip = tips[index];

  function showNext(): void {
    const next = (index + 1) % tips.length;
    setIndex(next);
    AccessibilityInfo.announceForAccessibility(`${tips[next]?.title}. ${tips[next]?.message}`);
  }

  return (
    <>
      {tip && <TipCard tip={tip} className="flex-1" />}
      <BannerControl
        icon="arrow-forward"
        label="Next safety tip"
        onPress={showNext}
        index={index}
        count={tips.length}
      />
    </>
  );
}
