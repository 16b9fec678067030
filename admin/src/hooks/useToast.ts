import { createContext, useContext } from "react";

export interface Toast {
  tone: "safety" | "warning";
  message: string;
}

export const ToastContext = createContext<(toast: Toast) => void>(() => {});

export const useToast = (): ((toast: Toast) => void) => useContext(ToastContext);
