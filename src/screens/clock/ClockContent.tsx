import { getNextActions, getOtherActions } from '@tapsheet/core/timesheet/next-actions';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { Columns } from '../../components/layout/Columns';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { Text } from '../../components/text/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCachedCatalogs, useSyncEngine } from '../../hooks/useSync';
import type { EmployeeAttendance } from '../../services/sync/sync-engine';
import { sizes, spacing } from '../../themes/tokens';
import { ClockSheets } from './ClockSheets';
import { JobRow } from './JobRow';
import { PunchButton } from './PunchButton';
import { QuickActions } from './QuickActions';
import { TodayCard } from './TodayCard';
import { TodayRecords } from './TodayRecords';
import { UnclosedDayPrompt } from './UnclosedDayPrompt';
import { useClockFlow } from './useClockFlow';
import { usePunchPermissions } from './usePunchPermissions';

export function ClockContent({ attendance }: { attendance: EmployeeAttendance }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const permissions = usePunchPermissions();
  const flow = useClockFlow(attendance.employee.id, permissions);
  const { interruptionTypes } = useCachedCatalogs();
  const [primaryAction, ...secondaryActions] = getNextActions(attendance.state, interruptionTypes);
  return (
    <ScrollContent onRefresh={engine.syncNow}>
      <Columns>
        <>
          <TodayCard attendance={attendance} />
          <PunchButton action={primaryAction} onPress={flow.selectPrimaryAction} />
          <QuickActions
            actions={secondaryActions}
            otherActions={isOnline ? [] : getOtherActions(attendance.state, interruptionTypes)}
            onSelect={flow.selectAction}
            onShowMore={actions => flow.showSheet({ kind: 'actions', actions })}
          />
          <JobRow flow={flow} attendance={attendance} />
        </>
        <>
          <UnclosedDayPrompt attendance={attendance} />
          {permissions.missingPermissions.map(({ name, status, resolveDenial }) => (
            <Notice
              key={name}
              tone="warning"
              icon={name === 'camera' ? CameraOff : MapPinOff}
              message={t(
                `clock.permissions.${name}.${status === 'blocked' ? 'blocked' : 'denied'}`,
              )}
              onPress={resolveDenial}
            />
          ))}
          <View style={styles.todayHeader}>
            <Text role="heading" variant="subtitle">
              {t('common.today')}
            </Text>
            <SyncIndicator />
          </View>
          <TodayRecords records={attendance.todayRecords} />
          <RowGroup>
            <ListRow
              icon={Inbox}
              title={t('supervision.myRequests.title')}
              onPress={() => navigation.navigate('MyRequests')}
            />
          </RowGroup>
        </>
      </Columns>
      <ClockSheets flow={flow} attendance={attendance} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  todayHeader: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
});
