import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Picture } from "./Picture";

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

interface Props {
  url: string;
  alt: string;
  width: number;
  height: number;
  /** While zoomed in, a drag moves the photo, so whatever holds it should stop scrolling. */
  zoomed: boolean;
  onZoomChange(zoomed: boolean): void;
}

/** Pinch or double-tap to zoom. */
export function ZoomablePicture(props: Props): ReactNode {
  const { url, alt, width, height, zoomed, onZoomChange } = props;
  const scale = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });

  function withinEdges(x: number, y: number): { x: number; y: number } {
    "worklet";
    const spare = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * spare, width * spare),
      y: clamp(y, -height * spare, height * spare),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange((event) => {
      shift.set(withinEdges(shift.get().x + event.changeX, shift.get().y + event.changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((event) => {
      const growth = DOUBLE_TAP_SCALE - 1;
      if (!zoomed) {
        shift.set({ x: (width / 2 - event.x) * growth, y: (height / 2 - event.y) * growth });
      }
      scale.set(withTiming(zoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !zoomed);
    });

  const moved = useAnimatedStyle(() => {
    const { x, y } = withinEdges(shift.get().x, shift.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: "hidden" }}>
        <Animated.View style={[{ width, height }, moved]}>
          <Picture url={url} alt={alt} contentFit="contain" className="flex-1 bg-transparent" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
