import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Campus } from "@outlend/shared/contracts/campuses";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSignOut } from "./signIn";

/** This is written to storage, so the phone's position has no place in it. */
interface OriginState {
  /** The campus to measure from. Null means the phone, or failing that the student's own campus. */
  chosenCampus: Campus | null;
  locationOfferDismissed: boolean;
}

export const useOriginStore = create<OriginState>()(
  persist((): OriginState => ({ chosenCampus: null, locationOfferDismissed: false }), {
    name: "outlend.origin",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSignOut(() => useOriginStore.setState(useOriginStore.getInitialState()));

export function measureFrom(chosenCampus: Campus | null): void {
  useOriginStore.setState({ chosenCampus });
}
