import { requireFound } from '@tapsheet/core/errors';
import type { RecordFlag } from '@tapsheet/core/model/record';
import type { ClockAnchor } from '../clock/trusted-clock';
import { isDemoSession } from '../session/session';
import { findEmployeeState, getPunchSettings } from './local-attendance';
import {
  buildPress,
  findRepeatedPunch,
  type PressContext,
  type PressRecord,
} from './press-records';
import { attachPhoto, attachPosition } from './punch-attachments';
import {
  buildPendingEntry,
  toQueuedRecord,
  type QueuedPunch,
  type QueueEntry,
} from './queue-entry';
import type { SyncContext } from './sync-context';
import type { PunchOutcome, PunchRequest } from './sync-engine';

function buildEntry(
  { session, services, cache }: SyncContext,
  record: PressRecord & Pick<QueuedPunch, 'employeeId'>,
  flags: RecordFlag[],
  clockAnchor: ClockAnchor | undefined,
): QueueEntry {
  const { caller } = session;
  const device = caller.kind === 'terminal' ? caller.device : cache.getCompanyEntry()?.device;
  const entry = buildPendingEntry({
    ...record,
    id: services.createId(),
    deviceId: device?.id ?? null,
    flags: clockAnchor ? [...flags, 'unverifiedTime'] : flags,
  });
  return { ...entry, clockAnchor };
}

/** Implements `SyncEngine.savePunch`. `onComplete` is called once the punch may be uploaded. */
export async function savePunch(
  context: SyncContext,
  request: PunchRequest,
  onComplete: () => void,
): Promise<PunchOutcome> {
  const { session, services, clock, queue, incompleteIds } = context;
  const { employeeId, takePhoto } = request;
  const pressContext: PressContext = {
    source: session.caller.kind === 'terminal' ? 'chip' : 'mobile',
    ...requireFound(findEmployeeState(context, employeeId), 'employee', employeeId),
  };
  const repeatedPunch = findRepeatedPunch(request, pressContext);
  if (repeatedPunch) {
    return { status: 'duplicate', record: repeatedPunch };
  }

  const { photoOn, gpsOn } = getPunchSettings(context);
  const { closingRecord, mainRecord } = buildPress(request, pressContext);
  const clockAnchor = clock.isVerified() || isDemoSession(session) ? undefined : clock.getAnchor();
  // The flag is stored first and removed with the photo, so a crash in between leaves it set.
  const mainEntry = buildEntry(
    context,
    { ...mainRecord, employeeId },
    photoOn ? ['missingPhoto'] : [],
    clockAnchor,
  );
  const entries = closingRecord
    ? [buildEntry(context, { ...closingRecord, employeeId }, [], clockAnchor), mainEntry]
    : [mainEntry];
  queue.addEntries(entries);

  const ids = entries.map(entry => entry.punch.id);
  ids.forEach(id => incompleteIds.add(id));
  const flushPromise = queue.flushToDisk().catch(services.crashReporter.reportError);
  const photoPromise = photoOn && takePhoto && attachPhoto(context, mainEntry.punch.id, takePhoto);
  const positionPromise = gpsOn && attachPosition(context, ids);
  void Promise.allSettled([photoPromise, positionPromise]).then(() => {
    ids.forEach(id => incompleteIds.delete(id));
    onComplete();
  });

  await Promise.allSettled([flushPromise, photoPromise]);
  context.notifyListeners();
  return { status: 'saved', record: toQueuedRecord(mainEntry) };
}
