import { toInstant } from '@tapsheet/core/model/primitives';
import type { Database } from '@tapsheet/core/repositories/database';
import { DAY_MS } from '@tapsheet/core/timesheet/local-time';

/** Removes ended sessions, and check photos and positions older than `retentionDays`. */
export async function purgeExpiredData(database: Database, nowMs: number): Promise<void> {
  await database.auth.removeExpiredRows(toInstant(nowMs));
  for (const { id, retentionDays } of await database.listCompanies()) {
    const cutoff = toInstant(nowMs - retentionDays * DAY_MS);
    await database.getRepositories(id).retention.purgePhotosAndPositions(cutoff);
  }
}
