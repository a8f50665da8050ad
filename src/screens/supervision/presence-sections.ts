import type { PresenceItem } from '@tapsheet/core/api/presence';
import type { Centre } from '@tapsheet/core/model/catalog';
import { filterByQuery } from '@tapsheet/core/text';
import { groupBy, sortBy } from 'es-toolkit';
import {
  countPresenceStatus,
  getPresenceStatus,
  type PresenceStatus,
} from '../../components/supervision/presence-status';
import type { PresenceSection } from '../../components/supervision/PresenceGrid';

interface PresenceFilter {
  searchQuery: string;
  status: PresenceStatus | null;
}

/**
 * Groups the items that match `filter` by centre: the user's own centres first, then in the order
 * of `centres`. A section's counts cover the whole centre.
 */
export function buildPresenceSections(
  items: PresenceItem[],
  centres: Centre[],
  { searchQuery, status }: PresenceFilter,
): PresenceSection[] {
  const sections = Object.entries(groupBy(items, item => item.centreId)).map(
    ([centreId, centreItems]) => ({
      key: centreId,
      title: centres.find(centre => centre.id === centreId)?.name ?? '',
      inCount: countPresenceStatus(centreItems, 'in'),
      totalCount: centreItems.length,
      items: filterByQuery(centreItems, searchQuery, item => item.name).filter(
        item => status === null || getPresenceStatus(item) === status,
      ),
    }),
  );
  return sortBy(
    sections.filter(section => section.items.length > 0),
    [
      section => (section.items.some(item => item.isManaged) ? 0 : 1),
      section => centres.findIndex(centre => centre.id === section.key),
    ],
  );
}
