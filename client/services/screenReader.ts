import type { HostInstance } from "react-native";

export interface ScreenReader {
  isOn(): Promise<boolean>;
  /** Has it read this element next. */
  moveTo(element: HostInstance): void;
}
