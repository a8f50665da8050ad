import type { EmployeeMonth, MonthView } from '@tapsheet/core/api/months';
import { isEmployedInMonth } from '@tapsheet/core/timesheet/employment';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { ShareAttendanceSheetButton } from '../../components/files/ShareAttendanceSheetButton';
import { Screen } from '../../components/layout/Screen';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/route-params';
import { useGetEmployeeMonthQuery } from '../../redux/api/attendance-endpoints';
import { EditActionSheet } from './editing/EditActionSheet';
import type { MonthAction } from './month/month-context';
import { getDefaultDate } from './month/month-figures';
import { MonthContent } from './month/MonthContent';
import { MonthNavigation } from './month/MonthNavigation';
import { MonthProvider } from './month/MonthProvider';
import { EmployeeTotals } from './totals/EmployeeTotals';

function canAddEntries(data: EmployeeMonth | undefined): boolean {
  return (
    data?.canEdit === true && isEmployedInMonth(data.calculationInput.employee, data.summary.month)
  );
}

export function EmployeeMonthScreen({
  navigation,
  route,
}: ScreenProps<'EmployeeMonth'>): ReactElement {
  const { employeeId, month, date, isFixOpen } = route.params;
  const { t } = useTranslation();
  const defaultDate = getDefaultDate(month, useToday());
  const query = useGetEmployeeMonthQuery({ employeeId, month });
  const [selectedAction, setSelectedAction] = useState<MonthAction>();
  const hasLinkedFix = isFixOpen && date !== undefined && query.currentData?.canEdit;
  const action = selectedAction ?? (hasLinkedFix ? { kind: 'fixDay', date } : undefined);

  function closeAction(): void {
    setSelectedAction(undefined);
    navigation.setParams({ isFixOpen: false });
  }

  function renderMonth(view: MonthView): ReactElement {
    return (
      <MonthProvider view={view} mode={view.canEdit ? 'edit' : 'read'} onAction={setSelectedAction}>
        <MonthContent
          key={`${month}/${date}`}
          Totals={EmployeeTotals}
          focusedDate={date}
          onRefresh={query.refetch}
        />
        {canAddEntries(view) && (
          <FloatingButton
            label={t('attendance.record.add')}
            onPress={() => setSelectedAction({ kind: 'addRecord', date: defaultDate })}
          />
        )}
        {action && <EditActionSheet action={action} onClose={closeAction} />}
      </MonthProvider>
    );
  }

  return (
    <Screen
      isWide
      title={query.data?.employee.name ?? t('attendance.overview.title')}
      subtitle={query.data?.employee.centreName}
      actions={
        <>
          {canAddEntries(query.currentData) && (
            <IconButton
              icon={CalendarPlus}
              label={t('attendance.absence.add')}
              onPress={() => setSelectedAction({ kind: 'addAbsence', date: defaultDate })}
            />
          )}
          {query.currentData?.summary && (
            <ShareAttendanceSheetButton employeeId={employeeId} month={month} />
          )}
        </>
      }
    >
      <MonthNavigation
        month={month}
        onChange={nextMonth => navigation.setParams({ month: nextMonth, date: undefined })}
      />
      <QueryView
        query={query}
        skeleton={<Skeleton summaryHeights={[200]} cardHeights={[68, 68, 68, 68]} rowCount={0} />}
      >
        {data =>
          data.summary ? (
            renderMonth(data)
          ) : (
            <EmptyState
              icon={Lock}
              title={t('attendance.month.otherCentreTitle', { centre: data.employee.centreName })}
              message={t('attendance.month.otherCentreMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
