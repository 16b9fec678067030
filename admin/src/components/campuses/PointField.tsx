import type { CampusFile } from "@outlend/shared/contracts/moderation/campuses";
import { kilometresBetween } from "@outlend/shared/rules/distance";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Field } from "@/components/ui/Field";
import { typedPoint } from "./campusFormSchema";

/** Says how far the point has moved, which gives away a dropped minus sign. */
export function PointField({ campus }: { campus: CampusFile }): ReactNode {
  const point = typedPoint.safeParse(useWatch({ name: "point" })).data;
  const km = point ? kilometresBetween(point, campus) : 0;
  const hint =
    km > 0
      ? `That is ${km.toFixed(1)} km from ${campus.nearestName ?? "where it is now"}.`
      : "Latitude, then longitude. Most maps copy both when you right-click a place.";
  return <Field name="point" label="Point" placeholder="-33.9173, 151.2313" hint={hint} />;
}
