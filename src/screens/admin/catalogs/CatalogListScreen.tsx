import type { ItemList } from '@tapsheet/core/api/common';
import type { CatalogItem } from '@tapsheet/core/model/catalog';
import { compareText } from '@tapsheet/core/text';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Appearance } from '../../../components/attendance/record-appearance';
import { QueryView, type QueryState } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { IconBadge } from '../../../components/lists/IconBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { SearchableList } from '../../../components/lists/SearchableList';

export type CatalogName = 'centres' | 'jobs' | 'interruptionTypes';

interface ItemDescription extends Appearance {
  /** Follows the code in the second line. */
  detail?: string;
}

interface CatalogListScreenProps<Item> {
  catalogName: CatalogName;
  icon: LucideIcon;
  query: QueryState<ItemList<Item>>;
  describeItem?: (item: Item) => Partial<ItemDescription>;
  /** Gets no `item` for a new one. */
  onOpenForm: (item?: Item) => void;
}

export function CatalogListScreen<Item extends CatalogItem>({
  catalogName,
  icon,
  query,
  describeItem,
  onOpenForm,
}: CatalogListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();

  function listRows(items: Item[]): (ItemDescription & { item: Item })[] {
    return items
      .map(item => ({
        item,
        label: item.name,
        icon,
        tone: 'success' as const,
        ...describeItem?.(item),
      }))
      .sort(
        (a, b) => Number(b.item.active) - Number(a.item.active) || compareText(a.label, b.label),
      );
  }

  return (
    <Screen title={t(`admin.home.${catalogName}`)} isWide>
      <QueryView query={query}>
        {({ items }) => (
          <SearchableList
            items={listRows(items)}
            getKey={row => row.item.id}
            getSearchText={row => `${row.label} ${row.item.code} ${row.detail ?? ''}`}
            renderRow={({ item, ...row }) => (
              <ListRow
                leading={<IconBadge icon={row.icon} tone={item.active ? row.tone : 'neutral'} />}
                title={row.label}
                tone={item.active ? undefined : 'neutral'}
                subtitle={compact([item.code, row.detail]).join(' · ')}
                badge={item.active ? undefined : { label: t('admin.catalog.inactive') }}
                onPress={() => onOpenForm(item)}
              />
            )}
            emptyState={{
              icon,
              title: t(`admin.${catalogName}.emptyTitle`),
              message: t(`admin.${catalogName}.emptyMessage`),
            }}
            addAction={{ label: t(`admin.${catalogName}.add`), onPress: onOpenForm }}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
