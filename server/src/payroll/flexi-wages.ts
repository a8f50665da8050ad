import { formatExportError } from '@tapsheet/core/model/export-error';
import type { PayrollEntry } from '@tapsheet/core/use-cases/payroll/business-system';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { FlexiHttp } from './flexi-http';
import { formatDecimal, getPeriodFields } from './flexi-values';
import { writeEmployeeRows, type EmployeeWrite, type RefusalHandler } from './flexi-writes';

const WAGE_EVIDENCE = 'mzdova-slozka';
const HOURLY_WAGE_CODE = 'HODINOVÁ MZDA';

const componentSchema = z.object({
  id: z.string(),
  osoba: z.tuple([z.object({ osbCis: z.string() })]),
  hodiny: z.coerce.number(),
  castMzd: z.coerce.number(),
});
type WageComponent = z.infer<typeof componentSchema>;

async function loadComponentsByPersonalNo(
  http: FlexiHttp,
  month: string,
): Promise<Map<string, WageComponent[]>> {
  const { rok, mesic } = getPeriodFields(month);
  const components = await http.listRows({
    evidence: WAGE_EVIDENCE,
    filter: `cisMzdSloz = 'code:${HOURLY_WAGE_CODE}' and rok = ${rok} and mesic = ${mesic}`,
    parameters: {
      detail: 'custom:id,osoba(osbCis),hodiny,castMzd',
      includes: `/${WAGE_EVIDENCE}/osoba`,
    },
    rowSchema: componentSchema,
  });
  return new Map(Object.entries(groupBy(components, ({ osoba: [person] }) => person.osbCis)));
}

/** Fills in the hourly wage component that Flexi has prepared for each employee. */
export async function writeWages(
  http: FlexiHttp,
  month: string,
  entries: PayrollEntry[],
  onRefusal: RefusalHandler,
): Promise<void> {
  const componentsByPersonalNo = await loadComponentsByPersonalNo(http, month);
  const writes: EmployeeWrite[] = [];
  for (const { employeeId, personalNo, paidH, wage } of entries) {
    const components = componentsByPersonalNo.get(personalNo) ?? [];
    const rows = components.map(({ id }) => ({
      id,
      hodiny: formatDecimal(paidH),
      zmenaCasu: 'true',
      castMzd: formatDecimal(wage),
      zmenaCastMzd: 'true',
    }));
    if (rows.length === 1) {
      writes.push({ employeeId, rows });
    } else {
      const code = rows.length === 0 ? 'noWageComponent' : 'duplicateWageComponent';
      const message = `osbCis "${personalNo}" has ${rows.length} ${HOURLY_WAGE_CODE} rows in ${month}`;
      onRefusal(employeeId, formatExportError(code, message));
    }
  }
  await writeEmployeeRows(http, WAGE_EVIDENCE, writes, onRefusal);
}

function describeFigures(hours: number, amount: number): string {
  return `hodiny ${formatDecimal(hours)} and castMzd ${formatDecimal(amount)}`;
}

/** Flexi may recalculate a row that it accepts, so the stored figures are read back. */
export async function verifyWages(
  http: FlexiHttp,
  month: string,
  entries: PayrollEntry[],
  onRefusal: RefusalHandler,
): Promise<void> {
  const componentsByPersonalNo = await loadComponentsByPersonalNo(http, month);
  for (const { employeeId, personalNo, paidH, wage } of entries) {
    const expected = describeFigures(paidH, wage);
    const actual = (componentsByPersonalNo.get(personalNo) ?? [])
      .map(({ hodiny, castMzd }) => describeFigures(hodiny, castMzd))
      .join(', ');
    if (actual !== expected) {
      const message = `expected ${expected}, received ${actual || 'no row'}`;
      onRefusal(employeeId, formatExportError('readBackMismatch', message));
    }
  }
}
