import { type ReactNode, useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";

import { usePalette } from "@/components/theme";
import { TYPE } from "@/constants/type-scale";
import type { MapViewProps } from "@/device/map";

import { graticule } from "../lib/graticule";
import { landOpacity, landPath } from "../lib/land";
import { metresPerPoint, toScreen, type Viewport } from "../lib/viewport";

// In points, so that labels do not overlap the summary chip, the scale bar or the right edge.
const LABEL_MARGIN = { top: 56, bottom: 46, right: 60 };

interface Props extends Pick<MapViewProps, "size" | "here" | "coveredBelow"> {
  view: Viewport;
  settled: Viewport;
}

/** Sea, land, the grid and the user's own position. */
export function Ground({ view, settled, size, here, coveredBelow }: Props): ReactNode {
  const palette = usePalette();
  const { width, height } = size;
  const { parallels, meridians } = graticule(view, size);
  const minLabelY = useSafeAreaInsets().top + LABEL_MARGIN.top;
  const maxLabelY = height - coveredBelow - LABEL_MARGIN.bottom;
  const grid = [
    ...parallels.map(({ at }) => `M0 ${at}H${width}`),
    ...meridians.map(({ at }) => `M${at} 0V${height}`),
  ];

  // Projecting the coast is too slow for every frame, so a gesture moves the last projection.
  const land = useMemo(() => landPath(settled, size), [settled, size]);
  const landLayerOpacity = Math.min(landOpacity(view.zoom), landOpacity(settled.zoom));
  const centre = toScreen(settled, view, size);
  const scale = 2 ** (view.zoom - settled.zoom);
  const shift = `translate(${centre.x - (scale * width) / 2} ${centre.y - (scale * height) / 2})`;

  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={palette.recessed} />
      {landLayerOpacity > 0 && (
        <G opacity={landLayerOpacity}>
          <Rect width={width} height={height} fill={palette.sea} />
          <G transform={`${shift} scale(${scale})`}>
            <Path d={land} fill={palette.land} stroke={palette.coast} strokeLinejoin="round" />
          </G>
        </G>
      )}
      <Path d={grid.join("")} stroke={palette.grid} />
      <G fill={palette.secondary} fontFamily={TYPE.caption.fontFamily} fontSize={11}>
        {parallels
          .filter(({ at }) => at > minLabelY && at < maxLabelY)
          .map(({ at, label }) => (
            <Text key={label} x={8} y={at + 15}>
              {label}
            </Text>
          ))}
        {meridians
          .filter(({ at }) => at < width - LABEL_MARGIN.right)
          .map(({ at, label }) => (
            <Text key={label} x={at + 5} y={height - 8}>
              {label}
            </Text>
          ))}
      </G>
      {here && <Here here={here} view={view} size={size} />}
    </Svg>
  );
}

function Here({
  here,
  view,
  size,
}: Pick<Props, "view" | "size"> & { here: NonNullable<Props["here"]> }): ReactNode {
  const { information, onAccent } = usePalette();
  const { x, y } = toScreen(here, view, size);
  const radius = (here.accuracyM ?? 0) / metresPerPoint(here.lat, view.zoom);
  return (
    <>
      <Circle cx={x} cy={y} r={Math.max(20, radius)} fill={information} opacity={0.18} />
      <Circle cx={x} cy={y} r={7.5} fill={information} stroke={onAccent} strokeWidth={3} />
    </>
  );
}
