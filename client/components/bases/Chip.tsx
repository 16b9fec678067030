import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props extends Omit<PressableProps, "children"> {
  label: string;
  selected?: boolean;
  /** For a choice that leads nowhere just now. It can still be tapped. */
  dimmed?: boolean;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** 36 points high inside a 44-point target, so rows of chips need no gap between them. */
export function Chip({
  label,
  selected,
  dimmed,
  count,
  icon,
  trailingIcon,
  ...props
}: Props): ReactNode {
  const colour = selected ? "on-fill" : "ink";
  return (
    <Pressable
      role="button"
      aria-selected={selected}
      className="max-w-full py-1 active:opacity-70"
      {...props}
    >
      <View
        className={twMerge(
          "min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5",
          selected ? "border-brand bg-brand" : "border-line bg-surface",
          dimmed && "border-page bg-page",
          props.disabled && "opacity-40",
        )}
      >
        {icon && <Icon name={icon} size={15} colour={colour} />}
        <Text
          variant="label"
          numberOfLines={1}
          className={twMerge("shrink", dimmed && "text-muted", selected && "text-on-fill")}
        >
          {label}
        </Text>
        {count !== undefined && (
          <View className={twMerge("rounded-full px-1.5", selected ? "bg-white/20" : "bg-page")}>
            <Text variant="caption" className={twMerge("text-xs", selected && "text-on-fill")}>
              {count}
            </Text>
          </View>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} colour={colour} />}
      </View>
    </Pressable>
  );
}
