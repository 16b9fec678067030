import type { ColourRole } from "@outlend/shared/theme";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";
import { useColours } from "@/hooks/app/useColours";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { box: "bg-brand", text: "text-on-fill", role: "on-fill" },
  secondary: { box: "border border-line bg-surface", text: "text-ink", role: "ink" },
  destructive: { box: "bg-danger", text: "text-on-fill", role: "on-fill" },
  link: { box: "min-h-11 px-2", text: "text-brand", role: "brand" },
  destructiveLink: { box: "min-h-11 px-2", text: "text-danger", role: "danger" },
} satisfies Record<string, { box: string; text: string; role: ColourRole }>;

interface Props extends Omit<PressableProps, "children" | "onPress"> {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = "primary", icon, busy, disabled, className, ...rest } = props;
  const { box, text, role } = VARIANTS[variant];
  const colours = useColours();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={twMerge(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70",
        box,
        disabled && "opacity-40",
        className,
      )}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colours[role]} />
      ) : (
        icon && <Icon name={icon} colour={role} />
      )}
      <Text className={`shrink text-center font-semibold ${text}`}>{label}</Text>
    </Pressable>
  );
}
