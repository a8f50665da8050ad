import {
  inboxItemSchema,
  rejectionInputSchema,
  requestedChangeSchema,
  requestEffectSchema,
  requestInputSchema,
  requestQuerySchema,
} from '@tapsheet/core/api/approvals';
import { createListSchema, idParamsSchema } from '@tapsheet/core/api/common';
import { approvalRequestSchema } from '@tapsheet/core/model/approval-request';
import { createRequest, previewRequest } from '@tapsheet/core/use-cases/approvals/request-creation';
import {
  approveRequest,
  cancelRequest,
  rejectRequest,
} from '@tapsheet/core/use-cases/approvals/request-decisions';
import { listInboxItems, listRequests } from '@tapsheet/core/use-cases/approvals/request-lists';
import type { HttpApp } from '../http-app';

const decisionSchema = { params: idParamsSchema, response: { 200: approvalRequestSchema } };

export function registerApprovalRoutes(app: HttpApp): void {
  app.get(
    '/approval-requests',
    {
      schema: {
        querystring: requestQuerySchema,
        response: { 200: createListSchema(approvalRequestSchema) },
      },
    },
    ({ context, query }) => listRequests(context, query),
  );

  app.get(
    '/approval-requests/inbox',
    { schema: { response: { 200: createListSchema(inboxItemSchema) } } },
    ({ context }) => listInboxItems(context),
  );

  app.post(
    '/approval-requests/preview',
    { schema: { body: requestedChangeSchema, response: { 200: requestEffectSchema } } },
    ({ context, body }) => previewRequest(context, body),
  );

  app.post(
    '/approval-requests',
    { schema: { body: requestInputSchema, response: { 201: approvalRequestSchema } } },
    async ({ context, body }, reply) => reply.code(201).send(await createRequest(context, body)),
  );

  app.post('/approval-requests/:id/approve', { schema: decisionSchema }, ({ context, params }) =>
    approveRequest(context, params.id),
  );

  app.post(
    '/approval-requests/:id/reject',
    { schema: { ...decisionSchema, body: rejectionInputSchema } },
    ({ context, params, body }) => rejectRequest(context, params.id, body),
  );

  app.post('/approval-requests/:id/cancel', { schema: decisionSchema }, ({ context, params }) =>
    cancelRequest(context, params.id),
  );
}
