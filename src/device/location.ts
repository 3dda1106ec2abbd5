export type AltitudeDatum = "ellipsoid" | "sea-level";

/** What the phone did not know is null, never 0. */
export interface LocationSample {
  lat: number;
  lon: number;
  altitudeM: number | null;
  accuracyM: number | null;
  altitudeAccuracyM: number | null;
  altitudeDatum: AltitudeDatum;
  /** Another app supplied the position. */
  mocked: boolean;
  /** Whole milliseconds since 1970 on the receiver's clock, which may differ from the phone's. */
  timestamp: number;
}

export interface LocationSource {
  /** Starts one watch and returns its stop. After `onError` that watch delivers nothing more. */
  subscribe(onSample: (sample: LocationSample) => void, onError: () => void): () => void;
  /** The last sample that any watch delivered, already set when `onSample` runs. */
  getLatest(): LocationSample | null;
  /** Whether location is switched on for the whole phone. */
  isEnabled(): Promise<boolean>;
}
