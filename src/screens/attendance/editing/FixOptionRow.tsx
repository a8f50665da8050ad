import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '../../../components/attendance/record-appearance';
import { OptionRow } from '../../../components/lists/OptionRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMonthContext } from '../month/month-context';
import type { FixOption } from './fix-steps';

interface FixOptionRowProps {
  option: FixOption;
  isSelected: boolean;
  onSelect: () => void;
}

export function FixOptionRow({ option, isSelected, onSelect }: FixOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDate } = useFormatters();
  const { interruptionTypes } = useMonthContext().view.calculationInput;
  const { fix, record } = option;

  function getSubtitle(): string {
    if (record) {
      return `${describeRecord(t, record, interruptionTypes).label} · ${formatDateTime(record.at)}`;
    }
    return fix.kind === 'enableOvernightShifts'
      ? t('attendance.fix.overnightHint', { date: formatDate(fix.validFrom) })
      : t('attendance.fix.proposedTimeHint');
  }

  return (
    <OptionRow
      title={t(`attendance.fix.titles.${fix.kind}`)}
      subtitle={getSubtitle()}
      isSelected={isSelected}
      onPress={onSelect}
    />
  );
}
