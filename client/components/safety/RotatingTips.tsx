import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { View, type LayoutRectangle } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import { Notice } from "@/components/bases/Notice";
import type { Tip } from "@/content/tips";
import { BannerControl } from "./BannerControl";
import { TipCard } from "./TipCard";

const READING_TIME_MS = 6000;

export function RotatingTips({ tips }: { tips: Tip[] }): ReactNode {
  const [size, setSize] = useState<LayoutRectangle>();
  const [index, setIndex] = useState(0);
  const [paused, setPaused] = useState(false);
  // The end of a swipe mustn't count as a tap on the tip.
  const [sliding, setSliding] = useState(false);
  const focused = useIsFocused();

  function settleOn(settled: number): void {
    setIndex(settled);
    setSliding(false);
  }

  return (
    <>
      <View
        testID="rotating-tips"
        className="flex-1 overflow-hidden"
        // A hidden tab is laid out with no width, which the carousel can't take.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        {/* A carousel has no height of its own, so unseen copies make room for the tallest tip. */}
        <View aria-hidden className="flex-row opacity-0">
          {tips.map((tip) => (
            <Notice key={tip.title} tone="safety" {...tip} className="w-full" />
          ))}
        </View>
        {size && (
          <View className="absolute inset-0">
            <Carousel
              data={tips}
              renderItem={({ item }) => (
                <TipCard tip={item} disabled={sliding} className="flex-1 justify-center" />
              )}
              style={{ width: size.width, height: size.height }}
              loop
              autoplay={focused && !paused}
              autoplayInterval={READING_TIME_MS}
              onScrollStart={() => setSliding(true)}
              onSnapToItem={settleOn}
              // Leaves upward and downward drags to the list.
              onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
            />
          </View>
        )}
      </View>
      <BannerControl
        icon={paused ? "play" : "pause"}
        label={paused ? "Play safety tips" : "Pause safety tips"}
        onPress={() => setPaused(!paused)}
        index={index}
        count={tips.length}
      />
    </>
  );
}
