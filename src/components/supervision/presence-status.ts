import type { PresenceItem } from '@tapsheet/core/api/presence';
import { TONE_BY_PRESENCE } from '../attendance/record-appearance';

export const PRESENCE_STATUSES = ['in', 'interrupted', 'absent', 'out'] as const;
export type PresenceStatus = (typeof PRESENCE_STATUSES)[number];

export const TONE_BY_PRESENCE_STATUS = { ...TONE_BY_PRESENCE, absent: 'info' } as const;

/** Punches take precedence, so an employee who works during an absence is in. */
export function getPresenceStatus({ state, absence }: PresenceItem): PresenceStatus {
  return state === 'out' && absence ? 'absent' : state;
}

export function countPresenceStatus(items: PresenceItem[], status: PresenceStatus): number {
  return items.filter(item => getPresenceStatus(item) === status).length;
}
