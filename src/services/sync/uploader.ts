import { MAX_BATCH_LENGTH, type RecordResult } from '@tapsheet/core/api/records';
import { takeWhile } from 'es-toolkit';
import { isErrorCode, toApiFailure, type FailureCode } from '../api/api-failure';
import type { QueuedPunch, QueueEntry } from './queue-entry';
import type { SyncContext } from './sync-context';

const RETRIED_CLIENT_STATUSES = [401, 408, 429];
/** The statuses with which a proxy refuses a body. Its others say nothing about the punch. */
const PROXY_REFUSAL_STATUSES = [400, 413, 422];

/** Returns the code of a refusal of the request's content, and rethrows any other failure. */
function requireRefusalCode(error: unknown): FailureCode {
  const { code, status } = toApiFailure(error);
  const isRefusal =
    status !== null &&
    (code === 'unexpectedResponse'
      ? PROXY_REFUSAL_STATUSES.includes(status)
      : status < 500 && !RETRIED_CLIENT_STATUSES.includes(status));
  if (!isRefusal || code === 'passwordChangeRequired') {
    throw error;
  }
  return code;
}

function toEntryChanges({ status, error }: RecordResult): Partial<QueueEntry> {
  if (status !== 'rejected') {
    return { isUploaded: true };
  }
  // A newer server may use a code that this version cannot translate.
  return { failureCode: isErrorCode(error?.code) ? error.code : 'invalidInput' };
}

async function uploadBatch(context: SyncContext, punches: QueuedPunch[]): Promise<void> {
  const { api, queue } = context;
  try {
    const { results } = await api.storeRecords(punches);
    for (const result of results) {
      queue.updateEntry(String(result.id), () => toEntryChanges(result));
    }
  } catch (error) {
    const failureCode = requireRefusalCode(error);
    for (const punch of punches) {
      if (punches.length === 1) {
        queue.updateEntry(punch.id, () => ({ failureCode }));
      } else {
        await uploadBatch(context, [punch]);
      }
    }
  }
}

async function uploadPhoto(
  { api, queue, services: { files } }: SyncContext,
  id: string,
  uri: string,
): Promise<void> {
  try {
    if (await files.hasFile(uri)) {
      await api.saveRecordPhoto(id, { uri, name: `${id}.jpg`, mimeType: 'image/jpeg' });
    }
  } catch (error) {
    const failureCode = requireRefusalCode(error);
    // A duplicate or dismissed punch has no record, so its photo is dropped.
    if (failureCode !== 'notFound') {
      // A damaged file can never be accepted; without it, Retry completes the punch.
      if (failureCode === 'invalidPhoto') {
        await files.deleteFile(uri);
      }
      queue.updateEntry(id, () => ({ failureCode }));
      return;
    }
  }
  await files.deleteFile(uri);
  queue.updateEntry(id, () => ({ photoUri: null }));
}

/** Sends one batch, or one photo when no punch is ready. Returns false when nothing was left. */
async function uploadNext(context: SyncContext): Promise<boolean> {
  const { queue, incompleteIds } = context;
  const entries = takeWhile(
    queue.listEntries('pending'),
    ({ punch }) => !incompleteIds.has(punch.id),
  );
  const punches = entries.filter(entry => !entry.isUploaded).map(entry => entry.punch);
  const [firstEntry] = entries;
  if (punches.length > 0) {
    await uploadBatch(context, punches.slice(0, MAX_BATCH_LENGTH));
  } else if (firstEntry?.photoUri) {
    await uploadPhoto(context, firstEntry.punch.id, firstEntry.photoUri);
  } else {
    return false;
  }
  context.notifyListeners();
  return true;
}

/**
 * Uploads the pending punches in time order, then their photos, and resolves with whether it sent
 * anything. Rejects at the first failure that a retry may overcome.
 */
export async function uploadQueue(context: SyncContext, signal?: AbortSignal): Promise<boolean> {
  let hasUploaded = false;
  try {
    while (!signal?.aborted && (await uploadNext(context))) {
      hasUploaded = true;
    }
  } finally {
    if (hasUploaded) {
      context.onUploaded();
    }
  }
  return hasUploaded;
}
