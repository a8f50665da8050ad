import { requireFound } from '../errors';
import type { Absence } from '../model/absence';
import type { ApprovalRequest } from '../model/approval-request';
import type { DefaultInterruptionCode } from '../model/default-interruption-types';
import { recordSnapshotSchema, type EditLog } from '../model/edit-log';
import { toInstant } from '../model/primitives';
import type { AttendanceRecord } from '../model/record';
import { addDays, HOUR_MS } from '../timesheet/local-time';
import { getNowInstant, getToday, type CompanyContext } from '../use-cases/context';
import { SAMPLE_NAMES } from './sample-people';
import { buildSampleRecords, type SampleHistory } from './sample-records';
import { getEmployeeId } from './sample-staff';

/** Days are counted from today. */
const SAMPLE_ABSENCES: { name: string; code: DefaultInterruptionCode; days: [number, number] }[] = [
  { name: SAMPLE_NAMES.onHoliday, code: 'HOLIDAY', days: [-2, 9] },
  { name: SAMPLE_NAMES.onSickLeave, code: 'SICK', days: [-24, -16] },
  { name: SAMPLE_NAMES.employee, code: 'HOLIDAY', days: [-33, -29] },
  { name: SAMPLE_NAMES.supervisor, code: 'HOLIDAY', days: [-50, -44] },
  { name: SAMPLE_NAMES.admin, code: 'TOIL', days: [-3, -3] },
];

function buildAbsences(context: CompanyContext, history: SampleHistory): Absence[] {
  const today = getToday(context);
  return SAMPLE_ABSENCES.map(({ name, code, days: [firstDay, lastDay] }) => ({
    id: context.createId(),
    employeeId: getEmployeeId(history.staff, name),
    interruptionTypeId: history.getTypeId(code),
    startDate: addDays(today, firstDay),
    endDate: addDays(today, lastDay),
    isHalfDay: false,
    deleted: false,
    version: 1,
    updatedAt: getNowInstant(context),
  }));
}

function buildRequests(
  context: CompanyContext,
  history: SampleHistory,
  omittedDeparture: AttendanceRecord,
): ApprovalRequest[] {
  const today = getToday(context);
  const openRequest = {
    state: 'open',
    createdAt: toInstant(context.clock.getNowMs() - 2 * HOUR_MS),
    decidedAt: null,
    decidedByUserId: null,
    decisionNote: null,
  } as const;
  return [
    {
      ...openRequest,
      id: context.createId(),
      kind: 'correction',
      employeeId: omittedDeparture.employeeId,
      recordId: null,
      type: 'departure',
      interruptionTypeId: null,
      at: omittedDeparture.at,
      deleted: false,
      reason: 'Zapomněl jsem přiložit čip',
    },
    {
      ...openRequest,
      id: context.createId(),
      kind: 'absence',
      employeeId: getEmployeeId(history.staff, SAMPLE_NAMES.requester),
      interruptionTypeId: history.getTypeId('HOLIDAY'),
      startDate: addDays(today, 7),
      endDate: addDays(today, 13),
      isHalfDay: false,
      reason: 'Rodinná dovolená',
    },
  ];
}

function buildEditLog(context: CompanyContext, record: AttendanceRecord, userId: string): EditLog {
  const after = recordSnapshotSchema.parse(record);
  const atMs = Date.parse(record.at);
  return {
    id: context.createId(),
    recordId: record.id,
    absenceId: null,
    userId,
    before: { ...after, at: toInstant(atMs + HOUR_MS / 2) },
    after,
    reason: 'Čip zůstal v autě',
    at: toInstant(atMs + HOUR_MS),
  };
}

/** Adds punches and absences, with missing departures, suspicious punches, an edit and requests. */
export async function addSampleAttendance(
  context: CompanyContext,
  history: SampleHistory,
  supervisorUserId: string,
): Promise<void> {
  const absences = buildAbsences(context, history);
  const records = buildSampleRecords(context, history, absences);
  const today = getToday(context);

  function getPastDeparture(name: string, workdaysAgo: number): AttendanceRecord {
    const employeeId = getEmployeeId(history.staff, name);
    const departures = records.filter(
      record =>
        record.employeeId === employeeId && record.type === 'departure' && record.at < today,
    );
    return requireFound(departures.at(-workdaysAgo), 'sample departure', name);
  }

  const unreportedDeparture = getPastDeparture(SAMPLE_NAMES.employee, 1);
  const reportedDeparture = getPastDeparture(SAMPLE_NAMES.missingDeparture, 2);
  const editedDeparture = getPastDeparture(SAMPLE_NAMES.employee, 2);
  const mockedDeparture = getPastDeparture(SAMPLE_NAMES.fieldWorker, 1);
  const lateDeparture = getPastDeparture(SAMPLE_NAMES.fieldWorker, 3);

  const { repositories } = context;
  await repositories.absences.save(absences);
  await repositories.records.insert(
    records.filter(record => record !== unreportedDeparture && record !== reportedDeparture),
  );
  await repositories.records.update({ ...editedDeparture, isConfirmed: true, version: 2 });
  await repositories.records.update({ ...mockedDeparture, flags: ['mockedPosition'] });
  await repositories.records.update({ ...lateDeparture, receivedAt: mockedDeparture.at });
  await repositories.editLogs.insert([buildEditLog(context, editedDeparture, supervisorUserId)]);
  await repositories.approvalRequests.save(buildRequests(context, history, reportedDeparture));
}
