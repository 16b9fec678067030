import { useEffect, useState, type ComponentType, type ReactNode } from "react";
import { Platform, View } from "react-native";
import MapView, { Marker } from "react-native-maps";
import type { MapPin, MapProps } from "../map";

const PIN_DRAWING_MS = 500;

function DevicePin({ pin }: { pin: MapPin }): ReactNode {
  // Android redraws a tracked pin on every frame, so tracking stops once the pin has been drawn.
  const [drawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), PIN_DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: pin.point.lat, longitude: pin.point.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={drawing}
      accessibilityLabel={pin.label}
      onPress={pin.onPress}
    >
      {/* Android draws the pin from this view, and VoiceOver reads it in place of the marker. */}
      <View
        accessible
        role="button"
        aria-label={pin.label}
        collapsable={false}
        onAccessibilityTap={pin.onPress}
      >
        {pin.look}
      </View>
    </Marker>
  );
}

function DeviceMap({ initialRegion, pins, onRegionChange }: MapProps): ReactNode {
  return (
    <MapView
      style={{ flex: 1 }}
      initialRegion={{
        latitude: initialRegion.lat,
        longitude: initialRegion.lng,
        latitudeDelta: initialRegion.latSpan,
        longitudeDelta: initialRegion.lngSpan,
      }}
      onRegionChangeComplete={(region) =>
        onRegionChange({
          lat: region.latitude,
          lng: region.longitude,
          latSpan: region.latitudeDelta,
          lngSpan: region.longitudeDelta,
        })
      }
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {pins.map((pin) => (
        <DevicePin key={pin.key} pin={pin} />
      ))}
    </MapView>
  );
}

/** Android's map crashes without the operator's key. */
export function deviceMap(androidMapsKey: string | undefined): ComponentType<MapProps> | null {
  return Platform.OS === "android" && !androidMapsKey ? null : DeviceMap;
}
