import type { InterruptionType } from '@tapsheet/core/model/catalog';
import {
  DEFAULT_INTERRUPTION_TYPES,
  type DefaultInterruptionCode,
} from '@tapsheet/core/model/default-interruption-types';
import { toMinutes } from '@tapsheet/core/timesheet/local-time';
import type { PunchAction } from '@tapsheet/core/timesheet/next-actions';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Play from 'lucide-react-native/icons/play';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Tone } from '../../themes/colors';

export interface Appearance {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export const TONE_BY_PRESENCE = { in: 'success', interrupted: 'warning', out: 'neutral' } as const;

const ICON_BY_CODE = new Map<string, LucideIcon>([
  ['BREAK', Utensils],
  ['DOCTOR', Stethoscope],
  ['TRIP', BriefcaseBusiness],
  ['HOLIDAY', TreePalm],
  ['TOIL', Hourglass],
  ['SICK', Thermometer],
]);

// A default type is translated until the administrator renames it.
function findTranslatedCode(type: InterruptionType): DefaultInterruptionCode | undefined {
  return DEFAULT_INTERRUPTION_TYPES.find(
    ({ code, name }) => code === type.code && name === type.name,
  )?.code;
}

export function findInterruptionType(
  interruptionTypes: readonly InterruptionType[],
  id: string | null | undefined,
): InterruptionType | undefined {
  return interruptionTypes.find(type => type.id === id);
}

/** Time without an interruption `type` is work. */
export function getSegmentTone(type: InterruptionType | undefined): Tone {
  if (!type || type.countsAsWork) {
    return 'success';
  }
  return type.paid ? 'info' : 'warning';
}

export function describeInterruptionType(
  t: TFunction,
  type: InterruptionType | undefined,
): Appearance {
  if (!type) {
    return { label: t('common.recordTypes.interruptionStart'), icon: CirclePause, tone: 'warning' };
  }
  const code = findTranslatedCode(type);
  return {
    label: code ? t(`common.interruptionTypes.${code}.name`) : type.name,
    icon: ICON_BY_CODE.get(type.code) ?? CirclePause,
    tone: getSegmentTone(type),
  };
}

function getEndLabel(t: TFunction, type: InterruptionType | undefined): string {
  if (!type) {
    return t('common.recordTypes.interruptionEnd');
  }
  const code = findTranslatedCode(type);
  return code ? t(`common.interruptionTypes.${code}.end`) : t('common.endOf', { name: type.name });
}

/** The label, icon and colour of a record, or of the action that creates it. */
export function describeRecord(
  t: TFunction,
  record: PunchAction,
  interruptionTypes: readonly InterruptionType[],
): Appearance {
  const interruptionType = findInterruptionType(interruptionTypes, record.interruptionTypeId);
  switch (record.type) {
    case 'arrival':
      return { label: t('common.recordTypes.arrival'), icon: LogIn, tone: 'success' };
    case 'departure':
      return { label: t('common.recordTypes.departure'), icon: LogOut, tone: 'neutral' };
    case 'interruptionStart':
      return describeInterruptionType(t, interruptionType);
    case 'interruptionEnd':
      return { label: getEndLabel(t, interruptionType), icon: Play, tone: 'success' };
  }
}

export function getBalanceTone(balanceH: number): Tone {
  const minutes = toMinutes(balanceH);
  if (minutes === 0) {
    return 'neutral';
  }
  return minutes > 0 ? 'success' : 'danger';
}
