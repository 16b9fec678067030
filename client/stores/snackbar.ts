import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

interface Note {
  message: string;
  failed: boolean;
}

export const useSnackbarStore = create<{ note: Note | null }>(() => ({ note: null }));

function show(note: Note): void {
  useSnackbarStore.setState({ note });
  AccessibilityInfo.announceForAccessibility(note.message);
}

export function showDone(message: string): void {
  show({ message, failed: false });
}

/** For a failed action that has no form to show its error in. */
export function showFailure({ message }: { message: string }): void {
  show({ message, failed: true });
}
