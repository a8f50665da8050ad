import { createListSchema, idParamsSchema } from '@tapsheet/core/api/common';
import {
  MAX_BATCH_LENGTH,
  punchInputSchema,
  recordResultsSchema,
  rejectedRecordViewSchema,
} from '@tapsheet/core/api/records';
import { reasonSchema } from '@tapsheet/core/model/primitives';
import { rejectedRecordSchema } from '@tapsheet/core/model/record';
import {
  applyRejectedRecord,
  dismissRejectedRecord,
  listRejectedRecords,
} from '@tapsheet/core/use-cases/punches/rejected-records';
import { z } from 'zod';
import type { HttpApp } from '../http-app';
import { createRecordWriter } from '../record-writer';

// The route only documents a record's fields. `storeRecords` validates each record separately, so
// that a malformed one does not refuse the batch.
const { type, properties, required } = z.toJSONSchema(
  punchInputSchema.safeExtend({
    reason: reasonSchema.optional().describe('Required when source is "manual".'),
  }),
  { io: 'input', target: 'openapi-3.0' },
);
const recordBatchSchema = z.object({
  records: z.array(z.unknown().meta({ type, properties, required })).max(MAX_BATCH_LENGTH),
});

export function registerPunchRoutes(app: HttpApp): void {
  const storeRecords = createRecordWriter();
  app.post(
    '/records',
    { schema: { body: recordBatchSchema, response: { 200: recordResultsSchema } } },
    ({ context, body }) => storeRecords(context, body.records),
  );

  app.get(
    '/rejected-records',
    { schema: { response: { 200: createListSchema(rejectedRecordViewSchema) } } },
    ({ context }) => listRejectedRecords(context),
  );

  const decisionSchema = { params: idParamsSchema, response: { 200: rejectedRecordSchema } };
  app.post('/rejected-records/:id/apply', { schema: decisionSchema }, ({ context, params }) =>
    applyRejectedRecord(context, params.id),
  );
  app.post('/rejected-records/:id/dismiss', { schema: decisionSchema }, ({ context, params }) =>
    dismissRejectedRecord(context, params.id),
  );
}
