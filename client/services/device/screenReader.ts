import { AccessibilityInfo } from "react-native";
import type { ScreenReader } from "../screenReader";

export const deviceScreenReader: ScreenReader = {
  isOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  moveTo: (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus"),
};
