import { createListSchema, idParamsSchema } from '@tapsheet/core/api/common';
import { dayFixRequestSchema } from '@tapsheet/core/api/day-fixes';
import {
  employeeMonthParamsSchema,
  employeeMonthSchema,
  monthOverviewItemSchema,
  monthQuerySchema,
} from '@tapsheet/core/api/months';
import { editLogViewSchema, recordChangesSchema } from '@tapsheet/core/api/record-edits';
import { attendanceRecordSchema } from '@tapsheet/core/model/record';
import { applyDayFix } from '@tapsheet/core/use-cases/months/apply-day-fix';
import { getEmployeeMonth } from '@tapsheet/core/use-cases/months/employee-month';
import { listMonthOverview } from '@tapsheet/core/use-cases/months/month-overview';
import { listRecordEdits } from '@tapsheet/core/use-cases/records/edit-history';
import { editRecord } from '@tapsheet/core/use-cases/records/record-edits';
import type { HttpApp } from '../http-app';

export function registerAttendanceRoutes(app: HttpApp): void {
  app.get(
    '/months',
    {
      schema: {
        querystring: monthQuerySchema,
        response: { 200: createListSchema(monthOverviewItemSchema) },
      },
    },
    ({ context, query }) => listMonthOverview(context, query),
  );

  app.get(
    '/employees/:id/months/:month',
    { schema: { params: employeeMonthParamsSchema, response: { 200: employeeMonthSchema } } },
    ({ context, params }) => getEmployeeMonth(context, params.id, params.month),
  );

  app.post(
    '/employees/:id/day-fixes',
    {
      schema: {
        params: idParamsSchema,
        body: dayFixRequestSchema,
        response: { 200: employeeMonthSchema },
      },
    },
    ({ context, params, body }) => applyDayFix(context, params.id, body),
  );

  app.patch(
    '/records/:id',
    {
      schema: {
        params: idParamsSchema,
        body: recordChangesSchema,
        response: { 200: attendanceRecordSchema },
      },
    },
    ({ context, params, body }) => editRecord(context, params.id, body),
  );

  app.get(
    '/records/:id/edits',
    { schema: { params: idParamsSchema, response: { 200: createListSchema(editLogViewSchema) } } },
    ({ context, params }) => listRecordEdits(context, params.id),
  );
}
