import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/route-params';
import { useListPresenceQuery } from '../../redux/api/supervision-endpoints';
import { PresenceBoard } from './presence/PresenceBoard';

export function PresenceScreen({ navigation, route }: ScreenProps<'Presence'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const query = useListPresenceQuery(undefined, useFocusedPolling());
  const addAction = {
    label: t('supervision.presence.addEmployees'),
    onPress: () => navigation.navigate('Employees'),
  };
  return (
    <Screen title={t('supervision.presence.title')} isWide>
      <QueryView query={query} skeleton={<Skeleton cardHeights={[74, 420]} rowCount={0} />}>
        {({ items }) =>
          items.length > 0 ? (
            <PresenceBoard
              items={items}
              initialCentreId={route.params.centreId}
              onRefresh={query.refetch}
            />
          ) : (
            <EmptyState
              icon={Users}
              title={t('supervision.presence.emptyTitle')}
              message={t('supervision.presence.emptyMessage')}
              action={user.role === 'admin' ? addAction : undefined}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
