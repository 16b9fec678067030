import { Portal, PortalProvider } from "@gorhom/portal";
import { createElement, useImperativeHandle, useState } from "react";

export function BottomSheetModal({ ref, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setOpen(true), dismiss: () => setOpen(false) }));
  return open ? createElement(Portal, null, children) : null;
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetView = ({ children }) => children;
