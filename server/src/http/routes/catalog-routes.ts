import {
  centreChangesSchema,
  centreInputSchema,
  interruptionTypeChangesSchema,
  interruptionTypeInputSchema,
  jobChangesSchema,
  jobInputSchema,
} from '@tapsheet/core/api/catalogs';
import { createListSchema, idParamsSchema, type ItemList } from '@tapsheet/core/api/common';
import {
  centreSchema,
  interruptionTypeSchema,
  jobSchema,
  type CatalogItem,
} from '@tapsheet/core/model/catalog';
import {
  createCentre,
  deleteCentre,
  listCentres,
  updateCentre,
} from '@tapsheet/core/use-cases/catalogs/centres';
import {
  createInterruptionType,
  deleteInterruptionType,
  listInterruptionTypes,
  updateInterruptionType,
} from '@tapsheet/core/use-cases/catalogs/interruption-types';
import { createJob, deleteJob, listJobs, updateJob } from '@tapsheet/core/use-cases/catalogs/jobs';
import type { UseCaseContext } from '@tapsheet/core/use-cases/context';
import type { ZodType } from 'zod';
import type { HttpApp } from '../http-app';

type ItemInput = Pick<CatalogItem, 'code' | 'name'>;

interface Catalog {
  itemSchema: ZodType<CatalogItem, CatalogItem>;
  inputSchema: ZodType<ItemInput>;
  changesSchema: ZodType<Partial<ItemInput>>;
  listItems(context: UseCaseContext): Promise<ItemList<CatalogItem>>;
  createItem(context: UseCaseContext, input: ItemInput): Promise<CatalogItem>;
  updateItem(
    context: UseCaseContext,
    id: string,
    changes: Partial<ItemInput>,
  ): Promise<CatalogItem>;
  deleteItem(context: UseCaseContext, id: string): Promise<CatalogItem>;
}

function registerCatalog(app: HttpApp, path: string, catalog: Catalog): void {
  const { itemSchema, inputSchema, changesSchema } = catalog;

  app.get(path, { schema: { response: { 200: createListSchema(itemSchema) } } }, ({ context }) =>
    catalog.listItems(context),
  );

  app.post(
    path,
    { schema: { body: inputSchema, response: { 201: itemSchema } } },
    async ({ context, body }, reply) =>
      reply.code(201).send(await catalog.createItem(context, body)),
  );

  app.patch(
    `${path}/:id`,
    { schema: { params: idParamsSchema, body: changesSchema, response: { 200: itemSchema } } },
    ({ context, params, body }) => catalog.updateItem(context, params.id, body),
  );

  app.delete(
    `${path}/:id`,
    { schema: { params: idParamsSchema, response: { 200: itemSchema } } },
    ({ context, params }) => catalog.deleteItem(context, params.id),
  );
}

export function registerCatalogRoutes(app: HttpApp): void {
  registerCatalog(app, '/centres', {
    itemSchema: centreSchema,
    inputSchema: centreInputSchema,
    changesSchema: centreChangesSchema,
    listItems: listCentres,
    createItem: createCentre,
    updateItem: updateCentre,
    deleteItem: deleteCentre,
  });
  registerCatalog(app, '/jobs', {
    itemSchema: jobSchema,
    inputSchema: jobInputSchema,
    changesSchema: jobChangesSchema,
    listItems: listJobs,
    createItem: createJob,
    updateItem: updateJob,
    deleteItem: deleteJob,
  });
  registerCatalog(app, '/interruption-types', {
    itemSchema: interruptionTypeSchema,
    inputSchema: interruptionTypeInputSchema,
    changesSchema: interruptionTypeChangesSchema,
    listItems: listInterruptionTypes,
    createItem: createInterruptionType,
    updateItem: updateInterruptionType,
    deleteItem: deleteInterruptionType,
  });
}
