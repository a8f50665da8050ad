import { isKeptRejectionCode } from '@tapsheet/core/api/records';
import {
  MAX_REPORTED_REJECTION_COUNT,
  type DeviceReport,
  type SyncData,
} from '@tapsheet/core/api/sync';
import type { User } from '@tapsheet/core/model/user';
import { partition, shuffle } from 'es-toolkit';
import { isDemoSession, openSettingsStore } from '../session/session';
import { getPhoneDeviceId, removePhoneDeviceId } from './phone-identity';
import type { PunchQueue } from './punch-queue';
import { buildPendingEntry, type QueuedPunch } from './queue-entry';
import type { SyncContext } from './sync-context';

function buildQueueReport(queue: PunchQueue): Pick<DeviceReport, 'pendingCount' | 'rejectedIds'> {
  const [keptEntries, refusedEntries] = partition(
    queue.listEntries('failed').filter(entry => !entry.isUploaded),
    entry => isKeptRejectionCode(entry.failureCode),
  );
  // Shuffled, so that successive polls cover more ids than one request may carry.
  const reportedEntries = shuffle(keptEntries).slice(0, MAX_REPORTED_REJECTION_COUNT);
  return {
    // Includes the failed punches of which the server has no copy, so a month close warns of them.
    pendingCount:
      queue.countEntries('pending') + refusedEntries.length + queue.listUnreadableIds().length,
    rejectedIds: reportedEntries.map(entry => entry.punch.id).join() || undefined,
  };
}

async function requestSyncData(context: SyncContext, fields: DeviceReport): Promise<SyncData> {
  const { api, cache, clock, queue, sentLog, session } = context;
  const { config, systemClock } = context.services;
  const report = {
    ...fields,
    ...buildQueueReport(queue),
    lastStoredId: sentLog.getLastStoredId(),
    appVersion: config.appVersion,
  };
  const cursor = cache.getCursor();
  const startMs = systemClock.getElapsedRealtimeMs();
  const data = await (cursor ? api.getChanges({ ...report, cursor }) : api.getBootstrap(report));
  // The demo's time is the device's own, which must not become trusted.
  if (!isDemoSession(session)) {
    const roundTripMs = systemClock.getElapsedRealtimeMs() - startMs;
    clock.anchorToServerTime(Date.parse(data.serverTime), roundTripMs);
  }
  return data;
}

async function requestPhoneData(context: SyncContext, user: User): Promise<SyncData> {
  const { api, services, session } = context;
  const store = openSettingsStore(services.storage, session);
  const data = await requestSyncData(context, {
    deviceId: getPhoneDeviceId(store, user, services.createId),
  });
  if (data.device?.revoked) {
    removePhoneDeviceId(store, user);
  }
  // Revoking a user's own phone ended their sessions, so this session began with a new sign-in.
  if (data.device === null || (data.device.revoked && data.device.userId === user.id)) {
    const id = getPhoneDeviceId(store, user, services.createId);
    return { ...data, device: await api.registerPhone({ id, name: services.config.deviceModel }) };
  }
  return data;
}

async function applyDownload(
  context: SyncContext,
  data: SyncData,
  signal: AbortSignal,
): Promise<void> {
  const { cache, queue } = context;
  const previousEntry = cache.getCompanyEntry();
  for (const id of data.decidedIds) {
    queue.updateEntry(id, () => ({ isUploaded: true, failureCode: null }));
  }
  const hasChanged = await cache.applySyncData(data, signal);
  if (hasChanged || data.decidedIds.length > 0) {
    context.notifyListeners();
  }
  if (cache.getCompanyEntry() !== previousEntry) {
    context.onSettingsChanged(data);
  }
}

function requeueSentPunches(context: SyncContext, syncedPunches: QueuedPunch[]): void {
  const { queue, sentLog } = context;
  const punches = [...sentLog.listPunches(), ...syncedPunches];
  queue.addEntries(punches.map(buildPendingEntry));
  sentLog.removeAllPunches();
  context.notifyListeners();
}

/**
 * Reports the device's status, and brings the clock and the cache up to date. Resolves with whether
 * the server has lost records, which are then in the queue again.
 */
export async function downloadChanges(context: SyncContext, signal: AbortSignal): Promise<boolean> {
  const { queue, sentLog, services } = context;
  const { caller } = context.session;
  // A synced punch leaves the queue only once a later download has put it in the cache, so the
  // employee's state never lacks it.
  const syncedPunches = queue.listEntries('synced').map(entry => entry.punch);
  const data =
    caller.kind === 'terminal'
      ? await requestSyncData(context, { lockLevel: await services.kiosk.getLockLevel() })
      : await requestPhoneData(context, caller.user);
  // The cache may belong to the next caller by now.
  if (signal.aborted) {
    return false;
  }
  if (data.device?.revoked) {
    context.onDeviceRevoked();
    return false;
  }
  if (data.hasLostRecords) {
    requeueSentPunches(context, syncedPunches);
    await applyDownload(context, data, signal);
    return true;
  }
  try {
    await applyDownload(context, data, signal);
  } finally {
    // Also after a failed write, because it frees storage for the next attempt.
    sentLog.addPunches(syncedPunches, data);
    queue.removeEntries(syncedPunches.map(punch => punch.id));
    if (data.isSnapshot) {
      sentLog.removeExpiredPunches(data.serverTime);
    }
  }
  return false;
}
