import {
  attentionItemSchema,
  attentionListSchema,
  attentionReviewInputSchema,
} from '@tapsheet/core/api/attention';
import { balanceAdjustmentInputSchema, carriedBalanceSchema } from '@tapsheet/core/api/balances';
import { createListSchema, idParamsSchema } from '@tapsheet/core/api/common';
import { monthQuerySchema } from '@tapsheet/core/api/months';
import { presenceItemSchema } from '@tapsheet/core/api/presence';
import { balanceAdjustmentSchema } from '@tapsheet/core/model/balance-adjustment';
import {
  listAttentionItems,
  reviewAttentionItems,
} from '@tapsheet/core/use-cases/attention/attention-items';
import {
  adjustBalance,
  getCarriedBalance,
} from '@tapsheet/core/use-cases/balances/carried-balance';
import { listPresence } from '@tapsheet/core/use-cases/presence/presence-board';
import type { HttpApp } from '../http-app';

export function registerSupervisionRoutes(app: HttpApp): void {
  app.get(
    '/presence',
    { schema: { response: { 200: createListSchema(presenceItemSchema) } } },
    ({ context }) => listPresence(context),
  );

  app.get(
    '/attention-items',
    { schema: { querystring: monthQuerySchema, response: { 200: attentionListSchema } } },
    ({ context, query }) => listAttentionItems(context, query),
  );

  app.patch(
    '/attention-items',
    {
      schema: {
        body: attentionReviewInputSchema,
        response: { 200: createListSchema(attentionItemSchema) },
      },
    },
    ({ context, body }) => reviewAttentionItems(context, body),
  );

  app.get(
    '/employees/:id/balance',
    { schema: { params: idParamsSchema, response: { 200: carriedBalanceSchema } } },
    ({ context, params }) => getCarriedBalance(context, params.id),
  );

  app.post(
    '/employees/:id/balance-adjustments',
    {
      schema: {
        params: idParamsSchema,
        body: balanceAdjustmentInputSchema,
        response: { 201: balanceAdjustmentSchema },
      },
    },
    async ({ context, params, body }, reply) =>
      reply.code(201).send(await adjustBalance(context, params.id, body)),
  );
}
