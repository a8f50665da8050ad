import { DomainError } from '../../errors';
import type { Device } from '../../model/device';
import { getTermOnDate, type Employee } from '../../model/employee';
import type { AttendanceRecord } from '../../model/record';
import type { Caller } from '../../model/session';
import type { User } from '../../model/user';
import { DAY_MS, getLocalDate } from '../../timesheet/local-time';
import { isCentreOfDevice } from '../access';
import type { UseCaseContext } from '../context';

/**
 * How long a terminal may still punch for an employee who left its centres. A transfer is
 * backdated to the first of the month by default, and an offline terminal learns of it late.
 */
const TRANSFER_GRACE_PERIOD_MS = 62 * DAY_MS;

type CallerContext = Pick<UseCaseContext, 'caller' | 'company'>;
type Punch = Pick<AttendanceRecord, 'source' | 'at'>;

export function canUsePhone(user: User, device: Device): boolean {
  return device.mode === 'mobile' && (device.userId === null || device.userId === user.id);
}

/**
 * Returns the device to which a punch that names `namedDevice` is attributed. A terminal that was
 * set up again delivers the punches of its revoked registration under that registration.
 */
export function resolvePunchDevice(
  caller: Caller,
  namedDevice: Device | undefined,
): Device | undefined {
  if (caller.kind === 'terminal') {
    return namedDevice?.mode === 'terminal' && namedDevice.revoked ? namedDevice : caller.device;
  }
  const { user } = caller;
  return namedDevice && (user.role === 'admin' || canUsePhone(user, namedDevice))
    ? namedDevice
    : undefined;
}

function canPunch(
  { caller, company }: CallerContext,
  employee: Employee,
  punch: Punch,
  device: Device | undefined,
): boolean {
  if (caller.kind === 'user') {
    const { role, employeeId } = caller.user;
    return role === 'admin' || (punch.source === 'mobile' && employeeId === employee.id);
  }
  const graceDate = getLocalDate(Date.parse(punch.at) - TRANSFER_GRACE_PERIOD_MS, company.timezone);
  const oldestTerm = getTermOnDate(employee.terms, graceDate);
  return (
    punch.source === 'chip' &&
    employee.terms.some(
      ({ validFrom, centreId }) =>
        validFrom >= oldestTerm.validFrom && isCentreOfDevice(device ?? caller.device, centreId),
    )
  );
}

/** `device` is the result of `resolvePunchDevice`. */
export function requirePunchRights(
  context: CallerContext,
  employee: Employee,
  punch: Punch,
  device: Device | undefined,
): void {
  if (!canPunch(context, employee, punch, device)) {
    throw new DomainError(
      'forbidden',
      `caller may not write a record with source "${punch.source}" for employee "${employee.id}"`,
    );
  }
}
