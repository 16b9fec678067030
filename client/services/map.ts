import type { Point } from "@outlend/shared/rules/distance";
import type { ReactNode } from "react";

/** A centre, and the degrees that the map spans around it. */
export interface MapRegion extends Point {
  latSpan: number;
  lngSpan: number;
}

export interface MapPin {
  /** Must change whenever the pin's look does, because a device draws each pin once. */
  key: string;
  point: Point;
  /** What a screen reader says. */
  label: string;
  /** Drawn centred on the point. */
  look: ReactNode;
  onPress(): void;
}

export interface MapProps {
  initialRegion: MapRegion;
  pins: MapPin[];
  /** Called when a pan or a zoom ends. */
  onRegionChange(region: MapRegion): void;
}
