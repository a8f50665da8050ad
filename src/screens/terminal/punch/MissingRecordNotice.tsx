import type { PunchState } from '@tapsheet/core/timesheet/punch-state';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useFormatters } from '../../../hooks/useFormatters';

export function MissingRecordNotice({ state }: { state: PunchState }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  if (state.isPastDeadline) {
    return <Notice tone="warning" message={t('terminal.punch.pastDeadline')} />;
  }
  if (!state.missing) {
    return null;
  }
  const findingText = t(`terminal.punch.${state.missing.flag}`, {
    date: formatDayMonth(state.missing.date),
  });
  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      message={`${findingText} ${t('terminal.punch.tellSupervisor')}`}
    />
  );
}
