import type { ColourRole } from "@outlend/shared/theme";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { twMerge } from "tailwind-merge";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  colour?: ColourRole;
  count?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton(props: Props): ReactNode {
  const { icon, label, onPress, colour, count = 0, disabled, className } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={twMerge(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        disabled && "opacity-40",
        className,
      )}
    >
      <Icon name={icon} size={23} colour={colour} />
      <CountBadge count={count} className="absolute right-0 top-0" />
    </Pressable>
  );
}
