import { NativeSystem } from '../../specs/NativeSystem';
import type { SystemClock } from './system-clock';

export const nativeSystemClock: SystemClock = {
  getWallTimeMs: () => Date.now(),
  getElapsedRealtimeMs: () => NativeSystem.getElapsedRealtimeMs(),
  getBootCount: () => NativeSystem.getBootCount(),
};
