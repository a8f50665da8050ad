import {
  centreQuerySchema,
  exportProgressSchema,
  monthActionResultSchema,
  monthActionSchema,
  monthParamsSchema,
  payrollOverviewSchema,
} from '@tapsheet/core/api/payroll';
import { closeMonth, reopenMonth } from '@tapsheet/core/use-cases/payroll/month-closing';
import {
  completeFileExport,
  exportMonth,
  getExportProgress,
} from '@tapsheet/core/use-cases/payroll/month-export';
import { getPayrollOverview } from '@tapsheet/core/use-cases/payroll/payroll-overview';
import type { HttpApp } from '../http-app';

const readSchema = { params: monthParamsSchema, querystring: centreQuerySchema };
const actionSchema = {
  params: monthParamsSchema,
  body: monthActionSchema,
  response: { 200: monthActionResultSchema },
};

export function registerPayrollRoutes(app: HttpApp): void {
  app.get(
    '/months/:id/payroll',
    { schema: { ...readSchema, response: { 200: payrollOverviewSchema } } },
    ({ context, params, query }) =>
      getPayrollOverview(context, { month: params.id, centreId: query.centre ?? null }),
  );

  app.post('/months/:id/close', { schema: actionSchema }, ({ context, params, body }) =>
    closeMonth(context, { month: params.id, ...body }),
  );

  app.post('/months/:id/reopen', { schema: actionSchema }, ({ context, params, body }) =>
    reopenMonth(context, { month: params.id, ...body }),
  );

  app.post(
    '/months/:id/export',
    { schema: { ...actionSchema, response: { 202: monthActionResultSchema } } },
    async ({ context, params, body }, reply) =>
      reply.code(202).send(await exportMonth(context, { month: params.id, ...body })),
  );

  app.get(
    '/months/:id/export',
    { schema: { ...readSchema, response: { 200: exportProgressSchema } } },
    ({ context, params, query }) =>
      getExportProgress(context, { month: params.id, centreId: query.centre ?? null }),
  );

  app.post('/months/:id/file-export', { schema: actionSchema }, ({ context, params, body }) =>
    completeFileExport(context, { month: params.id, ...body }),
  );
}
