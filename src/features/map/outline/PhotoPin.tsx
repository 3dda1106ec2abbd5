import { memo, type ReactNode, useRef } from "react";
import { View } from "react-native";

import { CountBadge } from "@/components/CountBadge";
import { Icon } from "@/components/Icon";
import { LocalImage } from "@/components/LocalImage";
import { themedStyles } from "@/components/theme";
import { Touchable } from "@/components/Touchable";
import type { MapPin } from "@/device/map";

/** The box around a pin. Its tip is at the middle of the bottom edge. */
export const PIN_BOX = { width: 64, height: 72 };

const DRAG_POINTS = 6;

interface Props {
  pin: MapPin;
  onPress(key: string): void;
}

export const PhotoPin = memo(function PhotoPin({ pin, onPress }: Props): ReactNode {
  const styles = useStyles();
  // A pin follows a mouse that drags the map by it, so the release would count as a click.
  const press = useRef({ x: 0, y: 0, dragged: false });
  return (
    <Touchable
      aria-label={pin.label}
      aria-expanded={pin.selected}
      feedback="dim"
      style={styles.target}
      onPointerDown={({ nativeEvent }) =>
        (press.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, dragged: false })
      }
      onPointerUp={({ nativeEvent: { pageX, pageY } }) => {
        press.current.dragged =
          Math.hypot(pageX - press.current.x, pageY - press.current.y) > DRAG_POINTS;
      }}
      onPress={() => press.current.dragged || onPress(pin.key)}
    >
      <View style={[styles.tip, pin.selected && styles.accent]} />
      <View style={[styles.frame, pin.selected && [styles.large, styles.accent]]}>
        <View style={styles.photo}>
          {pin.thumbUri ? (
            <LocalImage uri={pin.thumbUri} />
          ) : (
            <Icon name="camera" tone="secondary" />
          )}
        </View>
      </View>
      {pin.count > 1 && (
        <View style={styles.count}>
          <CountBadge count={pin.count} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  target: { alignItems: "center", paddingBottom: 8 },
  frame: {
    width: 52,
    aspectRatio: 1,
    padding: 3,
    borderRadius: 14,
    backgroundColor: palette.onAccent,
    boxShadow: "0 1px 6px rgba(0, 0, 0, 0.28)",
  },
  large: { width: PIN_BOX.width },
  accent: { backgroundColor: palette.accentGraphic },
  photo: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 11,
    backgroundColor: palette.placeholder,
  },
  tip: {
    position: "absolute",
    bottom: 3,
    width: 14,
    height: 14,
    borderRadius: 2,
    backgroundColor: palette.onAccent,
    boxShadow: "1px 1px 3px rgba(0, 0, 0, 0.28)",
    transform: [{ rotate: "45deg" }],
  },
  count: { position: "absolute", top: -9, right: -9 },
}));
