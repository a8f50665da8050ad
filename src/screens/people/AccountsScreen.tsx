import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { SearchableList } from '../../components/lists/SearchableList';
import type { ScreenProps } from '../../navigation/route-params';
import { useListCentresQuery } from '../../redux/api/catalog-endpoints';
import { useListUsersQuery } from '../../redux/api/user-endpoints';
import { AccountRow } from './accounts/AccountRow';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>): ReactElement {
  const { t } = useTranslation();
  const query = useListUsersQuery();
  const centres = useListCentresQuery().data?.items ?? [];
  return (
    <Screen title={t('people.accounts.title')} isWide>
      <QueryView query={query}>
        {({ items }) => (
          <SearchableList
            items={items}
            getKey={user => user.id}
            getSearchText={user => `${user.name} ${user.email} ${t(`common.roles.${user.role}`)}`}
            renderRow={user => (
              <AccountRow
                user={user}
                centres={centres}
                onPress={() => navigation.navigate('AccountForm', { user })}
              />
            )}
            emptyState={{
              icon: ShieldCheck,
              title: t('people.accounts.emptyTitle'),
              message: t('people.accounts.emptyMessage'),
            }}
            addAction={{
              label: t('people.accounts.add'),
              onPress: () => navigation.navigate('AccountForm', {}),
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
