import { groupBy, keyBy } from 'es-toolkit';
import { requireFound } from '../errors';
import { isEmployedOnDate } from '../model/employee';
import { toInstant } from '../model/primitives';
import type { AttendanceRecord, RecordType } from '../model/record';
import { addDays, DAY_MS, getLocalDate, getMonthOfDate } from '../timesheet/local-time';
import {
  getNowInstant,
  getToday,
  runInTransaction,
  type CompanyContext,
} from '../use-cases/context';
import { getSampleStartDate, listWorkdays } from './sample-calendar';
import { buildSampleRecords, type SampleHistory } from './sample-records';
import { loadSampleStaff } from './sample-staff';

const NEXT_TYPES: Record<RecordType, RecordType[]> = {
  arrival: ['interruptionStart', 'departure'],
  interruptionStart: ['interruptionEnd', 'departure'],
  interruptionEnd: ['interruptionStart', 'departure'],
  departure: ['arrival'],
};

/** Drops the `candidates` that do not continue from `lastRecord`, which a visitor may have made. */
function selectContinuingRecords(
  lastRecord: AttendanceRecord | undefined,
  candidates: AttendanceRecord[],
  timezone: string,
): AttendanceRecord[] {
  const getDate = ({ at }: AttendanceRecord): string => getLocalDate(Date.parse(at), timezone);
  const records: AttendanceRecord[] = [];
  for (const candidate of candidates) {
    const previous = records.at(-1) ?? lastRecord;
    const isFirstArrival =
      candidate.type === 'arrival' && (!previous || getDate(previous) < getDate(candidate));
    const isNextAction =
      previous && previous.at < candidate.at && NEXT_TYPES[previous.type].includes(candidate.type);
    if (isFirstArrival || isNextAction) {
      records.push(candidate);
    }
  }
  return records;
}

async function loadHistory(context: CompanyContext, startDate: string): Promise<SampleHistory> {
  const { calendar, devices, interruptionTypes } = context.repositories;
  const typesByCode = keyBy(await interruptionTypes.list(), type => type.code);
  const [terminal] = await devices.list();
  return {
    staff: await loadSampleStaff(context),
    workdays: listWorkdays(startDate, getToday(context), await calendar.list()),
    terminalId: requireFound(terminal, 'device', 'sample terminal').id,
    // A visitor can change a type's code, but not that of BREAK.
    getTypeId: code =>
      requireFound(typesByCode[code] ?? typesByCode.BREAK, 'interruption type', code).id,
  };
}

async function insertRecordsSince(
  context: CompanyContext,
  sinceMs: number,
  history: SampleHistory,
): Promise<void> {
  const { absences, closedMonths, records } = context.repositories;
  const { timezone } = context.company;
  const activeAbsences = (await absences.list({})).filter(({ deleted }) => !deleted);
  const candidatesByEmployeeId = groupBy(
    buildSampleRecords(context, history, activeAbsences).filter(
      ({ at }) => at > toInstant(sinceMs),
    ),
    record => record.employeeId,
  );
  const recentRecords = await records.list({
    range: { fromMs: sinceMs - DAY_MS, toMs: context.clock.getNowMs() + DAY_MS },
  });
  const lastRecordByEmployeeId = keyBy(
    recentRecords.filter(({ deleted }) => !deleted),
    record => record.employeeId,
  );
  const summaries = await closedMonths.listSummaries({});
  const closedKeys = new Set(summaries.map(({ employeeId, month }) => `${employeeId}/${month}`));

  const newRecords = history.staff.members.flatMap(({ employee }) => {
    const candidates = (candidatesByEmployeeId[employee.id] ?? []).filter(({ at }) => {
      const date = getLocalDate(Date.parse(at), timezone);
      const isClosed = closedKeys.has(`${employee.id}/${getMonthOfDate(date)}`);
      return isEmployedOnDate(employee, date) && !isClosed;
    });
    return selectContinuingRecords(lastRecordByEmployeeId[employee.id], candidates, timezone);
  });
  // Devices poll for changes by `updatedAt`.
  const updatedAt = getNowInstant(context);
  await records.insert(newRecords.map(record => ({ ...record, updatedAt })));
}

/**
 * Adds the sample people's punches from `sinceMs` to now, and keeps every stored row. After a gap
 * longer than the sample's history, tracking restarts where a new sample would start.
 */
export function extendSampleAttendance(context: CompanyContext, sinceMs: number): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { clock, company, repositories } = transaction;
    // A night shift of the day before `sinceMs` may still have been running.
    const resumeDate = addDays(getLocalDate(sinceMs, company.timezone), -1);
    const earliestDate = getSampleStartDate(clock.getNowMs(), company.timezone);
    const isGapTooLong = resumeDate < earliestDate;
    if (isGapTooLong) {
      await repositories.company.save({ ...company, trackingStartDate: earliestDate });
    }
    const history = await loadHistory(transaction, isGapTooLong ? earliestDate : resumeDate);
    await insertRecordsSince(transaction, sinceMs, history);
  });
}
