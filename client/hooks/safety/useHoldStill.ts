import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useServices } from "@/services/services";

/** True under Reduce Motion or a screen reader, and until the phone has said either way. */
export function useHoldStill(): boolean {
  const { screenReader } = useServices();
  const [reduceMotion, setReduceMotion] = useState(false);
  const [screenReaderOn, setScreenReaderOn] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((on) => on && setReduceMotion(true));
    screenReader.isOn().then((on) => !on && setScreenReaderOn(false));
    const subscriptions = [
      AccessibilityInfo.addEventListener("reduceMotionChanged", setReduceMotion),
      AccessibilityInfo.addEventListener("screenReaderChanged", setScreenReaderOn),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [screenReader]);

  return reduceMotion || screenReaderOn;
}
