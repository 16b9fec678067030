import { useEffect, useState, type ReactNode } from "react";
import { ToastContext, type Toast } from "@/hooks/useToast";
import { Notice } from "./Notice";

const SHOWN_MS = { safety: 4000, warning: 10_000 };

export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <div
        role="status"
        className="pointer-events-none fixed left-1/2 top-3 z-10 -translate-x-1/2 rounded-control shadow-lg"
      >
        {toast && <Notice tone={toast.tone}>{toast.message}</Notice>}
      </div>
    </ToastContext>
  );
}
