import type { z } from 'zod';
import { centreSchema, interruptionTypeSchema, jobSchema } from '../model/catalog';

const SERVER_FIELDS = { id: true, deleted: true, updatedAt: true } as const;
const REQUIRED_FIELDS = { code: true, name: true } as const;

export const centreChangesSchema = centreSchema.omit(SERVER_FIELDS).partial();
export const centreInputSchema = centreChangesSchema.required(REQUIRED_FIELDS);
export type CentreInput = z.infer<typeof centreInputSchema>;

export const jobChangesSchema = jobSchema.omit(SERVER_FIELDS).partial();
export const jobInputSchema = jobChangesSchema.required(REQUIRED_FIELDS);
export type JobInput = z.infer<typeof jobInputSchema>;

export const interruptionTypeChangesSchema = interruptionTypeSchema.omit(SERVER_FIELDS).partial();
export const interruptionTypeInputSchema = interruptionTypeChangesSchema.required(REQUIRED_FIELDS);
export type InterruptionTypeInput = z.infer<typeof interruptionTypeInputSchema>;
