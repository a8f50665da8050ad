import type { AbsenceChanges, AbsenceInput } from '@tapsheet/core/api/absences';
import type { ItemList } from '@tapsheet/core/api/common';
import type { DayFixRequest } from '@tapsheet/core/api/day-fixes';
import type { EmployeeMonth, MonthOverviewItem, MonthQuery } from '@tapsheet/core/api/months';
import type {
  EditLogView,
  ManualRecordInput,
  RecordChanges,
} from '@tapsheet/core/api/record-edits';
import type { RecordResults } from '@tapsheet/core/api/records';
import { DomainError, type ErrorCode } from '@tapsheet/core/errors';
import type { Absence } from '@tapsheet/core/model/absence';
import type { AttendanceRecord } from '@tapsheet/core/model/record';
import type { HttpClient } from './http-client';

export interface AttendanceApi {
  listMonthOverview(query: MonthQuery): Promise<ItemList<MonthOverviewItem>>;
  getEmployeeMonth(employeeId: string, month: string): Promise<EmployeeMonth>;
  /** A retry with the same `id` never adds a second record. */
  addManualRecord(input: ManualRecordInput & { id: string }): Promise<{ id: string }>;
  editRecord(id: string, changes: RecordChanges): Promise<AttendanceRecord>;
  listRecordEdits(id: string): Promise<ItemList<EditLogView>>;
  createAbsence(input: AbsenceInput): Promise<Absence>;
  editAbsence(id: string, changes: AbsenceChanges): Promise<Absence>;
  listAbsenceEdits(id: string): Promise<ItemList<EditLogView>>;
  applyDayFix(employeeId: string, request: DayFixRequest): Promise<EmployeeMonth>;
}

async function postManualRecord(
  http: HttpClient,
  input: ManualRecordInput & { id: string },
): Promise<{ id: string }> {
  const records = [{ ...input, source: 'manual' }];
  const [result] = (await http.post<RecordResults>('/records', { records })).results;
  // A batch answers 200 and reports a refusal in the record's result.
  if (result?.error) {
    const { code, message, details } = result.error;
    throw new DomainError(code as ErrorCode, message, details);
  }
  // After a lost response, the user may have changed the form before retrying.
  return result?.status === 'duplicate' ? http.patch(`/records/${input.id}`, input) : input;
}

export function createAttendanceHttpApi(http: HttpClient): AttendanceApi {
  return {
    listMonthOverview: query => http.get('/months', query),
    getEmployeeMonth: (employeeId, month) => http.get(`/employees/${employeeId}/months/${month}`),
    addManualRecord: input => postManualRecord(http, input),
    editRecord: (id, changes) => http.patch(`/records/${id}`, changes),
    listRecordEdits: id => http.get(`/records/${id}/edits`),
    createAbsence: input => http.post('/absences', input),
    editAbsence: (id, changes) => http.patch(`/absences/${id}`, changes),
    listAbsenceEdits: id => http.get(`/absences/${id}/edits`),
    applyDayFix: (employeeId, request) => http.post(`/employees/${employeeId}/day-fixes`, request),
  };
}
