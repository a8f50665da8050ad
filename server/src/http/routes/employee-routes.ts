import { createListSchema, idParamsSchema } from '@tapsheet/core/api/common';
import {
  archiveOptionsSchema,
  archiveProposalSchema,
  employeeChangesSchema,
  employeeDetailsSchema,
  employeeViewSchema,
  newEmployeeSchema,
} from '@tapsheet/core/api/employees';
import { MAX_PHOTO_BYTES } from '@tapsheet/core/model/photo';
import { getArchiveProposal } from '@tapsheet/core/use-cases/employees/archiving';
import { getEmployee, listEmployees } from '@tapsheet/core/use-cases/employees/employee-views';
import { createEmployee, updateEmployee } from '@tapsheet/core/use-cases/employees/employees';
import {
  removeProfilePhoto,
  setProfilePhoto,
} from '@tapsheet/core/use-cases/employees/profile-photos';
import type { HttpApp } from '../http-app';
import { readUploadedFile } from '../uploads';

const writeSchema = { params: idParamsSchema, response: { 200: employeeDetailsSchema } };

export function registerEmployeeRoutes(app: HttpApp): void {
  app.get(
    '/employees',
    { schema: { response: { 200: createListSchema(employeeViewSchema) } } },
    ({ context }) => listEmployees(context),
  );

  app.post(
    '/employees',
    { schema: { body: newEmployeeSchema, response: { 201: employeeDetailsSchema } } },
    async ({ context, body }, reply) => reply.code(201).send(await createEmployee(context, body)),
  );

  app.get(
    '/employees/:id',
    { schema: { params: idParamsSchema, response: { 200: employeeViewSchema } } },
    ({ context, params }) => getEmployee(context, params.id),
  );

  app.patch(
    '/employees/:id',
    { schema: { ...writeSchema, body: employeeChangesSchema } },
    ({ context, params, body }) => updateEmployee(context, params.id, body),
  );

  app.delete(
    '/employees/:id',
    { schema: { ...writeSchema, querystring: archiveOptionsSchema } },
    ({ context, params, query }) =>
      updateEmployee(context, params.id, { ...query, archived: true }),
  );

  app.get(
    '/employees/:id/archive-proposal',
    { schema: { params: idParamsSchema, response: { 200: archiveProposalSchema } } },
    ({ context, params }) => getArchiveProposal(context, params.id),
  );

  const uploadOptions = { config: { uploadField: 'photo' }, schema: writeSchema };
  app.post('/employees/:id/photo', uploadOptions, async request => {
    const content = await readUploadedFile(request, MAX_PHOTO_BYTES);
    return setProfilePhoto(request.context, request.params.id, content);
  });

  app.delete('/employees/:id/photo', { schema: writeSchema }, ({ context, params }) =>
    removeProfilePhoto(context, params.id),
  );
}
