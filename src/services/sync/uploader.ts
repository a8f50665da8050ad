import { MAX_BATCH_LENGTH, type RecordResult } from '@tapsheet/core/api/records';
import { chunk, takeWhile } from 'es-toolkit';
import { isErrorCode, isUnreachable, toApiFailure, type FailureCode } from '../api/api-failure';
import type { QueuedPunch, QueueEntry } from './queue-entry';
import type { SyncContext } from './sync-context';

const RETRIED_CLIENT_STATUSES = [401, 408, 429];

/** Returns the code of a refusal of the request's content, and rethrows any other failure. */
function requireRefusalCode(error: unknown): FailureCode {
  const failure = toApiFailure(error);
  const { code, status } = failure;
  const isRefusal =
    !isUnreachable(failure) &&
    status !== null &&
    status < 500 &&
    !RETRIED_CLIENT_STATUSES.includes(status);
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

/**
 * Uploads the waiting punches in time order, and resolves with their count. Rejects at the first
 * failure that a retry may overcome.
 */
export async function uploadPunches(context: SyncContext, signal?: AbortSignal): Promise<number> {
  const entries = context.queue.listEntries('pending').filter(entry => !entry.isUploaded);
  const punches = takeWhile(
    entries.map(entry => entry.punch),
    punch => !context.incompleteIds.has(punch.id),
  );
  for (const batch of chunk(punches, MAX_BATCH_LENGTH)) {
    if (signal?.aborted) {
      break;
    }
    await uploadBatch(context, batch).finally(context.notifyListeners);
    context.onUploaded();
  }
  return punches.length;
}

/** Uploads the photos whose punches the server has. Rejects like `uploadPunches`. */
export async function uploadPhotos(context: SyncContext, signal?: AbortSignal): Promise<void> {
  for (const { punch, isUploaded, photoUri } of context.queue.listEntries('pending')) {
    if (isUploaded && photoUri !== null && !signal?.aborted) {
      await uploadPhoto(context, punch.id, photoUri);
      context.notifyListeners();
      context.onUploaded();
    }
  }
}
