import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { CardList } from '../../components/lists/CardList';
import { IconBadge } from '../../components/lists/IconBadge';
import { ListRow } from '../../components/lists/ListRow';
import type { ScreenProps } from '../../navigation/route-params';
import { useListCentresQuery } from '../../redux/api/catalog-endpoints';

export function CentresScreen({ navigation }: ScreenProps<'Centres'>): ReactElement {
  const { t } = useTranslation();
  const query = useListCentresQuery();
  const addAction = {
    label: t('admin.centres.add'),
    onPress: () => navigation.navigate('CentreForm', {}),
  };
  return (
    <Screen title={t('admin.centres.title')}>
      <QueryView query={query}>
        {({ items }) => (
          <>
            <CardList
              items={items}
              getKey={centre => centre.id}
              renderRow={centre => (
                <ListRow
                  leading={<IconBadge icon={Building} />}
                  title={centre.name}
                  subtitle={centre.code}
                  onPress={() => navigation.navigate('CentreForm', { centre })}
                />
              )}
              emptyState={
                <EmptyState
                  icon={Building}
                  title={t('admin.centres.emptyTitle')}
                  message={t('admin.centres.emptyMessage')}
                  action={addAction}
                />
              }
              onRefresh={query.refetch}
              hasFloatingButton
            />
            {items.length > 0 && <FloatingButton {...addAction} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
