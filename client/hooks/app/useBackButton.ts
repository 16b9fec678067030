import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * While `onBack` is given, Android's back button calls it instead of leaving the screen. Whoever
 * began last hears it, so a sheet comes before the screen behind it.
 */
export function useBackButton(onBack: (() => void) | undefined): void {
  const listening = onBack !== undefined && Platform.OS === "android";
  const onPress = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!listening) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}
