import type { MonthSummary } from '../../model/month';
import type {
  ClosedMonthFilter,
  ClosedMonthRepository,
  ExportOutcome,
  MonthEventRepository,
} from '../payroll-repositories';
import { matchAnyOf } from './filters';
import { putRowsById, type ClosedMonthRow, type TableProvider } from './tables';

function getRowKey(month: string, employeeId: string): string {
  return `${month}/${employeeId}`;
}

export function createClosedMonthRepository(getTable: TableProvider): ClosedMonthRepository {
  const table = getTable('closedMonths');

  function filterRows({ months, employeeIds }: ClosedMonthFilter): ClosedMonthRow[] {
    const matchMonth = matchAnyOf<MonthSummary, 'month'>('month', months);
    const matchEmployee = matchAnyOf<MonthSummary, 'employeeId'>('employeeId', employeeIds);
    return table.listRows().filter(({ summary }) => matchMonth(summary) && matchEmployee(summary));
  }

  function updateRow(
    row: ClosedMonthRow,
    changes: Omit<ExportOutcome, 'employeeId'>,
    pendingExportId: string | null,
  ): void {
    const summary = { ...row.summary, ...changes };
    table.putRow(getRowKey(summary.month, summary.employeeId), {
      ...row,
      summary,
      pendingExportId,
    });
  }

  return {
    listSummaries: async filter => filterRows(filter).map(row => row.summary),
    listSheets: async filter => filterRows(filter).map(({ summary, days }) => ({ summary, days })),
    insert: async (sheets, typeSnapshots) => {
      for (const sheet of sheets) {
        table.putRow(getRowKey(sheet.summary.month, sheet.summary.employeeId), {
          ...sheet,
          typeSnapshots,
          pendingExportId: null,
        });
      }
    },
    remove: async (month, employeeIds) =>
      employeeIds.forEach(employeeId => table.removeRow(getRowKey(month, employeeId))),
    markPending: async (month, employeeIds, exportId) =>
      filterRows({ months: [month], employeeIds }).forEach(row =>
        updateRow(row, { state: 'closed', exportError: null }, exportId),
      ),
    listPendingExports: async () =>
      table
        .listRows()
        .flatMap(({ pendingExportId: exportId, summary: { month, employeeId } }) =>
          exportId ? [{ exportId, month, employeeId }] : [],
        ),
    listPendingSheets: async (exportId, employeeIds) =>
      filterRows({ employeeIds })
        .filter(row => row.pendingExportId === exportId)
        .map(({ pendingExportId, ...sheet }) => sheet),
    saveExportOutcomes: async (exportId, outcomes) => {
      const outcomeByEmployeeId = new Map(outcomes.map(outcome => [outcome.employeeId, outcome]));
      for (const row of table.listRows()) {
        const outcome = outcomeByEmployeeId.get(row.summary.employeeId);
        if (outcome && row.pendingExportId === exportId) {
          updateRow(row, outcome, null);
        }
      }
    },
  };
}

export function createMonthEventRepository(getTable: TableProvider): MonthEventRepository {
  const table = getTable('monthEvents');
  return {
    list: async month => table.listRows().filter(event => event.month === month),
    insert: async events => putRowsById(table, events),
  };
}
