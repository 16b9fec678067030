import { useRef, useState, type ReactNode } from "react";
import { Pressable, View, type GestureResponderEvent } from "react-native";
import { Card } from "@/components/bases/Card";
import { IconButton } from "@/components/bases/IconButton";
import type { MapProps, MapRegion } from "@/services/map";
import { DrawnStreets } from "./DrawnStreets";

type Camera = Omit<MapRegion, "latSpan">;

/** Pins in their true places over made-up streets. Drag to pan; the buttons zoom. */
export function DrawnMap({ initialRegion, pins, onRegionChange }: MapProps): ReactNode {
  const [camera, setCamera] = useState<Camera>(initialRegion);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const dragStart = useRef({ camera, pageX: 0, pageY: 0 });

  const squeeze = Math.cos((initialRegion.lat * Math.PI) / 180);
  const pixelsPerLng = size.width / camera.lngSpan;
  const pixelsPerLat = pixelsPerLng / squeeze;
  const x = (lng: number): number => size.width / 2 + (lng - camera.lng) * pixelsPerLng;
  const y = (lat: number): number => size.height / 2 - (lat - camera.lat) * pixelsPerLat;

  function settle(next: Camera): void {
    setCamera(next);
    onRegionChange({ ...next, latSpan: (next.lngSpan * squeeze * size.height) / size.width });
  }

  function dragged({ nativeEvent }: GestureResponderEvent): Camera {
    const start = dragStart.current;
    return {
      lat: start.camera.lat + (nativeEvent.pageY - start.pageY) / pixelsPerLat,
      lng: start.camera.lng - (nativeEvent.pageX - start.pageX) / pixelsPerLng,
      lngSpan: camera.lngSpan,
    };
  }

  function zoom(factor: number): void {
    settle({ ...camera, lngSpan: Math.min(90, camera.lngSpan * factor) });
  }

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        dragStart.current = { camera, pageX, pageY };
      }}
      onResponderMove={(event) => setCamera(dragged(event))}
      onResponderRelease={(event) => settle(dragged(event))}
    >
      <DrawnStreets x={x(initialRegion.lng)} y={y(initialRegion.lat)} />
      {pins.map(({ key, point, label, look, onPress }) => (
        <View
          key={key}
          className="absolute items-center justify-center"
          style={{ left: x(point.lng), top: y(point.lat), width: 0, height: 0 }}
        >
          <Pressable role="button" aria-label={label} onPress={onPress}>
            {look}
          </Pressable>
        </View>
      ))}
      <Card className="absolute gap-0 p-0" style={{ right: 12, top: 12, zIndex: 10 }}>
        <IconButton icon="add" label="Zoom in" onPress={() => zoom(0.5)} />
        <IconButton icon="remove" label="Zoom out" onPress={() => zoom(2)} />
      </Card>
    </View>
  );
}
