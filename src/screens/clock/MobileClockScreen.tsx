import { getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useOwnMonthQuery } from '../../hooks/useOwnMonthQuery';
import { useUser } from '../../hooks/useSession';
import { useEmployeeAttendance, useSyncEngine, useSyncStatus } from '../../hooks/useSync';
import { ClockContent } from './ClockContent';
import { ClockHeader } from './ClockHeader';

const SKELETON_CARD_HEIGHTS = [110, 190, 80];

function UnavailableClock(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasData, downloadFailureCode } = useSyncStatus();
  const download = useAsyncAction(useSyncEngine().syncNow);
  if (hasData) {
    return (
      <EmptyState
        icon={UserX}
        title={t('clock.noEmployeeTitle')}
        message={t('clock.noEmployeeMessage')}
      />
    );
  }
  if (isOnline && downloadFailureCode === null) {
    return <Skeleton summaryHeights={SKELETON_CARD_HEIGHTS} rowCount={2} />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t(isOnline ? 'common.loadFailed' : 'common.offlineTitle')}
      message={t('clock.firstLoadFailed')}
      action={{
        label: t('common.retry'),
        icon: RefreshCw,
        variant: 'secondary',
        isLoading: download.isRunning,
        onPress: download.runAction,
      }}
    />
  );
}

export function MobileClockScreen(): ReactElement {
  const attendance = useEmployeeAttendance(useUser().employeeId ?? '');
  // Stores the month on the device, so that My month also opens offline.
  useOwnMonthQuery(getMonthOfDate(useToday()));
  return (
    <Screen isWide>
      <ClockHeader attendance={attendance} />
      {attendance ? <ClockContent attendance={attendance} /> : <UnavailableClock />}
    </Screen>
  );
}
