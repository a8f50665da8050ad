export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

/** A JPEG. Its `id` is the `photoRef` of an employee (`profile`) or of a record (`check`). */
export interface Photo {
  id: string;
  employeeId: string;
  kind: 'profile' | 'check';
  content: Uint8Array;
  takenAt: string;
}
