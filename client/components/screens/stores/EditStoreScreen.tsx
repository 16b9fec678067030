import type { ReactNode } from "react";
import { goBack } from "@/components/header/goBack";
import { StoreForm } from "./StoreForm";
import { WithMyStore } from "./WithMyStore";

export function EditStoreScreen(): ReactNode {
  return (
    <WithMyStore title="Your store" onSetUp={goBack}>
      {(store) => <StoreForm store={store} onSaved={goBack} />}
    </WithMyStore>
  );
}
