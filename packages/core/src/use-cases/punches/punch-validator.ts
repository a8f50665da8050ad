import { compact, uniq } from 'es-toolkit';
import { DomainError, requireFound } from '../../errors';
import type { Employee } from '../../model/employee';
import type { AttendanceRecord } from '../../model/record';
import type { Conflicts } from '../../repositories/attendance-repositories';
import { MINUTE_MS } from '../../timesheet/local-time';
import type { CompanyContext } from '../context';
import type { PunchItem } from './batch-items';
import { requirePunchRights, resolvePunchDevice } from './punch-access';
import { loadPunchHistory } from './punch-history';

/** How far ahead of the server's clock a punch may be. */
export const FUTURE_TOLERANCE_MS = 10 * MINUTE_MS;

interface PunchValidator {
  /** Replaces a `deviceId` that the caller may not claim. */
  attributePunch(item: PunchItem): AttendanceRecord;
  /**
   * Throws a DomainError for a refused punch. Call it in time order: each accepted punch counts
   * as stored for the following ones.
   */
  validatePunch(item: PunchItem): 'stored' | 'duplicate';
}

async function loadByIds<Entity extends { id: string }>(
  repository: { list(filter: { ids: string[] }): Promise<Entity[]> },
  optionalIds: (string | null)[],
): Promise<Map<string | null, Entity>> {
  const ids = uniq(compact(optionalIds));
  const entities = ids.length === 0 ? [] : await repository.list({ ids });
  return new Map(entities.map(entity => [entity.id, entity]));
}

export function requirePastTime({ at }: AttendanceRecord, nowMs: number): void {
  if (Date.parse(at) > nowMs + FUTURE_TOLERANCE_MS) {
    throw new DomainError(
      'futureTime',
      `at must be at most ${FUTURE_TOLERANCE_MS} ms ahead of the server, received ${at}`,
    );
  }
}

function requireTimeBeforeArchiving({ at }: AttendanceRecord, employee: Employee): void {
  if (employee.archivedAt !== null && at >= employee.archivedAt) {
    throw new DomainError(
      'employeeArchived',
      `employee "${employee.id}" was archived at ${employee.archivedAt}, received a punch at ${at}`,
    );
  }
}

function namesOwnTerminal({ caller, record }: PunchItem): boolean {
  return caller.kind === 'terminal' && caller.device.id === record.deviceId;
}

/** Loads what `items` refer to, with a fixed number of queries. */
export async function loadPunchValidator(
  transaction: CompanyContext,
  { lockedEmployees, conflicts }: { lockedEmployees: Employee[]; conflicts: Conflicts },
  items: PunchItem[],
): Promise<PunchValidator> {
  const { clock, company, repositories } = transaction;
  const employeesById = new Map(lockedEmployees.map(employee => [employee.id, employee]));
  const punches = items.map(item => item.record);
  const deviceIds = items.filter(item => !namesOwnTerminal(item)).map(item => item.record.deviceId);
  const jobIds = punches.map(punch => punch.jobId);
  const typeIds = punches.map(punch => punch.interruptionTypeId);
  const devicesById = await loadByIds(repositories.devices, deviceIds);
  const jobsById = await loadByIds(repositories.jobs, jobIds);
  const typesById = await loadByIds(repositories.interruptionTypes, typeIds);
  const history = await loadPunchHistory(transaction, punches, conflicts);

  function validatePunch({ caller, record: punch }: PunchItem): 'stored' | 'duplicate' {
    const { employeeId, jobId, interruptionTypeId } = punch;
    const employee = requireFound(employeesById.get(employeeId), 'employee', employeeId);
    const device = resolvePunchDevice(caller, devicesById.get(punch.deviceId));
    requirePunchRights({ caller, company }, employee, punch, device);
    // Inactive and deleted items pass, because an offline device still offers them.
    if (jobId !== null) {
      requireFound(jobsById.get(jobId), 'job', jobId);
    }
    if (interruptionTypeId !== null) {
      requireFound(typesById.get(interruptionTypeId), 'interruption type', interruptionTypeId);
    }
    if (history.isDuplicate(punch)) {
      return 'duplicate';
    }
    requirePastTime(punch, clock.getNowMs());
    requireTimeBeforeArchiving(punch, employee);
    history.requireOpenMonth(punch, employee);
    history.addPunch(punch);
    return 'stored';
  }

  return {
    attributePunch: ({ caller, record }) => ({
      ...record,
      deviceId: resolvePunchDevice(caller, devicesById.get(record.deviceId))?.id ?? null,
    }),
    validatePunch,
  };
}
