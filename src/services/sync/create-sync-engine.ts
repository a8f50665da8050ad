import { normalizeChipUid } from '@tapsheet/core/model/chip';
import { isEqual, noop } from 'es-toolkit';
import type { Runtime } from '../runtime';
import { getCallerId, isDemoSession, type AppSession } from '../session/session';
import { createEmitter, type Unsubscribe } from '../subscription';
import { getAttendance, getPunchSettings, listJobChoices, listRecords } from './local-attendance';
import { openOfflineCache } from './offline-cache';
import { openPunchQueue } from './punch-queue';
import { toQueuedRecord } from './queue-entry';
import { savePunch } from './save-punch';
import { openSentLog } from './sent-log';
import type { SyncContext } from './sync-context';
import type { Catalogs, SyncEngine, SyncStatus } from './sync-engine';
import { createSyncScheduler } from './sync-scheduler';
import { uploadPhotos, uploadPunches } from './uploader';

const EMPTY_CATALOGS: Catalogs = { centres: [], interruptionTypes: [], jobs: [] };

type SyncCallbacks = Pick<SyncContext, 'onUploaded' | 'onSettingsChanged'>;

/** All terminals of a company are one owner, so setting a tablet up again keeps its punches. */
function getQueueOwnerId({ caller, company }: AppSession): string {
  return `${company.id}/${caller.kind === 'terminal' ? 'terminal' : caller.user.employeeId}`;
}

function canSync({ caller }: AppSession): boolean {
  return (
    caller.kind === 'terminal' ||
    (caller.user.employeeId !== null && !caller.user.mustChangePassword)
  );
}

function openSyncContext(
  runtime: Runtime,
  session: AppSession,
  callbacks: SyncCallbacks & Pick<SyncContext, 'notifyListeners'>,
): SyncContext {
  const { services, clock } = runtime;
  const { openStore } = services.storage;
  const isDemo = isDemoSession(session);
  const callerId = getCallerId(session.caller);
  return {
    ...callbacks,
    session,
    services,
    clock,
    api: runtime.createApiClient(session),
    queue: openPunchQueue(openStore(isDemo ? 'demo-queue' : 'queue'), getQueueOwnerId(session)),
    sentLog: openSentLog(openStore(isDemo ? 'demo-sent' : 'sent'), getQueueOwnerId(session)),
    cache: openOfflineCache(openStore(isDemo ? 'demo-cache' : 'cache'), callerId),
    incompleteIds: new Set(),
    onDeviceRevoked: () => runtime.sessionExpiryEvents.emit(callerId),
  };
}

/**
 * Lets the next demo role see a punch that was still waiting for its position. The queue is read
 * anew, because a wipe of the demo may have emptied its store.
 */
async function uploadDemoQueue(
  runtime: Runtime,
  session: AppSession,
  callbacks: SyncCallbacks,
): Promise<void> {
  const context = openSyncContext(runtime, session, { ...callbacks, notifyListeners: noop });
  await uploadPunches(context);
  await uploadPhotos(context);
  runtime.demoUploadEvents.emit();
}

/** Only reads from storage; nothing runs before `startSync`. */
export function createSyncEngine(
  runtime: Runtime,
  session: AppSession,
  callbacks: SyncCallbacks,
): SyncEngine {
  const context = openSyncContext(runtime, session, { ...callbacks, notifyListeners });
  const { cache, queue } = context;
  const scheduler = createSyncScheduler(context);
  const changeEvents = createEmitter();
  let status = buildStatus();
  let revision = 0;

  function buildStatus(): SyncStatus {
    const unreadableCount = queue.listUnreadableIds().length;
    const pendingCount = queue.countEntries('pending');
    const failedCount = queue.countEntries('failed') + unreadableCount;
    return {
      hasData: cache.getCompanyEntry() !== undefined,
      pendingCount,
      failedCount,
      unsentCount: pendingCount + failedCount,
      unreadableCount,
      downloadFailureCode: scheduler.getDownloadFailureCode(),
    };
  }

  function notifyListeners(): void {
    const newStatus = buildStatus();
    status = isEqual(status, newStatus) ? status : newStatus;
    revision += 1;
    changeEvents.emit();
  }

  function startSync(): Unsubscribe {
    const stopScheduler = canSync(session) ? scheduler.startSync() : noop;
    if (!isDemoSession(session)) {
      return stopScheduler;
    }
    const unsubscribe = runtime.demoUploadEvents.subscribe(scheduler.syncNow);
    return () => {
      stopScheduler();
      unsubscribe();
      uploadDemoQueue(runtime, session, callbacks).catch(
        context.services.crashReporter.reportError,
      );
    };
  }

  return {
    startSync,
    syncNow: scheduler.syncNow,
    subscribe: changeEvents.subscribe,
    getRevision: () => revision,
    getStatus: () => status,
    getLastSyncMs: cache.getLastSyncMs,
    getPunchSettings: () => getPunchSettings(context),
    getCatalogs: () => cache.getCompanyEntry() ?? EMPTY_CATALOGS,
    findEmployeeByChip: uid => cache.findChipHolder(normalizeChipUid(uid))?.employee,
    findEmployee: employeeId => cache.findEmployeeEntry(employeeId)?.employee,
    getAttendance: employeeId => getAttendance(context, employeeId),
    listJobChoices: employeeId => listJobChoices(context, employeeId),
    listRecords: employeeId => listRecords(context, employeeId),
    savePunch: request => savePunch(context, request, scheduler.requestUpload),
    listQueueItems: () =>
      [...queue.listEntries('failed'), ...queue.listEntries('pending')].map(entry => ({
        record: toQueuedRecord(entry),
        isUploaded: entry.isUploaded,
        failureCode: entry.failureCode,
      })),
    retryFailedItems: ids => {
      ids.forEach(id => queue.updateEntry(id, () => ({ failureCode: null })));
      notifyListeners();
      return scheduler.syncNow();
    },
    removeUnreadableItems: () => {
      queue.removeEntries(queue.listUnreadableIds());
      notifyListeners();
    },
  };
}
