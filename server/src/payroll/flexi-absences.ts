import { hasCommonDate } from '@tapsheet/core/timesheet/date-range';
import { addDays, getMonthDateRange } from '@tapsheet/core/timesheet/local-time';
import { mergeAbsencePeriods } from '@tapsheet/core/use-cases/payroll/absence-periods';
import type { AbsencePeriod, PayrollEntry } from '@tapsheet/core/use-cases/payroll/business-system';
import { isEqual, partition } from 'es-toolkit';
import { z } from 'zod';
import type { FlexiHttp, FlexiRow } from './flexi-http';
import type { PersonFields } from './flexi-people';
import {
  buildDeletions,
  buildExternalId,
  flexiDateSchema,
  formatDecimal,
  groupOwnRows,
  storedRowSchema,
  type OwnRow,
} from './flexi-values';

export const ABSENCE_EVIDENCE = 'nepritomnost';

const absenceRowSchema = storedRowSchema.extend({
  cisMzdSloz: z.string(),
  platiOd: flexiDateSchema,
  platiDo: flexiDateSchema,
  hodin1Den: z.coerce.number().default(0),
});
type StoredAbsence = OwnRow<z.infer<typeof absenceRowSchema>>;

/** Loads the absences that overlap or adjoin `month`. */
export async function loadStoredAbsences(
  http: FlexiHttp,
  month: string,
): Promise<Map<string, StoredAbsence[]>> {
  const { startDate, endDate } = getMonthDateRange(month);
  return groupOwnRows(
    await http.listRows({
      evidence: ABSENCE_EVIDENCE,
      filter: `platiOd <= '${addDays(endDate, 1)}' and platiDo >= '${addDays(startDate, -1)}'`,
      parameters: {
        detail: 'custom:id,external-ids,cisMzdSloz,platiOd,platiDo,hodin1Den',
        // By default, Flexi hides the rows outside the current accounting period.
        'filtrovat-platnost': 'false',
      },
      rowSchema: absenceRowSchema,
    }),
  );
}

function toPeriod({ cisMzdSloz, platiOd, platiDo, hodin1Den }: StoredAbsence): AbsencePeriod {
  return {
    code: cisMzdSloz.replace(/^code:/, ''),
    startDate: platiOd,
    endDate: platiDo,
    firstDayH: hodin1Den || null,
  };
}

function isRowOf(row: StoredAbsence, period: AbsencePeriod): boolean {
  return isEqual(toPeriod(row), period);
}

function isOutsideMonth(period: AbsencePeriod, month: string): boolean {
  return !hasCommonDate(period, getMonthDateRange(month));
}

function listPartsOutsideMonth(period: AbsencePeriod, month: string): AbsencePeriod[] {
  if (isOutsideMonth(period, month)) {
    return [period];
  }
  const { startDate, endDate } = getMonthDateRange(month);
  const parts: AbsencePeriod[] = [];
  if (period.startDate < startDate) {
    parts.push({ ...period, endDate: addDays(startDate, -1) });
  }
  if (period.endDate > endDate) {
    parts.push({ ...period, startDate: addDays(endDate, 1), firstDayH: null });
  }
  return parts;
}

/**
 * Builds the writes that replace the days of `month` and keep those of other months. An absence
 * that crosses months stays one row, because sick pay depends on the day on which it began.
 */
export function buildAbsenceWrites(
  month: string,
  entry: PayrollEntry,
  person: PersonFields,
  storedRows: StoredAbsence[] = [],
): FlexiRow[] {
  // The code is users' text, so it is encoded to keep Flexi's identifier syntax out of the id.
  const getId = ({ startDate, code }: AbsencePeriod): string =>
    buildExternalId(entry.employeeId, startDate, Buffer.from(code).toString('base64url'));
  const keptPeriods = storedRows.flatMap(row => listPartsOutsideMonth(toPeriod(row), month));
  const periods = mergeAbsencePeriods([...keptPeriods, ...entry.absences]);
  // A row of another month may be locked in Flexi, so it is written only when it changes.
  const [unchangedRows, replacedRows] = partition(
    storedRows,
    row => isOutsideMonth(toPeriod(row), month) && periods.some(period => isRowOf(row, period)),
  );
  const rows = periods
    .filter(period => !unchangedRows.some(row => isRowOf(row, period)))
    .map(period => ({
      id: getId(period),
      ...person,
      cisMzdSloz: `code:${period.code}`,
      platiOd: period.startDate,
      platiDo: period.endDate,
      hodin1Den: period.firstDayH === null ? '' : formatDecimal(period.firstDayH),
    }));
  return [...buildDeletions(replacedRows, rows), ...rows];
}
