import { createListSchema, idParamsSchema } from '@tapsheet/core/api/common';
import { userChangesSchema, userInputSchema } from '@tapsheet/core/api/users';
import { userSchema } from '@tapsheet/core/model/user';
import {
  createUser,
  deleteUser,
  listUsers,
  updateUser,
} from '@tapsheet/core/use-cases/users/users';
import type { HttpApp } from '../http-app';

export function registerUserRoutes(app: HttpApp): void {
  app.get(
    '/users',
    { schema: { response: { 200: createListSchema(userSchema) } } },
    ({ context }) => listUsers(context),
  );

  app.post(
    '/users',
    { schema: { body: userInputSchema, response: { 201: userSchema } } },
    async ({ context, body }, reply) => reply.code(201).send(await createUser(context, body)),
  );

  app.patch(
    '/users/:id',
    { schema: { params: idParamsSchema, body: userChangesSchema, response: { 200: userSchema } } },
    ({ context, params, body }) => updateUser(context, params.id, body),
  );

  app.delete(
    '/users/:id',
    { schema: { params: idParamsSchema, response: { 200: userSchema } } },
    ({ context, params }) => deleteUser(context, params.id),
  );
}
