import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSync';
import type { Appearance } from '../attendance/record-appearance';
import { IconButton } from '../buttons/IconButton';

/** A header button that shows the state of the queue and opens it. */
export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount, unsentCount } = useSyncStatus();

  function describeStatus(): Appearance {
    if (failedCount > 0) {
      return { label: t('sync.title'), icon: CloudAlert, tone: 'danger' };
    }
    if (pendingCount > 0) {
      return { label: t('sync.title'), icon: isOnline ? CloudUpload : CloudOff, tone: 'warning' };
    }
    return isOnline
      ? { label: t('sync.indicator.synced'), icon: CloudCheck, tone: 'neutral' }
      : { label: t('sync.indicator.offline'), icon: CloudOff, tone: 'warning' };
  }

  return (
    <IconButton
      {...describeStatus()}
      badgeCount={unsentCount}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}
