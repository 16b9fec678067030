import type { ColourRole } from "@outlend/shared/theme";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { twMerge } from "tailwind-merge";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  colour?: ColourRole;
  /** Drawn over the button, such as a count. */
  children?: ReactNode;
  disabled?: boolean;
  className?: string;
}

export function IconButton(props: Props): ReactNode {
  const { icon, label, onPress, colour, disabled, className, children } = props;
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
      {children}
    </Pressable>
  );
}
