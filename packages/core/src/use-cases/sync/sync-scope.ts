import { omit } from 'es-toolkit';
import type { SyncEmployee } from '../../api/sync';
import { getTermOnDate, mapTerms, type Employee } from '../../model/employee';
import { canReadAttendance, isCentreOfDevice } from '../access';
import { getToday, type UseCaseContext } from '../context';

/** Whose data a caller downloads. */
export interface SyncScope {
  /** Narrows the queries; undefined when any employee may be included. */
  employeeIds: string[] | undefined;
  includesChips: boolean;
  includesEmployee(employee: SyncEmployee): boolean;
}

/**
 * A phone, which sends `deviceId`, needs only its user's own employee, whatever the user's role.
 */
export function getSyncScope({ caller }: UseCaseContext, deviceId: string | undefined): SyncScope {
  if (caller.kind === 'terminal') {
    return {
      employeeIds: undefined,
      includesChips: true,
      includesEmployee: ({ centreId }) => isCentreOfDevice(caller.device, centreId),
    };
  }
  const { user } = caller;
  const isOwnOnly = deviceId !== undefined || user.role === 'employee';
  const ownIds = user.employeeId === null ? [] : [user.employeeId];
  return {
    employeeIds: isOwnOnly ? ownIds : undefined,
    includesChips: !isOwnOnly && user.role === 'admin',
    includesEmployee: ({ id, centreId }) => canReadAttendance(user, id, centreId),
  };
}

function toSyncEmployee({ archivedAt, terms, ...fields }: Employee, today: string): SyncEmployee {
  return {
    ...fields,
    centreId: getTermOnDate(terms, today).centreId,
    archived: archivedAt !== null,
    terms: mapTerms(terms, term => omit(term, ['hourlyRate'])),
  };
}

export async function listSyncEmployees(
  context: UseCaseContext,
  filter: { ids: string[] | undefined; updatedAfter?: string },
): Promise<SyncEmployee[]> {
  const today = getToday(context);
  const employees = await context.repositories.employees.list(filter);
  return employees.map(employee => toSyncEmployee(employee, today));
}
