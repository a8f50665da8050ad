export type HapticPattern = 'read' | 'success' | 'refusal';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}
