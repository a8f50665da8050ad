import type { PayrollEntry } from '@tapsheet/core/use-cases/payroll/business-system';
import type { FlexiHttp, FlexiRow } from './flexi-http';
import type { PersonFields } from './flexi-people';
import {
  buildDeletions,
  buildExternalId,
  formatDecimal,
  getPeriodFields,
  groupOwnRows,
  storedRowSchema,
  type OwnRow,
} from './flexi-values';

export const JOB_HOURS_EVIDENCE = 'prace-mesic';

export async function loadStoredJobHours(
  http: FlexiHttp,
  month: string,
): Promise<Map<string, OwnRow[]>> {
  const { rok, mesic } = getPeriodFields(month);
  return groupOwnRows(
    await http.listRows({
      evidence: JOB_HOURS_EVIDENCE,
      filter: `rok = ${rok} and mesic = ${mesic}`,
      parameters: { detail: 'id' },
      rowSchema: storedRowSchema,
    }),
  );
}

/** Builds the writes that turn `storedRows` into one row for each job of `entry`. */
export function buildJobHourWrites(
  month: string,
  entry: PayrollEntry,
  person: PersonFields,
  storedRows: OwnRow[] = [],
): FlexiRow[] {
  // A centre or a job that Flexi does not know stays empty, so that it cannot hold back a wage.
  const rows = entry.jobHours.map(({ job, hours }) => ({
    id: buildExternalId(entry.employeeId, month, job?.id ?? 'none'),
    ...person,
    ...getPeriodFields(month),
    hodin: formatDecimal(hours),
    stredisko: `code:${entry.centreCode}`,
    'stredisko@if-not-found': 'null',
    ...(job && {
      zakazka: `code:${job.code}`,
      'zakazka@if-not-found': 'null',
      poznam: `${job.code} ${job.name}`,
    }),
  }));
  return [...buildDeletions(storedRows, rows), ...rows];
}
