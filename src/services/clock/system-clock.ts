export interface SystemClock {
  /** Epoch milliseconds by the device's clock, which a user can change. */
  getWallTimeMs(): number;
  /** Monotonic milliseconds since boot, including deep sleep. */
  getElapsedRealtimeMs(): number;
  getBootCount(): number;
}
