import { sortBy } from 'es-toolkit';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { SearchableList } from '../../components/lists/SearchableList';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useNowMs } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/route-params';
import { useListDevicesQuery } from '../../redux/api/device-endpoints';
import { DeviceRow } from './devices/DeviceRow';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const query = useListDevicesQuery(undefined, useFocusedPolling());
  const setUpAction = {
    label: t('admin.home.setUpDevice'),
    onPress: () => navigation.navigate('DeviceSetup'),
  };
  return (
    <Screen title={t('admin.home.devices')} isWide>
      <QueryView query={query}>
        {({ items }) => (
          <SearchableList
            items={sortBy(items, [device => device.revoked, device => device.mode === 'mobile'])}
            getKey={device => device.id}
            getSearchText={device => `${device.name} ${device.userName ?? ''}`}
            renderRow={device => (
              <DeviceRow
                device={device}
                nowMs={nowMs}
                onPress={
                  device.revoked ? undefined : () => navigation.navigate('DeviceForm', { device })
                }
              />
            )}
            emptyState={{
              icon: TabletSmartphone,
              title: t('admin.devices.emptyTitle'),
              message: t('admin.devices.emptyMessage'),
            }}
            addAction={setUpAction}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
