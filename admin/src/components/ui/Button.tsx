import { LoaderCircle, type LucideIcon } from "lucide-react";
import type { ButtonHTMLAttributes, ReactNode } from "react";
import { twMerge } from "tailwind-merge";
import { useShortcut } from "@/hooks/useShortcut";

const LOOKS = {
  primary: "bg-brand text-on-fill hover:bg-brand/90",
  danger: "bg-danger text-on-fill hover:bg-danger/90",
  outline: "border bg-surface text-ink hover:bg-page",
  caution: "border bg-surface text-danger hover:bg-danger-tint",
};

export interface ButtonProps extends ButtonHTMLAttributes<HTMLButtonElement> {
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  busy?: boolean;
  /** A capital letter or a digit that presses it. */
  shortcut?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    look = "outline",
    icon: Icon,
    busy,
    shortcut,
    disabled,
    className,
    children,
    ...rest
  } = props;
  const ref = useShortcut(shortcut);
  return (
    <button
      ref={ref}
      type="button"
      disabled={disabled || busy}
      aria-keyshortcuts={shortcut}
      className={twMerge(
        "inline-flex min-h-10 items-center justify-center gap-2 rounded-control px-3.5 text-sm font-semibold transition-colors disabled:opacity-50",
        LOOKS[look],
        className,
      )}
      {...rest}
    >
      {busy ? <LoaderCircle size={16} className="animate-spin" /> : Icon && <Icon size={16} />}
      {children}
      {shortcut && (
        <kbd
          aria-hidden
          className="w-5 shrink-0 rounded border border-current text-center font-sans text-xs opacity-70"
        >
          {shortcut}
        </kbd>
      )}
    </button>
  );
}
