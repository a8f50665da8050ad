import { pick } from 'es-toolkit';
import type { MonthSheet, MonthState } from '../../model/month';
import type { CompanyContext } from '../context';

/** Stores `sheets` in `state`, with the interruption types that resolve their `absenceH` codes. */
export async function saveClosedSheets(
  { repositories }: CompanyContext,
  sheets: MonthSheet[],
  state: Exclude<MonthState, 'open'>,
): Promise<void> {
  const types = await repositories.interruptionTypes.list();
  await repositories.closedMonths.insert(
    sheets.map(({ summary, days }) => ({ summary: { ...summary, state }, days })),
    types.map(type => pick(type, ['id', 'code', 'paid', 'countsAsWork'])),
  );
}
