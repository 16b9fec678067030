import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { useSnackbarStore } from "@/stores/snackbar";

const SHOWN_MS = 4000;

/** At the top, where neither the keyboard nor a pinned action is in its way. */
export function Snackbar(): ReactNode {
  const note = useSnackbarStore((state) => state.note);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!note) return;
    const timer = setTimeout(() => useSnackbarStore.setState({ note: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [note]);
  if (!note) return null;

  return (
    <View
      className="absolute inset-x-4 flex-row items-center gap-2.5 rounded-card bg-ink px-4 py-3"
      style={{ top: top + 8, pointerEvents: "none" }}
    >
      <Icon name={note.failed ? "alert-circle" : "checkmark-circle"} colour="surface" />
      <Text variant="label" className="flex-1 text-surface">
        {note.message}
      </Text>
    </View>
  );
}
