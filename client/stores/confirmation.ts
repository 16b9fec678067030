import { create } from "zustand";

interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** The label of the one that doesn't. */
  dismiss?: string;
  destructive?: boolean;
}

export const useConfirmationStore = create<{
  asked: (Question & { answer(confirmed: boolean): void }) | null;
}>(() => ({ asked: null }));

/** Asks in a dialog, and resolves to whether the user went ahead. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useConfirmationStore.setState({ asked: null });
      resolve(confirmed);
    }
    useConfirmationStore.setState({ asked: { ...question, answer } });
  });
}
