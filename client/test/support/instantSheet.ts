import { useImperativeHandle, useState } from "react";

export function BottomSheetModal({ ref, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setOpen(true), dismiss: () => setOpen(false) }));
  return open ? children : null;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetView = ({ children }) => children;
