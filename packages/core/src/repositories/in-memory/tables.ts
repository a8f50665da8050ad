import type { Absence } from '../../model/absence';
import type { ApprovalRequest } from '../../model/approval-request';
import type { AttentionReview } from '../../model/attention-review';
import type { BalanceAdjustment } from '../../model/balance-adjustment';
import type { Centre, InterruptionType, Job } from '../../model/catalog';
import type { Chip } from '../../model/chip';
import type { CalendarOverride, Company } from '../../model/company';
import type { Device } from '../../model/device';
import type { EditLog } from '../../model/edit-log';
import type { Employee } from '../../model/employee';
import type { MonthEvent } from '../../model/month-event';
import type { Photo } from '../../model/photo';
import type { AttendanceRecord, RejectedRecord } from '../../model/record';
import type { Session } from '../../model/session';
import type { Credentials } from '../database';
import type { ExportSheet } from '../payroll-repositories';

export interface ClosedMonthRow extends ExportSheet {
  pendingExportId: string | null;
}

interface RowByTable {
  company: Company;
  calendar: CalendarOverride;
  centres: Centre;
  jobs: Job;
  interruptionTypes: InterruptionType;
  devices: Device;
  employees: Employee;
  chips: Chip;
  users: Credentials;
  sessions: Session;
  records: AttendanceRecord;
  rejectedRecords: RejectedRecord;
  absences: Absence;
  editLogs: EditLog;
  photos: Photo;
  closedMonths: ClosedMonthRow;
  monthEvents: MonthEvent;
  approvalRequests: ApprovalRequest;
  attentionReviews: AttentionReview;
  balanceAdjustments: BalanceAdjustment;
}

export type TableName = keyof RowByTable;

/** One company's rows, by table and primary key. Rows are replaced, never mutated. */
export type CompanyRows = { [Name in TableName]?: Map<string, RowByTable[Name]> };

export interface Table<Row> {
  getRow(key: string): Row | undefined;
  listRows(): Row[];
  putRow(key: string, row: Row): void;
  removeRow(key: string): void;
}

export type TableProvider = <Name extends TableName>(name: Name) => Table<RowByTable[Name]>;

export interface RowWrite {
  tableName: TableName;
  key: string;
  undo(): void;
}

export function createTableProvider(
  companyRows: CompanyRows,
  onWrite: (write: RowWrite) => void,
): TableProvider {
  return <Name extends TableName>(tableName: Name) => {
    type Row = RowByTable[Name];
    const rows: Map<string, Row> = companyRows[tableName] ?? new Map();
    Object.assign(companyRows, { [tableName]: rows });

    function assignRow(key: string, row: Row | undefined): void {
      if (row === undefined) {
        rows.delete(key);
      } else {
        rows.set(key, row);
      }
    }

    function writeRow(key: string, row: Row | undefined): void {
      const previousRow = rows.get(key);
      assignRow(key, row);
      onWrite({ tableName, key, undo: () => assignRow(key, previousRow) });
    }

    return {
      getRow: key => rows.get(key),
      listRows: () => [...rows.values()],
      putRow: writeRow,
      removeRow: key => writeRow(key, undefined),
    };
  };
}

export function putRowsById<Row extends { id: string }>(table: Table<Row>, rows: Row[]): void {
  rows.forEach(row => table.putRow(row.id, row));
}
