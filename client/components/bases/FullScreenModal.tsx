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

/** A whole screen above everything else, sheets included. */
export function FullScreenModal({ open, onClose, children }: Props): ReactNode {
  return (
    <Modal
      aria-modal
      visible={open}
      onRequestClose={onClose}
      animationType={useReducedMotion() ? "none" : "slide"}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Themed>{children}</Themed>
    </Modal>
  );
}
