import type { PresenceItem } from '@tapsheet/core/api/presence';
import type { Centre } from '@tapsheet/core/model/catalog';
import { groupBy, sortBy } from 'es-toolkit';
import { countPresenceStatus } from '../../../components/supervision/presence-status';
import type { PresenceSection } from './PresenceGrid';

/**
 * Groups `visibleItems` by centre: the user's own centres first, then in the order of `centres`.
 * A section's counts come from `allItems`, so that filters do not change them.
 */
export function buildPresenceSections(
  visibleItems: PresenceItem[],
  allItems: PresenceItem[],
  centres: Centre[],
): PresenceSection[] {
  const allItemsByCentreId = groupBy(allItems, item => item.centreId);
  const groups = Object.entries(groupBy(visibleItems, item => item.centreId));
  const sections = groups.map(([centreId, items]) => {
    const centreItems = allItemsByCentreId[centreId] ?? [];
    return {
      key: centreId,
      title: centres.find(centre => centre.id === centreId)?.name ?? '',
      inCount: countPresenceStatus(centreItems, 'in'),
      totalCount: centreItems.length,
      items,
    };
  });
  return sortBy(sections, [
    section => (section.items.some(item => item.isManaged) ? 0 : 1),
    section => centres.findIndex(centre => centre.id === section.key),
  ]);
}
