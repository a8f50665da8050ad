import type { MonthFinding } from '@tapsheet/core/api/payroll';
import type { TFunction } from 'i18next';
import type { Tone } from '../../themes/colors';

/** In the order of the list. `danger` marks time that is certainly not counted. */
export const FINDING_KINDS: { kind: MonthFinding['kind']; tone: Tone; hasCount: boolean }[] = [
  { kind: 'unfinishedMonth', tone: 'warning', hasCount: false },
  { kind: 'partialMonth', tone: 'warning', hasCount: false },
  { kind: 'missingDeparture', tone: 'danger', hasCount: true },
  { kind: 'openInterruption', tone: 'danger', hasCount: true },
  { kind: 'unpairedRecord', tone: 'danger', hasCount: true },
  { kind: 'rejectedRecord', tone: 'danger', hasCount: true },
  { kind: 'unsyncedDevice', tone: 'warning', hasCount: true },
  { kind: 'openRequest', tone: 'warning', hasCount: true },
  { kind: 'outsideEmployment', tone: 'warning', hasCount: true },
  { kind: 'emptyWorkday', tone: 'warning', hasCount: true },
  { kind: 'shiftTooLong', tone: 'warning', hasCount: true },
];

export function getFindingLabel(t: TFunction, kind: MonthFinding['kind']): string {
  switch (kind) {
    case 'unfinishedMonth':
    case 'partialMonth':
    case 'rejectedRecord':
    case 'unsyncedDevice':
    case 'openRequest':
      return t(`payroll.findings.${kind}`);
    default:
      return t(`common.findings.${kind}`);
  }
}
