import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Themed } from "./Themed";

interface Props {
  open: boolean;
  /** Called by Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** Covers everything, sheets included, until a notification or a link opens another screen. */
export function FullScreenModal({ open, onClose, children }: Props): ReactNode {
  const focused = useIsFocused();
  return (
    <Modal
      aria-modal
      visible={open && focused}
      onRequestClose={onClose}
      animationType={useReducedMotion() ? "none" : "slide"}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Themed>{children}</Themed>
    </Modal>
  );
}
