import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useServices } from "@/services/services";

/** True under Reduce Motion or a screen reader, and until the phone has said either way. */
export function useHoldStill(): boolean {
  const { screenReader } = useServices();
  const { data: holdStill = true, refetch } = useQuery({
    queryKey: ["hold-still"],
    queryFn: async () => (await AccessibilityInfo.isReduceMotionEnabled()) || screenReader.isOn(),
    networkMode: "always",
    staleTime: 0,
  });

  useEffect(() => {
    const subscriptions = [
      AccessibilityInfo.addEventListener("reduceMotionChanged", () => refetch()),
      AccessibilityInfo.addEventListener("screenReaderChanged", () => refetch()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [refetch]);

  return holdStill;
}
