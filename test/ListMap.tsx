import { useImperativeHandle } from "react";
import { Pressable, Text, View } from "react-native";

/** A map that lists its pins, so that a test can press them by name. */
export function ListMap({ ref, pins, here, onPinPress, onRegionSettled }) {
  useImperativeHandle(ref, () => ({ moveTo: onRegionSettled }));
  return (
    <View>
      {here && <Text>{`Here: ${here.lat}, ${here.lon}`}</Text>}
      {pins.map(({ key, label, selected }) => (
        <Pressable key={key} role="button" aria-selected={selected} onPress={() => onPinPress(key)}>
          <Text>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
