import { Pressable, View } from "react-native";

/** Lists the pins as buttons. Fire `regionChange` on the map to pan it. */
export function FakeMap({ pins }) {
  return (
    <View aria-label="Map">
      {pins.map((pin) => (
        <Pressable key={pin.key} role="button" aria-label={pin.label} onPress={pin.onPress}>
          {pin.look}
        </Pressable>
      ))}
    </View>
  );
}
