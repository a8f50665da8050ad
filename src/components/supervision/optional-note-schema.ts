import { reasonSchema } from '@tapsheet/core/model/primitives';
import { z } from 'zod';

/** Typed text that yields undefined when it is blank. */
export const optionalNoteSchema = z
  .string()
  .transform(text => text.trim() || undefined)
  .pipe(reasonSchema.optional());
