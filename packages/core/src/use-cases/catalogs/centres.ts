import type { CentreInput } from '../../api/catalogs';
import type { ItemList } from '../../api/common';
import type { Centre } from '../../model/catalog';
import { requireAdmin, requireUser } from '../access';
import type { CompanyContext, UseCaseContext } from '../context';
import { createItemBase, deleteItem, listItems, requireItem, saveItem } from './catalog-items';

export function requireCentre({ repositories }: CompanyContext, id: string): Promise<Centre> {
  return requireItem(repositories.centres, 'centre', id);
}

export async function listCentres(context: UseCaseContext): Promise<ItemList<Centre>> {
  requireUser(context.caller);
  return listItems(context.repositories.centres);
}

export async function createCentre(context: UseCaseContext, input: CentreInput): Promise<Centre> {
  requireAdmin(context.caller);
  return saveItem(context, context.repositories.centres, { ...createItemBase(context), ...input });
}

export async function updateCentre(
  context: UseCaseContext,
  id: string,
  changes: Partial<CentreInput>,
): Promise<Centre> {
  requireAdmin(context.caller);
  const centre = await requireCentre(context, id);
  return saveItem(context, context.repositories.centres, { ...centre, ...changes });
}

export async function deleteCentre(context: UseCaseContext, id: string): Promise<Centre> {
  requireAdmin(context.caller);
  return deleteItem(context, context.repositories.centres, await requireCentre(context, id));
}
