import { noop, without, withTimeout } from 'es-toolkit';
import type { SyncContext } from './sync-context';

const PHOTO_TIMEOUT_MS = 2000;

/** Never rejects. Without a photo the punch keeps the `missingPhoto` flag it was stored with. */
export async function attachPhoto(
  { queue, services: { files } }: SyncContext,
  punchId: string,
  takePhoto: () => Promise<string>,
): Promise<void> {
  const temporaryUriPromise = takePhoto();
  try {
    const temporaryUri = await withTimeout(() => temporaryUriPromise, PHOTO_TIMEOUT_MS);
    const photoUri = await files.moveToDocuments(temporaryUri, `${punchId}.jpg`);
    queue.updateEntry(punchId, ({ punch }) => ({
      photoUri,
      punch: { ...punch, flags: without(punch.flags, 'missingPhoto') },
    }));
  } catch {
    // A photo that arrives after the timeout may show the next person.
    temporaryUriPromise.then(files.deleteFile).catch(noop);
  }
}

/** Resolves at the fix, at its timeout, or as soon as the app leaves the foreground. */
export async function attachPosition(
  { queue, services: { appLifecycle, location } }: SyncContext,
  punchIds: string[],
): Promise<void> {
  const controller = new AbortController();
  const unsubscribe = appLifecycle.subscribeToForeground(isInForeground => {
    if (!isInForeground) {
      controller.abort();
    }
  });
  const position = await location.getPosition(controller.signal);
  unsubscribe();
  if (!position) {
    return;
  }
  const { isMocked, ...coordinates } = position;
  for (const id of punchIds) {
    queue.updateEntry(id, ({ punch }) => ({
      punch: {
        ...punch,
        ...coordinates,
        flags: isMocked ? [...punch.flags, 'mockedPosition'] : punch.flags,
      },
    }));
  }
}
