import type { Absence } from '../model/absence';
import type { Job } from '../model/catalog';
import type { DefaultInterruptionCode } from '../model/default-interruption-types';
import { toInstant } from '../model/primitives';
import type { AttendanceRecord, RecordType } from '../model/record';
import { includesDate } from '../timesheet/date-range';
import { HOUR_MINUTES, MINUTE_MS, toEpochMs } from '../timesheet/local-time';
import { getNowInstant, type CompanyContext } from '../use-cases/context';
import type { SampleStaff, StaffMember } from './sample-staff';

const BREAK_MINUTES = 30;
const FULL_DAY_HOURS = 8;
const FACTORY_POSITION = { lat: 48.9745, lon: 14.4743 };

export interface SampleHistory {
  staff: SampleStaff;
  /** The days to generate, ending with today. */
  workdays: string[];
  terminalId: string;
  getTypeId(code: DefaultInterruptionCode): string;
}

interface Punch {
  type: RecordType;
  minuteOfDay: number;
  code?: DefaultInterruptionCode;
}

/** Maps `seed` to an integer below `limit`, so that the sample is the same on every run. */
function getPseudoRandom(seed: number, limit: number): number {
  return Math.floor(Math.abs(Math.sin(seed)) * 1_000_000) % limit;
}

function buildInterruption(
  code: DefaultInterruptionCode,
  startMinute: number,
  durationMinutes: number,
): Punch[] {
  return [
    { type: 'interruptionStart', minuteOfDay: startMinute, code },
    { type: 'interruptionEnd', minuteOfDay: startMinute + durationMinutes, code },
  ];
}

function buildDayPunches({ person, employee }: StaffMember, seed: number): Punch[] {
  const { dailyFundHours, hasOvernightShifts } = employee.terms[0];
  const hasBreak = dailyFundHours === FULL_DAY_HOURS;
  const hasDoctorVisit = !hasOvernightShifts && getPseudoRandom(seed + 1, 45) === 0;
  const hasTrip = person.isMobile && getPseudoRandom(seed + 2, 3) === 0;
  const arrival = person.startHour * HOUR_MINUTES - getPseudoRandom(seed + 3, 12);
  const extraMinutes = (hasBreak ? BREAK_MINUTES : 0) + getPseudoRandom(seed + 4, 40) - 16;
  const breakStart = arrival + 240 + getPseudoRandom(seed + 5, 20);
  return [
    { type: 'arrival', minuteOfDay: arrival },
    ...(hasDoctorVisit ? buildInterruption('DOCTOR', arrival + 120, 75) : []),
    ...(hasBreak ? buildInterruption('BREAK', breakStart, BREAK_MINUTES) : []),
    ...(hasTrip ? buildInterruption('TRIP', arrival + 310, 150) : []),
    { type: 'departure', minuteOfDay: arrival + dailyFundHours * HOUR_MINUTES + extraMinutes },
  ];
}

function buildPosition(seed: number): Pick<AttendanceRecord, 'lat' | 'lon' | 'accuracyM'> {
  return {
    lat: FACTORY_POSITION.lat + getPseudoRandom(seed + 6, 300) / 10_000,
    lon: FACTORY_POSITION.lon + getPseudoRandom(seed + 7, 300) / 10_000,
    accuracyM: 8 + getPseudoRandom(seed + 8, 20),
  };
}

function pickJobId(jobs: Job[], { employee }: StaffMember, seed: number): string | null {
  const job = jobs[getPseudoRandom(seed + 9, jobs.length)];
  return job?.centreId === employee.terms[0].centreId ? job.id : null;
}

function buildDayRecords(
  context: CompanyContext,
  history: SampleHistory,
  member: StaffMember,
  dayStartMs: number,
): AttendanceRecord[] {
  const { isMobile } = member.person;
  const seed = dayStartMs / MINUTE_MS + Number(member.employee.personalNo) * 10;
  const jobId = pickJobId(history.staff.jobs, member, seed);
  const position = isMobile ? buildPosition(seed) : { lat: null, lon: null, accuracyM: null };
  return buildDayPunches(member, seed).map(({ type, minuteOfDay, code }) => {
    const at = toInstant(dayStartMs + minuteOfDay * MINUTE_MS);
    return {
      id: context.createId(),
      employeeId: member.employee.id,
      type,
      interruptionTypeId: code ? history.getTypeId(code) : null,
      jobId: type === 'arrival' ? jobId : null,
      at,
      photoRef: null,
      deviceId: isMobile ? null : history.terminalId,
      source: isMobile ? 'mobile' : 'chip',
      syncState: 'synced',
      deleted: false,
      flags: [],
      isConfirmed: false,
      version: 1,
      receivedAt: at,
      updatedAt: at,
      ...position,
    };
  });
}

/** Everyone's punches on each workday without an absence, up to the current time. */
export function buildSampleRecords(
  context: CompanyContext,
  history: SampleHistory,
  absences: Absence[],
): AttendanceRecord[] {
  const now = getNowInstant(context);
  return history.workdays.flatMap(date => {
    const dayStartMs = toEpochMs(date, '00:00', context.company.timezone);
    const absentIds = absences
      .filter(absence => includesDate(absence, date))
      .map(absence => absence.employeeId);
    return history.staff.members
      .filter(({ employee }) => !absentIds.includes(employee.id))
      .flatMap(member => buildDayRecords(context, history, member, dayStartMs))
      .filter(record => record.at <= now);
  });
}
