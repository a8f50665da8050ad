import type { Formatters } from '@tapsheet/core/formatters';
import type { InterruptionType } from '@tapsheet/core/model/catalog';
import type { PunchAction } from '@tapsheet/core/timesheet/next-actions';
import type { PunchState } from '@tapsheet/core/timesheet/punch-state';
import type { TFunction } from 'i18next';
import type { ThemeColors, Tone } from '../../themes/colors';
import {
  describeInterruptionType,
  findInterruptionType,
  TONE_BY_PRESENCE,
} from '../attendance/record-appearance';

export function getActionKey({ type, interruptionTypeId }: PunchAction): string {
  return `${type}/${interruptionTypeId}`;
}

/** "At work since 07:58", "Break since 12:02" or "Not at work". */
export function describePunchState(
  t: TFunction,
  { formatTime }: Formatters,
  state: PunchState,
  interruptionTypes: InterruptionType[],
): { label: string; tone: Tone } {
  const tone = TONE_BY_PRESENCE[state.presence];
  const interruptionType = findInterruptionType(interruptionTypes, state.interruptionTypeId);
  const name = describeInterruptionType(t, interruptionType).label;
  const time = state.sinceMs === null ? '' : formatTime(state.sinceMs);
  return { label: t(`terminal.punch.${state.presence}`, { name, time }), tone };
}

/** The primary action is green when it starts work, and has the text's colour when it ends it. */
export function getPrimaryActionColors(
  colors: ThemeColors,
  action: PunchAction,
): { backgroundColor: string; color: string } {
  return action.type === 'departure'
    ? { backgroundColor: colors.text, color: colors.background }
    : { backgroundColor: colors.primary, color: colors.onPrimary };
}
