import { compact, omit, uniq } from 'es-toolkit';
import type { ItemList } from '../../api/common';
import type { DeviceChanges, DeviceInput, DeviceRegistration, DeviceView } from '../../api/devices';
import { DomainError, requireFound } from '../../errors';
import type { Device } from '../../model/device';
import type { User } from '../../model/user';
import { sortByName } from '../../text';
import { MINUTE_MS } from '../../timesheet/local-time';
import { requireAdmin } from '../access';
import { requireCentre } from '../catalogs/centres';
import { runWithCompanyLock } from '../company-lock';
import {
  getNowInstant,
  type CompanyContext,
  type HostServices,
  type UseCaseContext,
} from '../context';

const OFFLINE_THRESHOLD_MS = 5 * MINUTE_MS;

export function buildDevice(
  host: Pick<HostServices, 'clock' | 'createId'>,
  fields: DeviceInput & Partial<Device>,
): Device {
  return {
    id: host.createId(),
    centreIds: [],
    photoOn: false,
    gpsOn: false,
    jobRequired: false,
    adminPinHash: null,
    userId: null,
    revoked: false,
    lastSeen: getNowInstant(host),
    pendingCount: 0,
    lockLevel: null,
    appVersion: null,
    ...fields,
  };
}

export function isActiveTerminal({ mode, revoked }: Device): boolean {
  return mode === 'terminal' && !revoked;
}

export function isOfflineTerminal(device: Device, nowMs: number): boolean {
  return (
    isActiveTerminal(device) &&
    (device.lastSeen === null || nowMs - Date.parse(device.lastSeen) > OFFLINE_THRESHOLD_MS)
  );
}

function toDeviceView({ clock }: CompanyContext, device: Device, users: User[]): DeviceView {
  return {
    ...omit(device, ['adminPinHash']),
    userName: users.find(user => user.id === device.userId)?.name ?? null,
    isOffline: isOfflineTerminal(device, clock.getNowMs()),
  };
}

async function saveDevice(context: CompanyContext, device: Device): Promise<Device> {
  if (device.mode === 'terminal' && device.adminPinHash === null) {
    throw new DomainError('invalidInput', 'adminPinHash is required when mode is "terminal"');
  }
  const savedDevice = { ...device, centreIds: uniq(device.centreIds) };
  for (const centreId of savedDevice.centreIds) {
    await requireCentre(context, centreId);
  }
  await context.repositories.devices.save([savedDevice]);
  return savedDevice;
}

async function requireDevice({ repositories }: CompanyContext, id: string): Promise<Device> {
  const [device] = await repositories.devices.list({ ids: [id] });
  return requireFound(device, 'device', id);
}

/** Includes revoked devices, which may still hold punches. */
export async function listDevices(context: UseCaseContext): Promise<ItemList<DeviceView>> {
  requireAdmin(context.caller);
  const devices = await context.repositories.devices.list();
  const users = await context.repositories.users.list();
  return { items: sortByName(devices).map(device => toDeviceView(context, device, users)) };
}

/** A phone has no session of its own, so revoking one ends every session of its user. */
async function saveRevocation({ repositories }: CompanyContext, device: Device): Promise<Device> {
  const { devices, sessions } = repositories;
  const revokedDevice = { ...device, revoked: true };
  await devices.save([revokedDevice]);
  if (!device.revoked) {
    await (device.userId
      ? sessions.removeByUser(device.userId)
      : sessions.removeByDevice(device.id));
  }
  return revokedDevice;
}

export async function createDevice(
  context: UseCaseContext,
  { replacedDeviceId, ...input }: DeviceInput,
): Promise<DeviceRegistration> {
  requireAdmin(context.caller);
  return runWithCompanyLock(context, async transaction => {
    const [replacedDevice] = await transaction.repositories.devices.list({
      ids: compact([replacedDeviceId]),
    });
    if (replacedDevice?.mode === 'terminal') {
      // The new registration reports and uploads the waiting punches.
      await saveRevocation(transaction, { ...replacedDevice, pendingCount: 0 });
    }
    return { device: await saveDevice(transaction, buildDevice(context, input)) };
  });
}

export async function updateDevice(
  context: UseCaseContext,
  id: string,
  changes: DeviceChanges,
): Promise<DeviceView> {
  requireAdmin(context.caller);
  // The lock keeps this write from undoing a concurrent revocation.
  const device = await runWithCompanyLock(context, async transaction =>
    saveDevice(transaction, { ...(await requireDevice(transaction, id)), ...changes }),
  );
  return toDeviceView(context, device, await context.repositories.users.list());
}

export async function revokeDevice(context: UseCaseContext, id: string): Promise<DeviceView> {
  requireAdmin(context.caller);
  const device = await runWithCompanyLock(context, async transaction =>
    saveRevocation(transaction, await requireDevice(transaction, id)),
  );
  return toDeviceView(context, device, await context.repositories.users.list());
}

/** A terminal that signs out cannot sign in again, so its registration ends with its session. */
export async function revokeCallerTerminal(context: UseCaseContext): Promise<void> {
  const { caller } = context;
  if (caller.kind === 'terminal') {
    await runWithCompanyLock(context, async transaction =>
      saveRevocation(transaction, await requireDevice(transaction, caller.device.id)),
    );
  }
}
