import {
  campusEndpoints,
  type ListedCampus,
  type MapArea,
} from "@outlend/shared/contracts/campuses";
import type { Page } from "@outlend/shared/contracts/common";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";

export function useCampusesOnMap(area: MapArea): UseQueryResult<Page<ListedCampus>> {
  const api = useApi();
  return useQuery({
    queryKey: ["campuses", "map", area],
    queryFn: ({ signal }) => api.call(campusEndpoints.onMap, { query: area, signal }),
    placeholderData: keepPreviousData,
  });
}
