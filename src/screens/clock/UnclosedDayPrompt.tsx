import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { CorrectionRequestSheet } from '../../components/supervision/CorrectionRequestSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { EmployeeAttendance } from '../../services/sync/sync-engine';
import { useUnclosedDay } from './useUnclosedDay';

/** Opens a filled-in request for a forgotten departure, and My month for any other fix. */
export function UnclosedDayPrompt({
  attendance,
}: {
  attendance: EmployeeAttendance;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayMonth } = useFormatters();
  const unclosedDay = useUnclosedDay(attendance.employee);
  const [openDate, setOpenDate] = useState<string>();

  if (attendance.state.isPastDeadline) {
    return <Notice tone="warning" message={t('terminal.punch.pastDeadline')} />;
  }
  if (!unclosedDay) {
    return null;
  }
  const { date, fix } = unclosedDay;
  const canReportDeparture = fix.kind === 'addDeparture';
  const findingText = t(
    fix.flag === 'openInterruption'
      ? 'terminal.punch.openInterruption'
      : 'terminal.punch.missingDeparture',
    { date: formatDayMonth(date) },
  );
  return (
    <>
      <Notice
        tone="danger"
        icon={TriangleAlert}
        message={`${findingText} ${t(canReportDeparture ? 'clock.reportDeparture' : 'clock.askToFix')}`}
        onPress={() =>
          canReportDeparture ? setOpenDate(date) : navigation.navigate('MyMonth', { date })
        }
      />
      {canReportDeparture && openDate === date && (
        <CorrectionRequestSheet
          initialValues={{ type: 'departure', at: fix.at }}
          onClose={() => setOpenDate(undefined)}
        />
      )}
    </>
  );
}
