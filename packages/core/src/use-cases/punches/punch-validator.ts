import { compact, uniq } from 'es-toolkit';
import { DomainError, requireFound } from '../../errors';
import type { Employee } from '../../model/employee';
import type { AttendanceRecord } from '../../model/record';
import { MINUTE_MS } from '../../timesheet/local-time';
import type { UseCaseContext } from '../context';
import { requirePunchRights, resolvePunchDevice } from './punch-access';
import { loadPunchHistory } from './punch-history';

/** How far ahead of the server's clock a punch may be. */
export const FUTURE_TOLERANCE_MS = 10 * MINUTE_MS;

export interface PunchValidator {
  /** Replaces a `deviceId` that the caller may not claim. */
  attributePunch(punch: AttendanceRecord): AttendanceRecord;
  /**
   * Throws a DomainError for a refused punch. Call it in time order: each accepted punch counts
   * as stored for the following ones.
   */
  validatePunch(punch: AttendanceRecord): 'stored' | 'duplicate';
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

/** Loads what `punches` refer to, with a fixed number of queries. */
export async function loadPunchValidator(
  transaction: UseCaseContext,
  lockedEmployees: Employee[],
  punches: AttendanceRecord[],
): Promise<PunchValidator> {
  const { caller, clock, repositories } = transaction;
  const employeesById = new Map(lockedEmployees.map(employee => [employee.id, employee]));
  const ownDeviceId = caller.kind === 'terminal' ? caller.device.id : null;
  const deviceIds = punches.map(punch => punch.deviceId).filter(id => id !== ownDeviceId);
  const jobIds = punches.map(punch => punch.jobId);
  const typeIds = punches.map(punch => punch.interruptionTypeId);
  const devicesById = await loadByIds(repositories.devices, deviceIds);
  const jobsById = await loadByIds(repositories.jobs, jobIds);
  const typesById = await loadByIds(repositories.interruptionTypes, typeIds);
  const history = await loadPunchHistory(transaction, punches);

  function validatePunch(punch: AttendanceRecord): 'stored' | 'duplicate' {
    const { employeeId, jobId, interruptionTypeId } = punch;
    const employee = requireFound(employeesById.get(employeeId), 'employee', employeeId);
    const device = resolvePunchDevice(caller, devicesById.get(punch.deviceId));
    requirePunchRights(transaction, employee, punch, device);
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
    attributePunch: punch => ({
      ...punch,
      deviceId: resolvePunchDevice(caller, devicesById.get(punch.deviceId))?.id ?? null,
    }),
    validatePunch,
  };
}
