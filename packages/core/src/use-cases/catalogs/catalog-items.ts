import type { ItemList } from '../../api/common';
import { requireFound } from '../../errors';
import type { CatalogItem } from '../../model/catalog';
import type { CatalogRepository } from '../../repositories/company-repositories';
import { sortByName } from '../../text';
import { getNowInstant, type HostServices } from '../context';

export function createItemBase(
  host: Pick<HostServices, 'clock' | 'createId'>,
): Omit<CatalogItem, 'code' | 'name'> {
  return { id: host.createId(), active: true, deleted: false, updatedAt: getNowInstant(host) };
}

export async function listItems<Item extends CatalogItem>(
  repository: CatalogRepository<Item>,
): Promise<ItemList<Item>> {
  const items = await repository.list();
  return { items: sortByName(items.filter(item => !item.deleted)) };
}

/** Returns the item, or throws `notFound` when it is deleted or does not exist. */
export async function requireItem<Item extends CatalogItem>(
  repository: CatalogRepository<Item>,
  entityName: string,
  id: string,
): Promise<Item> {
  const items = await repository.list({ ids: [id] });
  return requireFound(
    items.find(item => !item.deleted),
    entityName,
    id,
  );
}

export async function saveItem<Item extends CatalogItem>(
  host: HostServices,
  repository: CatalogRepository<Item>,
  item: Item,
): Promise<Item> {
  const savedItem = { ...item, updatedAt: getNowInstant(host) };
  await repository.save([savedItem]);
  return savedItem;
}

/** Deletes the item, or only deactivates it while it is in use. */
export async function deleteItem<Item extends CatalogItem>(
  host: HostServices,
  repository: CatalogRepository<Item>,
  item: Item,
): Promise<Item> {
  const isInUse = await repository.isInUse(item.id);
  return saveItem(host, repository, { ...item, active: false, deleted: !isInUse });
}
