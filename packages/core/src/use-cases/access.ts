import { DomainError } from '../errors';
import type { Device } from '../model/device';
import type { Caller } from '../model/session';
import type { Role, User } from '../model/user';

export function requireUser(caller: Caller): User {
  if (caller.kind !== 'user') {
    throw new DomainError('forbidden', 'caller must be a user, received a terminal');
  }
  return caller.user;
}

function requireRole(caller: Caller, roles: Role[]): User {
  const user = requireUser(caller);
  if (!roles.includes(user.role)) {
    throw new DomainError('forbidden', `role must be ${roles.join(' or ')}, received ${user.role}`);
  }
  return user;
}

export function requireAdmin(caller: Caller): User {
  return requireRole(caller, ['admin']);
}

/** A manager is an administrator or a supervisor. */
export function requireManager(caller: Caller): User {
  return requireRole(caller, ['admin', 'supervisor']);
}

export function requireOwnEmployeeId(caller: Caller): string {
  const { id, employeeId } = requireUser(caller);
  if (employeeId === null) {
    throw new DomainError('forbidden', `user "${id}" has no employeeId`);
  }
  return employeeId;
}

/** Whether the user may read the records, check photos and positions of the centre. */
export function canManageCentre(user: User, centreId: string): boolean {
  return user.role === 'admin' || (user.role === 'supervisor' && user.centreIds.includes(centreId));
}

export function canEditCentre(user: User, centreId: string): boolean {
  return user.role === 'admin' || (user.canEdit && canManageCentre(user, centreId));
}

export function canReadAttendance(user: User, employeeId: string, centreId: string): boolean {
  return user.employeeId === employeeId || canManageCentre(user, centreId);
}

export function canReadWage(user: User, employeeId: string): boolean {
  return user.role === 'admin' || user.employeeId === employeeId;
}

export function isCentreOfDevice(
  { centreIds }: Pick<Device, 'centreIds'>,
  centreId: string,
): boolean {
  return centreIds.length === 0 || centreIds.includes(centreId);
}
