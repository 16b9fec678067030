import type { Campus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { Chevron } from "@/components/bases/Chevron";
import { FieldError } from "@/components/bases/FieldError";
import { Icon } from "@/components/bases/Icon";
import { IconButton } from "@/components/bases/IconButton";
import { Text } from "@/components/bases/Text";
import { CAMPUS_ICONS } from "@/components/cards/campusIcons";

export interface CampusBoxProps {
  value: Campus | null;
  label?: string;
  hint?: string;
  error?: string;
  /** Given when the campus is optional. */
  onClear?(): void;
}

const PENDING_HINT = "We're checking this campus. You can use it in the meantime.";

/** The closed look of a campus field. */
export function CampusBox(props: CampusBoxProps & { onPress(): void }): ReactNode {
  const { value, label = "School or campus", error, onClear, onPress } = props;
  const shown = value?.shortName ?? "Choose a campus";
  const hint = value?.status === "pending" ? PENDING_HINT : props.hint;
  const clear = value && onClear;

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View
        className={`flex-row items-center rounded-control border bg-surface ${error ? "border-danger" : "border-line"}`}
      >
        <Pressable
          role="button"
          aria-label={`${label}: ${shown}`}
          onPress={open}
          className="min-h-[46px] flex-1 flex-row items-center gap-2 px-3 py-2 active:opacity-60"
        >
          <Icon name={value ? CAMPUS_ICONS[value.kind] : "search-outline"} colour="muted" />
          <Text className={value ? "flex-1" : "flex-1 text-muted"}>{shown}</Text>
          {!clear && <Chevron />}
        </Pressable>
        {clear && (
          <IconButton icon="close-circle" colour="muted" label="Remove campus" onPress={clear} />
        )}
      </View>
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
      <FieldError message={error} />
    </View>
  );
}
