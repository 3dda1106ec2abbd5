import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useMeasuredSize } from "@/components/use-measured-size";
import { freezeFix } from "@/features/fix/lib/frozen-fix";
import { newPhotoSettings, type Prefs } from "@/features/records/lib/prefs";
import { StampPreview } from "@/features/stamp/components/StampPreview";
import { readAloud } from "@/features/stamp/lib/content";
import type { Shot } from "@/features/stamp/lib/disclosure";

const STRIP = { width: 3600, height: 1300 };
const NOON = Date.UTC(2027, 5, 21, 11);

// The summit of Ben Nevis. A made-up shot, so that Settings needs no location.
const EXAMPLE: Shot = {
  createdAt: new Date(NOON).toISOString(),
  tzOffsetMin: 60,
  tzName: "Europe/London",
  recovered: false,
  ...freezeFix(
    {
      lat: 56.796851,
      lon: -5.003508,
      altitudeM: 1345,
      accuracyM: 4,
      altitudeAccuracyM: null,
      altitudeDatum: "sea-level",
      mocked: false,
      timestamp: NOON,
    },
    0,
  ),
};

export function ExampleStamp({ prefs: { stamp, timeMode } }: { prefs: Prefs }): ReactNode {
  const [room, onLayout] = useMeasuredSize();
  const settings = useMemo(() => newPhotoSettings({ stamp, timeMode }), [stamp, timeMode]);
  const example = { shot: EXAMPLE, title: "Example", settings };
  return (
    <View
      accessible
      role="img"
      aria-label={`Stamp preview. ${readAloud(example)}`}
      style={{ minHeight: 100 }}
      onLayout={onLayout}
    >
      {room && (
        <StampPreview stamp={example} photo={STRIP} box={{ width: room.width, height: Infinity }}>
          <Hills />
        </StampPreview>
      )}
    </View>
  );
}

function Hills(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 130" preserveAspectRatio="none">
      <Rect width={360} height={130} fill="#BFDDF3" />
      <Circle cx={306} cy={28} r={13} fill="#FFF4D6" />
      <Path d="M0 74 52 34l34 26 62-46 58 50 36-24 62 42 56-26v74H0z" fill="#8AA3BA" />
      <Path d="m148 14 22 19-13-3-9 9-10-9-15 3z" fill="#FFFFFF" />
      <Path d="M0 92q70-34 150-8t210-10v56H0z" fill="#7FA363" />
      <Path d="M0 116q110-24 210-6t150-12v32H0z" fill="#5C8549" />
    </Svg>
  );
}
