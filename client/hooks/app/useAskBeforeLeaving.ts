import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { askToConfirm } from "@/stores/confirmation";

/** While there is unsaved typing, every way of going back asks first. */
export function useAskBeforeLeaving(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const confirmed = await askToConfirm({
      title: "Leave without saving?",
      message: "You'll lose what you've typed.",
      action: "Leave",
      dismiss: "Keep editing",
      destructive: true,
    });
    if (confirmed) navigation.dispatch(data.action);
  });
}
