import type { DeviceReport, PhoneRegistration } from '../../api/sync';
import { DomainError } from '../../errors';
import type { Device } from '../../model/device';
import { MINUTE_MS } from '../../timesheet/local-time';
import { requireOwnEmployeeId, requireUser } from '../access';
import { getNowInstant, type UseCaseContext } from '../context';
import { buildDevice } from '../devices/devices';
import { canUsePhone } from '../punches/punch-access';

/** An unchanged status is written this often, not at each poll. */
const LAST_SEEN_RESOLUTION_MS = MINUTE_MS;

async function findCallerDevice(
  { caller, repositories }: UseCaseContext,
  deviceId: string | undefined,
): Promise<Device | undefined> {
  if (caller.kind === 'terminal') {
    return caller.device;
  }
  const [device] = deviceId ? await repositories.devices.list({ ids: [deviceId] }) : [];
  // Only a terminal verifies the PIN. Anyone who holds the hash can try every PIN offline.
  return device && canUsePhone(caller.user, device) ? { ...device, adminPinHash: null } : undefined;
}

/** Stores `report` and returns the caller's device, or null when the caller has none. */
export async function saveDeviceReport(
  context: UseCaseContext,
  report: DeviceReport,
): Promise<Device | null> {
  const device = await findCallerDevice(context, report.deviceId);
  if (!device) {
    return null;
  }
  const status = {
    lastSeen: getNowInstant(context),
    pendingCount: report.pendingCount ?? device.pendingCount,
    lockLevel: report.lockLevel ?? device.lockLevel,
    appVersion: report.appVersion ?? device.appVersion,
  };
  const isCurrent =
    device.lastSeen !== null &&
    context.clock.getNowMs() - Date.parse(device.lastSeen) < LAST_SEEN_RESOLUTION_MS &&
    status.pendingCount === device.pendingCount &&
    status.lockLevel === device.lockLevel &&
    status.appVersion === device.appVersion;
  if (!isCurrent) {
    await context.repositories.devices.updateStatus(device.id, status);
  }
  return { ...device, ...status };
}

/** Registers the caller's phone with the company's default switches. */
export async function registerPhone(
  context: UseCaseContext,
  { id, name }: PhoneRegistration,
): Promise<Device> {
  const { caller, company, repositories } = context;
  const user = requireUser(caller);
  requireOwnEmployeeId(caller);
  const [storedDevice] = await repositories.devices.list({ ids: [id] });
  if (storedDevice) {
    if (storedDevice.userId !== user.id) {
      throw new DomainError('forbidden', `device "${id}" does not belong to user "${user.id}"`);
    }
    return storedDevice;
  }
  const device = buildDevice(context, {
    id,
    name,
    mode: 'mobile',
    userId: user.id,
    photoOn: company.defaultPhotoOn,
    gpsOn: company.defaultGpsOn,
    jobRequired: company.defaultJobRequired,
  });
  await repositories.devices.save([device]);
  return device;
}
