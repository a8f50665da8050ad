import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUser } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSync';

/** Renders nothing for a user who is linked to no employee. */
export function OwnAttendanceLinks(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, employeeId } = useUser();
  const { unsentCount, failedCount } = useSyncStatus();
  const isManager = role !== 'employee';
  if (employeeId === null) {
    return null;
  }
  return (
    <RowGroup>
      {isManager && (
        <ListRow
          icon={Clock}
          title={t('settings.mobileClock')}
          onPress={() => navigation.navigate('MobileClock', undefined, { pop: true })}
        />
      )}
      {isManager && (
        <ListRow
          icon={CalendarDays}
          title={t('clock.myMonth')}
          onPress={() => navigation.navigate('MyMonth')}
        />
      )}
      <ListRow
        icon={CloudUpload}
        title={t('sync.title')}
        value={unsentCount === 0 ? '0' : undefined}
        badge={
          unsentCount > 0
            ? { label: String(unsentCount), tone: failedCount > 0 ? 'danger' : 'warning' }
            : undefined
        }
        onPress={() => navigation.navigate('SyncQueue')}
      />
    </RowGroup>
  );
}
