import type { Absence } from '@tapsheet/core/model/absence';
import type { ApprovalRequest } from '@tapsheet/core/model/approval-request';
import type { AttentionReview } from '@tapsheet/core/model/attention-review';
import type { BalanceAdjustment } from '@tapsheet/core/model/balance-adjustment';
import type { Centre, InterruptionType, Job } from '@tapsheet/core/model/catalog';
import type { Chip } from '@tapsheet/core/model/chip';
import type { CalendarOverride, Company } from '@tapsheet/core/model/company';
import type { Device } from '@tapsheet/core/model/device';
import type { EditLog } from '@tapsheet/core/model/edit-log';
import type { Employee, EmploymentTerm } from '@tapsheet/core/model/employee';
import type { MonthSummary, TimesheetDay } from '@tapsheet/core/model/month';
import type { MonthEvent } from '@tapsheet/core/model/month-event';
import type { Photo } from '@tapsheet/core/model/photo';
import type { AttendanceRecord, RejectedRecord } from '@tapsheet/core/model/record';
import type { Session } from '@tapsheet/core/model/session';
import type { User } from '@tapsheet/core/model/user';
import type { TypeSnapshot } from '@tapsheet/core/repositories/payroll-repositories';
import type { Generated } from 'kysely';

type ClosedMonthColumn = 'month' | 'employeeId' | 'state' | 'exportError';

export interface ClosedMonthRow extends Pick<MonthSummary, ClosedMonthColumn> {
  figures: Omit<MonthSummary, ClosedMonthColumn>;
  days: TimesheetDay[];
  typeSnapshots: TypeSnapshot[];
  pendingExportId: string | null;
}

interface Sequenced {
  sequenceNumber: Generated<string>;
}

/** The rows of the tables that belong to a company, without their `companyId` column. */
export interface CompanyRowByTable {
  calendar_overrides: CalendarOverride;
  centres: Centre;
  jobs: Job;
  interruption_types: InterruptionType;
  employees: Omit<Employee, 'terms'>;
  employment_terms: EmploymentTerm & { employeeId: string };
  chips: Chip;
  users: Omit<User, 'companyId'> & { passwordHash: string };
  devices: Device;
  sessions: Session;
  photos: Photo;
  records: Omit<AttendanceRecord, 'syncState'>;
  rejected_records: RejectedRecord;
  absences: Absence;
  edit_logs: EditLog & Sequenced;
  closed_months: ClosedMonthRow;
  month_events: MonthEvent & Sequenced;
  /** Lists the columns that both kinds of request share. */
  approval_requests: Pick<ApprovalRequest, keyof ApprovalRequest>;
  attention_reviews: AttentionReview;
  balance_adjustments: BalanceAdjustment;
}

export type Tables = {
  [Name in keyof CompanyRowByTable]: CompanyRowByTable[Name] & { companyId: string };
} & {
  companies: Company;
  login_windows: { key: string; attemptCount: number; endsAt: string };
};
