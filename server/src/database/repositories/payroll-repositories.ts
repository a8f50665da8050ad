import type { MonthSheet, MonthSummary } from '@tapsheet/core/model/month';
import { monthEventSchema } from '@tapsheet/core/model/month-event';
import type {
  ClosedMonthFilter,
  ClosedMonthRepository,
  MonthEventRepository,
} from '@tapsheet/core/repositories/payroll-repositories';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import { insertRows, matchAnyOf, type CompanyScope } from '../queries';
import type { ClosedMonthRow, Tables } from '../tables';

type SheetRow = Omit<ClosedMonthRow, 'typeSnapshots' | 'pendingExportId'>;
type SummaryRow = Omit<SheetRow, 'days'>;

const MONTH_EVENT_COLUMNS = monthEventSchema.keyof().options;

function toRow({ summary, days }: MonthSheet): SheetRow {
  const { month, employeeId, state, exportError, ...figures } = summary;
  return { month, employeeId, state, exportError, figures, days };
}

function toSummary({ month, employeeId, state, exportError, figures }: SummaryRow): MonthSummary {
  return { employeeId, month, ...figures, state, exportError };
}

export function createClosedMonthRepository(scope: CompanyScope): ClosedMonthRepository {
  const { db, companyId } = scope;

  function selectSummaries({
    months,
    employeeIds,
  }: ClosedMonthFilter): SelectQueryBuilder<Tables, 'closed_months', SummaryRow> {
    return db
      .selectFrom('closed_months')
      .select(['month', 'employeeId', 'state', 'exportError', 'figures'])
      .where('companyId', '=', companyId)
      .where(matchAnyOf('month', months))
      .where(matchAnyOf('employeeId', employeeIds));
  }

  return {
    listSummaries: async filter => {
      const rows = await selectSummaries(filter).execute();
      return rows.map(toSummary);
    },
    listSheets: async filter => {
      const rows = await selectSummaries(filter).select('days').execute();
      return rows.map(row => ({ summary: toSummary(row), days: row.days }));
    },
    insert: (sheets, typeSnapshots) =>
      insertRows(
        scope,
        'closed_months',
        sheets.map(sheet => ({ ...toRow(sheet), typeSnapshots })),
      ),
    remove: async (month, employeeIds) => {
      await db
        .deleteFrom('closed_months')
        .where('companyId', '=', companyId)
        .where('month', '=', month)
        .where(matchAnyOf('employeeId', employeeIds))
        .execute();
    },
    markPending: async (month, employeeIds, exportId) => {
      await db
        .updateTable('closed_months')
        .set({ state: 'closed', exportError: null, pendingExportId: exportId })
        .where('companyId', '=', companyId)
        .where('month', '=', month)
        .where(matchAnyOf('employeeId', employeeIds))
        .execute();
    },
    listPendingExports: () =>
      db
        .selectFrom('closed_months')
        .select(['pendingExportId as exportId', 'month', 'employeeId'])
        .where('companyId', '=', companyId)
        .where('pendingExportId', 'is not', null)
        .$narrowType<{ exportId: NotNull }>()
        .execute(),
    listPendingSheets: async (exportId, employeeIds) => {
      const rows = await selectSummaries({ employeeIds })
        .select(['days', 'typeSnapshots'])
        .where('pendingExportId', '=', exportId)
        .execute();
      return rows.map(({ days, typeSnapshots, ...row }) => ({
        summary: toSummary(row),
        days,
        typeSnapshots,
      }));
    },
    saveExportOutcomes: async (exportId, outcomes) => {
      await sql`
        update closed_months
        set state = outcome.state, "exportError" = outcome."exportError", "pendingExportId" = null
        from json_to_recordset(${JSON.stringify(outcomes)})
          as outcome ("employeeId" uuid, state text, "exportError" text)
        where "companyId" = ${companyId} and "pendingExportId" = ${exportId}
          and closed_months."employeeId" = outcome."employeeId"
      `.execute(db);
    },
  };
}

export function createMonthEventRepository(scope: CompanyScope): MonthEventRepository {
  return {
    list: month =>
      scope.db
        .selectFrom('month_events')
        .select(MONTH_EVENT_COLUMNS)
        .where('companyId', '=', scope.companyId)
        .where('month', '=', month)
        .orderBy('sequenceNumber')
        .execute(),
    insert: events => insertRows(scope, 'month_events', events),
  };
}
