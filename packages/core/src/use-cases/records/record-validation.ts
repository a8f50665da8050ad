import { DomainError } from '../../errors';
import type { RecordSnapshot } from '../../model/edit-log';
import { isEmployedOnDate, type Employee } from '../../model/employee';
import { addDays, getLocalDate, MINUTE_MS } from '../../timesheet/local-time';
import { requireInterruptionType } from '../catalogs/interruption-types';
import { requireJob } from '../catalogs/jobs';
import type { CompanyContext } from '../context';

/** Lets an editor whose clock is slightly ahead enter the current minute. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

function validateTime(context: CompanyContext, employee: Employee, record: RecordSnapshot): void {
  const atMs = Date.parse(record.at);
  if (atMs > context.clock.getNowMs() + CLOCK_TOLERANCE_MS) {
    throw new DomainError('futureTime', `at must not be in the future, received ${record.at}`);
  }
  const date = getLocalDate(atMs, context.company.timezone);
  // The last shift of an employment may end on the following day.
  const shiftDates = record.type === 'arrival' ? [date] : [date, addDays(date, -1)];
  if (!shiftDates.some(shiftDate => isEmployedOnDate(employee, shiftDate))) {
    throw new DomainError(
      'outsideEmployment',
      `employee "${employee.id}" is not employed on ${date}`,
    );
  }
}

/** Checks the fields of `record` that differ from `previous`, which is null for a new record. */
export async function validateRecord(
  context: CompanyContext,
  employee: Employee,
  record: RecordSnapshot,
  previous: RecordSnapshot | null,
): Promise<void> {
  const { type, interruptionTypeId, jobId } = record;
  if (type === 'interruptionStart' && interruptionTypeId === null) {
    throw new DomainError('invalidInput', 'interruptionTypeId is required for interruptionStart');
  }
  if (interruptionTypeId !== null && interruptionTypeId !== previous?.interruptionTypeId) {
    await requireInterruptionType(context, interruptionTypeId);
  }
  if (jobId !== null && jobId !== previous?.jobId) {
    await requireJob(context, jobId);
  }
  if (record.at !== previous?.at) {
    validateTime(context, employee, record);
  }
}
