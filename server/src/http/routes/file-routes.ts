import {
  importQuerySchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
} from '@tapsheet/core/api/employee-import';
import { employeeMonthParamsSchema } from '@tapsheet/core/api/months';
import { monthParamsSchema } from '@tapsheet/core/api/payroll';
import { reportQuerySchema, sheetQuerySchema } from '@tapsheet/core/api/reports';
import { requireAdmin } from '@tapsheet/core/use-cases/access';
import { importEmployees } from '@tapsheet/core/use-cases/import/import-employees';
import type { FastifyReply } from 'fastify';
import { runFileTask } from '../../file-worker/worker-pool';
import {
  createEmployeeSheetFile,
  createMonthReportFile,
  type ReportFile,
} from '../../reports/report-files';
import type { HttpApp } from '../http-app';
import { readUploadedFile } from '../uploads';

function sendFile(reply: FastifyReply, { name, contentType, bytes }: ReportFile): FastifyReply {
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(bytes);
}

export function registerFileRoutes(app: HttpApp): void {
  app.post(
    '/employees/import',
    {
      config: { uploadField: 'file' },
      schema: {
        description: 'Takes a CSV or XLSX file.',
        querystring: importQuerySchema,
        response: { 200: importResultSchema },
      },
    },
    async request => {
      // The use case checks this too, but only after the costly parsing.
      requireAdmin(request.context.caller);
      const bytes = await readUploadedFile(request, MAX_IMPORT_BYTES);
      const file = await runFileTask('parseEmployeeFile', bytes);
      return importEmployees(request.context, file, request.query);
    },
  );

  app.get(
    '/months/:id/report',
    {
      schema: {
        params: monthParamsSchema,
        querystring: reportQuerySchema,
        produces: ['application/*', 'text/csv'],
      },
    },
    async ({ context, params, query }, reply) =>
      sendFile(reply, await createMonthReportFile(context, params.id, query)),
  );

  app.get(
    '/employees/:id/months/:month/sheet',
    {
      schema: {
        params: employeeMonthParamsSchema,
        querystring: sheetQuerySchema,
        produces: ['application/pdf'],
      },
    },
    async ({ context, params: { id, month }, query }, reply) =>
      sendFile(reply, await createEmployeeSheetFile(context, { employeeId: id, month }, query)),
  );
}
