import type { ChangesQuery, DeviceReport, SyncData } from '../../api/sync';
import { toInstant } from '../../model/primitives';
import { getNowInstant, type UseCaseContext } from '../context';
import { getRecordsStartMs, loadEmployeeChanges, loadEmployeeSnapshot } from './employee-data';
import { createCursor, findChangesStart } from './sync-cursor';
import { saveDeviceReport } from './sync-devices';
import { getSyncScope } from './sync-scope';

async function listDecidedIds(
  { repositories }: UseCaseContext,
  { rejectedIds }: DeviceReport,
): Promise<string[]> {
  if (rejectedIds === undefined) {
    return [];
  }
  const ids = rejectedIds.split(',');
  const rejections = await repositories.rejectedRecords.list({
    ids,
    states: ['applied', 'dismissed'],
  });
  return rejections.map(rejection => rejection.id);
}

// Records are never erased, so only a restore from a backup makes one disappear.
async function isRecordMissing({ repositories }: UseCaseContext, id?: string): Promise<boolean> {
  return id !== undefined && (await repositories.records.list({ ids: [id] })).length === 0;
}

async function loadSyncData(
  context: UseCaseContext,
  report: DeviceReport,
  changesStart: string | undefined,
): Promise<SyncData> {
  const { calendar, centres, interruptionTypes, jobs } = context.repositories;
  const cursor = createCursor(context);
  const hasLostRecords = await isRecordMissing(context, report.lastStoredId);
  const updatedAfter = hasLostRecords ? undefined : changesStart;
  const scope = getSyncScope(context, report.deviceId);
  const employeeData =
    updatedAfter === undefined
      ? await loadEmployeeSnapshot(context, scope)
      : await loadEmployeeChanges(context, scope, updatedAfter);
  return {
    ...employeeData,
    isSnapshot: updatedAfter === undefined,
    cursor,
    hasLostRecords,
    company: context.company,
    device: await saveDeviceReport(context, report),
    calendar: await calendar.list(),
    centres: await centres.list({ updatedAfter }),
    interruptionTypes: await interruptionTypes.list({ updatedAfter }),
    jobs: await jobs.list({ updatedAfter }),
    decidedIds: await listDecidedIds(context, report),
    recordsFrom: toInstant(getRecordsStartMs(context)),
    // Read last, because the device sets its clock by it.
    serverTime: getNowInstant(context),
  };
}

/** Everything that the caller's device needs to punch offline. */
export function getBootstrap(context: UseCaseContext, report: DeviceReport): Promise<SyncData> {
  return loadSyncData(context, report, undefined);
}

/**
 * Answers with a snapshot on a new day, after a restore, and when the caller's centres have
 * changed.
 */
export function getChanges(context: UseCaseContext, query: ChangesQuery): Promise<SyncData> {
  return loadSyncData(context, query, findChangesStart(context, query.cursor));
}
