import { searchEndpoints } from "@outlend/shared/contracts/search";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import { useApi } from "@/hooks/app/useApi";

/** Labels like what has been typed. Offline there are none, and typing still works. */
export function useLabelSuggestions(typed: string): string[] {
  const api = useApi();
  const [q] = useDebounce(typed.trim(), 200);
  const { data } = useQuery({
    queryKey: ["search", "label-suggestions", q],
    queryFn: ({ signal }) => api.call(searchEndpoints.labels, { query: { q, limit: 8 }, signal }),
    placeholderData: keepPreviousData,
  });
  return data?.results.map((label) => label.name) ?? [];
}
