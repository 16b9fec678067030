import { useQueryClient } from "@tanstack/react-query";

const KEYS_THAT_SHOW_A_STORE = ["my-store", "store", "item", "search", "saved", "earnings"];

/** Gives the function to call after any change to the student's store, items or friends. */
export function useStoreChanged(): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const key of KEYS_THAT_SHOW_A_STORE) queryClient.invalidateQueries({ queryKey: [key] });
  };
}
