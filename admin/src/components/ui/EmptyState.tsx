import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { TINTS, type Tone } from "./tones";

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  tone = "brand",
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className="flex flex-col items-center px-6 py-12 text-center">
      <span className={`mb-3 rounded-full p-3 ${TINTS[tone]}`}>
        <Icon size={24} />
      </span>
      <p className="font-semibold">{title}</p>
      <p className="mt-1 max-w-sm text-sm text-muted">{hint}</p>
      {children && <div className="mt-4">{children}</div>}
    </div>
  );
}
