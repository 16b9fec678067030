import type { ReactNode } from "react";
import mark from "@/mark.svg";

export function Brand(): ReactNode {
  return (
    <div className="flex items-center gap-3">
      <img src={mark} alt="" className="size-10" />
      <p className="leading-tight">
        <span className="block text-lg font-semibold leading-tight text-night-ink">Outlend</span>
        <span className="text-sm text-night-muted">Moderation</span>
      </p>
    </div>
  );
}
