import type { OwnStore } from "@outlend/shared/contracts/stores";
import type { ReactNode } from "react";
import { NotLoadedScreen } from "@/components/bases/NotLoadedScreen";
import { useMyStore } from "@/hooks/stores/useMyStore";
import { StoreForm } from "./StoreForm";

interface Props {
  /** The screen's title while the store loads. */
  title: string;
  children(store: OwnStore): ReactNode;
  onSetUp?(): void;
}

/** For a screen that needs the student's store. Someone without one sets it up first. */
export function WithMyStore({ title, children, onSetUp }: Props): ReactNode {
  const store = useMyStore();
  if (store.data) return children(store.data);
  if (store.data === null) return <StoreForm store={null} onSaved={onSetUp} />;
  return <NotLoadedScreen title={title} query={store} />;
}
