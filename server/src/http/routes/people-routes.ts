import { createListSchema, idParamsSchema } from '@tapsheet/core/api/common';
import {
  employeeChangesSchema,
  employeeDetailsSchema,
  employeeViewSchema,
} from '@tapsheet/core/api/employees';
import { listEmployees } from '@tapsheet/core/use-cases/employees/employee-views';
import { updateEmployee } from '@tapsheet/core/use-cases/employees/employees';
import type { HttpApp } from '../http-app';

export function registerPeopleRoutes(app: HttpApp): void {
  app.get(
    '/employees',
    { schema: { response: { 200: createListSchema(employeeViewSchema) } } },
    ({ context }) => listEmployees(context),
  );

  app.patch(
    '/employees/:id',
    {
      schema: {
        params: idParamsSchema,
        body: employeeChangesSchema,
        response: { 200: employeeDetailsSchema },
      },
    },
    ({ context, params, body }) => updateEmployee(context, params.id, body),
  );
}
