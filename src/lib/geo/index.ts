export { type CoordFormat, formatDecimal, formatDms, formatPosition } from "./format";
export { MGRS_UNAVAILABLE, toMgrs } from "./mgrs";
export type { Position, Region } from "./position";
