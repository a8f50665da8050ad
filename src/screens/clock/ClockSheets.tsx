import type { PunchAction } from '@tapsheet/core/timesheet/next-actions';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '../../components/attendance/record-appearance';
import { IconBadge } from '../../components/lists/IconBadge';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { getActionKey } from '../../components/punch/punch-appearance';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { AbsenceRequestSheet } from '../../components/supervision/AbsenceRequestSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useCachedCatalogs } from '../../hooks/useSync';
import type { EmployeeAttendance } from '../../services/sync/sync-engine';
import { JobSheet } from './JobSheet';
import { PhotoSheet } from './PhotoSheet';
import type { ClockFlow } from './useClockFlow';

interface ClockSheetsProps {
  flow: ClockFlow;
  attendance: EmployeeAttendance;
}

function ActionSheet({ flow, actions }: { flow: ClockFlow; actions: PunchAction[] }): ReactElement {
  const { t } = useTranslation();
  const { interruptionTypes } = useCachedCatalogs();
  return (
    <Sheet title={t('clock.moreTitle')} onClose={flow.closeSheet}>
      <RowGroup>
        {actions.map(action => {
          const { label, icon, tone } = describeRecord(t, action, interruptionTypes);
          return (
            <ListRow
              key={getActionKey(action)}
              title={label}
              leading={<IconBadge icon={icon} tone={tone} />}
              trailing={null}
              onPress={() => flow.selectAction(action)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

function HolidaySheet({ flow, action }: { flow: ClockFlow; action: PunchAction }): ReactElement {
  const { t } = useTranslation();
  const { label, tone } = describeRecord(t, action, useCachedCatalogs().interruptionTypes);
  return (
    <Sheet title={label} onClose={flow.closeSheet}>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon={Play} tone={tone} />}
          title={t('clock.holiday.startNow')}
          subtitle={t('clock.holiday.startNowHint')}
          trailing={null}
          onPress={() => flow.startPunch(action)}
        />
        <ListRow
          leading={<IconBadge icon={CalendarRange} tone={tone} />}
          title={t('clock.holiday.chooseDays')}
          subtitle={t('clock.holiday.chooseDaysHint')}
          onPress={() => flow.showSheet({ kind: 'absenceRequest', action })}
        />
      </RowGroup>
    </Sheet>
  );
}

/** Renders the sheet of the flow's current step. */
export function ClockSheets({ flow, attendance }: ClockSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { interruptionTypes } = useCachedCatalogs();
  const { sheet, closeSheet } = flow;
  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'actions':
      return <ActionSheet flow={flow} actions={sheet.actions} />;
    case 'holiday':
      return <HolidaySheet flow={flow} action={sheet.action} />;
    case 'job':
      return <JobSheet flow={flow} attendance={attendance} action={sheet.action} />;
    case 'absenceRequest':
      return (
        <AbsenceRequestSheet
          initialValues={{ interruptionTypeId: sheet.action.interruptionTypeId ?? undefined }}
          onClose={closeSheet}
        />
      );
    case 'repeat':
      return (
        <ConfirmSheet
          title={t('terminal.punch.alreadySaved', {
            action: describeRecord(t, sheet.recentPunch, interruptionTypes).label,
            time: formatTime(sheet.recentPunch.at),
          })}
          message={t('clock.repeatMessage')}
          confirmLabel={describeRecord(t, sheet.action, interruptionTypes).label}
          onConfirm={() => flow.startPunch(sheet.action)}
          onClose={closeSheet}
        />
      );
    case 'photo':
      return (
        <PhotoSheet
          isSaving={flow.isSaving}
          onSubmit={takePhoto => flow.savePunch({ ...sheet.request, takePhoto })}
          onClose={closeSheet}
        />
      );
  }
}
