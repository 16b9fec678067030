import type { Campus } from "@outlend/shared/contracts/campuses";
import type { Point } from "@outlend/shared/rules/distance";
import { useAccount } from "@/hooks/auth/useAccount";
import { useOriginStore } from "@/stores/origin";
import { usePhoneLocation } from "./usePhoneLocation";

export interface Origin {
  /** For a call's query. It may be where the student is, so it never goes in a query key. */
  point?: Point;
  /** Stands for the point in a query key. */
  key: string;
  /** As in "2 km from …". Null with nowhere to measure from. */
  name: string | null;
  campus?: Campus;
  /** False while the phone is still being located. Calls wait for it. */
  settled: boolean;
}

function atCampus(campus: Campus): Origin {
  const { id, shortName, lat, lng } = campus;
  return { point: { lat, lng }, key: id, name: shortName, campus, settled: true };
}

/** Where distances are measured from: a chosen campus, the phone, your own campus, or nowhere. */
export function useOrigin(): Origin {
  const chosenCampus = useOriginStore((state) => state.chosenCampus);
  const ownCampus = useAccount().campus;
  const { fix, settled } = usePhoneLocation({ wanted: !chosenCampus });

  if (chosenCampus) return atCampus(chosenCampus);
  if (fix) return { point: fix.point, key: `phone-${fix.takenAt}`, name: "your location", settled };
  if (ownCampus && settled) return atCampus(ownCampus);
  return { key: "nowhere", name: null, settled };
}
