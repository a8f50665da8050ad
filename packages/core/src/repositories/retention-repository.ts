/** What a purge writes to a record. Its time, type and flags remain. */
export const PURGED_RECORD_FIELDS = { lat: null, lon: null, accuracyM: null, photoRef: null };

export interface RetentionRepository {
  /**
   * Removes the check photo and the position of each record and rejected record that was made or
   * received before the instant `cutoff`.
   */
  purgePhotosAndPositions(cutoff: string): Promise<void>;
}
