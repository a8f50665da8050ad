import type { MonthView } from '@tapsheet/core/api/months';
import { getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import { mergeLocalRecords } from '@tapsheet/core/use-cases/months/month-previews';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { IconButton } from '../../components/buttons/IconButton';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { ShareAttendanceSheetButton } from '../../components/files/ShareAttendanceSheetButton';
import { Screen } from '../../components/layout/Screen';
import type { RefreshHandler } from '../../components/layout/usePullToRefresh';
import { useNowMs, useToday } from '../../hooks/useNow';
import { useOwnMonthQuery } from '../../hooks/useOwnMonthQuery';
import { useLocalRecords } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/route-params';
import { RequestActionSheet } from './editing/RequestActionSheet';
import type { MonthAction } from './month/month-context';
import { getDefaultDate } from './month/month-figures';
import { MonthContent } from './month/MonthContent';
import { MonthNavigation } from './month/MonthNavigation';
import { MonthProvider } from './month/MonthProvider';
import { OwnTotals } from './totals/OwnTotals';

interface OwnMonthProps {
  serverView: MonthView;
  focusedDate: string | undefined;
  onRefresh: RefreshHandler;
}

function OwnMonth({ serverView, ...contentProps }: OwnMonthProps): ReactElement {
  const { t } = useTranslation();
  const view = mergeLocalRecords(serverView, useLocalRecords(serverView.employee.id), useNowMs());
  const defaultDate = getDefaultDate(view.summary.month, useToday());
  const [action, setAction] = useState<MonthAction>();
  const isOpen = view.summary.state === 'open';
  return (
    <MonthProvider view={view} mode={isOpen ? 'request' : 'read'} onAction={setAction}>
      <MonthContent Totals={OwnTotals} {...contentProps} />
      {isOpen && (
        <FloatingButton
          label={t('attendance.absence.request')}
          onPress={() => setAction({ kind: 'addAbsence', date: defaultDate })}
        />
      )}
      {action && <RequestActionSheet action={action} onClose={() => setAction(undefined)} />}
    </MonthProvider>
  );
}

export function MyMonthScreen({ navigation, route }: ScreenProps<'MyMonth'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const focusedDate = route.params?.date;
  const [month, setMonth] = useState(getMonthOfDate(focusedDate ?? today));
  const query = useOwnMonthQuery(month);
  const employeeId = query.currentData?.employee.id;
  return (
    <Screen
      isWide
      title={t('attendance.myMonth')}
      actions={
        <>
          <IconButton
            icon={Inbox}
            label={t('supervision.myRequests.title')}
            onPress={() => navigation.navigate('MyRequests')}
          />
          {employeeId !== undefined && (
            <ShareAttendanceSheetButton employeeId={employeeId} month={month} />
          )}
        </>
      }
    >
      <MonthNavigation month={month} onChange={setMonth} />
      <QueryView
        query={query}
        skeleton={<Skeleton summaryHeights={[226]} cardHeights={[68, 68, 68, 68]} rowCount={0} />}
      >
        {view => (
          <OwnMonth
            key={month}
            serverView={view}
            focusedDate={focusedDate}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
