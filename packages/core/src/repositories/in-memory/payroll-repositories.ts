import type { MonthSheet } from '../../model/month';
import type {
  ClosedMonthFilter,
  ClosedMonthRepository,
  MonthEventRepository,
} from '../payroll-repositories';
import { matchAnyOf } from './filters';
import { putRowsById, type TableProvider } from './tables';

function getRowKey(month: string, employeeId: string): string {
  return `${month}/${employeeId}`;
}

export function createClosedMonthRepository(getTable: TableProvider): ClosedMonthRepository {
  const table = getTable('closedMonths');

  function filterSheets({ months, employeeIds }: ClosedMonthFilter): MonthSheet[] {
    return table
      .listRows()
      .map(sheet => ({ sheet, month: sheet.summary.month, employeeId: sheet.summary.employeeId }))
      .filter(matchAnyOf('month', months))
      .filter(matchAnyOf('employeeId', employeeIds))
      .map(({ sheet }) => sheet);
  }

  return {
    listSummaries: async filter => filterSheets(filter).map(sheet => sheet.summary),
    listSheets: async filter => filterSheets(filter),
    insert: async sheets => {
      for (const sheet of sheets) {
        table.putRow(getRowKey(sheet.summary.month, sheet.summary.employeeId), sheet);
      }
    },
    saveExportOutcomes: async (month, outcomes) => {
      for (const outcome of outcomes) {
        const key = getRowKey(month, outcome.employeeId);
        const sheet = table.getRow(key);
        if (sheet) {
          table.putRow(key, { ...sheet, summary: { ...sheet.summary, ...outcome } });
        }
      }
    },
    remove: async (month, employeeIds) =>
      employeeIds.forEach(employeeId => table.removeRow(getRowKey(month, employeeId))),
  };
}

export function createMonthEventRepository(getTable: TableProvider): MonthEventRepository {
  const table = getTable('monthEvents');
  return {
    list: async month => table.listRows().filter(event => event.month === month),
    insert: async events => putRowsById(table, events),
  };
}
