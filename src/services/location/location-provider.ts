export const LOCATION_TIMEOUT_MS = 10_000;

export interface Position {
  lat: number;
  lon: number;
  accuracyM: number;
  isMocked: boolean;
}

export interface LocationProvider {
  /**
   * Resolves with one fresh fix. Resolves undefined without permission, on failure, after
   * LOCATION_TIMEOUT_MS or when `signal` aborts. Never prompts and never rejects.
   */
  getPosition(signal: AbortSignal): Promise<Position | undefined>;
}
