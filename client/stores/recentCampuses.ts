import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Campus } from "@outlend/shared/contracts/campuses";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSignOut } from "./signIn";

const MAX_RECENT = 4;

interface RecentCampusesState {
  /** The latest first. */
  recent: Campus[];
  remember(campus: Campus): void;
}

export const useRecentCampusesStore = create<RecentCampusesState>()(
  persist(
    (set) => ({
      recent: [],
      remember: (campus) =>
        set(({ recent }) => ({
          recent: [campus, ...recent.filter(({ id }) => id !== campus.id)].slice(0, MAX_RECENT),
        })),
    }),
    { name: "outlend.recentCampuses", storage: createJSONStorage(() => AsyncStorage) },
  ),
);

onSignOut(() => useRecentCampusesStore.setState({ recent: [] }));
