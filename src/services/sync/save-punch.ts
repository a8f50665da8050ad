import { requireFound } from '@tapsheet/core/errors';
import type { RecordFlag } from '@tapsheet/core/model/record';
import { isDemoSession } from '../session/session';
import { findEmployeeState, getPunchSettings } from './local-attendance';
import {
  buildPress,
  findRepeatedPunch,
  type PressContext,
  type PressRecord,
} from './press-records';
import { attachPhoto, attachPosition } from './punch-attachments';
import { toQueuedRecord, type QueueEntry } from './queue-entry';
import type { SyncContext } from './sync-context';
import type { PunchOutcome, PunchRequest } from './sync-engine';

function buildEntry(
  { session, services, clock, cache }: SyncContext,
  employeeId: string,
  record: PressRecord,
  flags: RecordFlag[],
): QueueEntry {
  const { caller } = session;
  const device = caller.kind === 'terminal' ? caller.device : cache.getCompanyEntry()?.device;
  const isTimeVerified = clock.isVerified() || isDemoSession(session);
  return {
    punch: {
      ...record,
      id: services.createId(),
      employeeId,
      deviceId: device?.id ?? null,
      flags: isTimeVerified ? flags : [...flags, 'unverifiedTime'],
    },
    isUploaded: false,
    photoUri: null,
    failureCode: null,
  };
}

/** Implements `SyncEngine.savePunch`. `onComplete` is called once the punch may be uploaded. */
export async function savePunch(
  context: SyncContext,
  request: PunchRequest,
  onComplete: () => void,
): Promise<PunchOutcome> {
  const { session, services, queue, incompleteIds } = context;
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
  // The flag is stored first and removed with the photo, so a crash in between leaves it set.
  const mainEntry = buildEntry(context, employeeId, mainRecord, photoOn ? ['missingPhoto'] : []);
  const entries = closingRecord
    ? [buildEntry(context, employeeId, closingRecord, []), mainEntry]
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
