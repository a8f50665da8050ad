import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '../../../components/attendance/record-appearance';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useColors } from '../../../themes/theme-context';
import { sizes } from '../../../themes/tokens';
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
  const colors = useColors();
  const { interruptionTypes } = useMonthContext().view.calculationInput;
  const { fix, record } = option;
  const Icon = isSelected ? CircleCheck : Circle;

  function getSubtitle(): string {
    if (record) {
      return `${describeRecord(t, record, interruptionTypes).label} · ${formatDateTime(record.at)}`;
    }
    return fix.kind === 'enableOvernightShifts'
      ? t('attendance.fix.overnightHint', { date: formatDate(fix.validFrom) })
      : t('attendance.fix.proposedTimeHint');
  }

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={t(`attendance.fix.titles.${fix.kind}`)}
      subtitle={getSubtitle()}
      trailing={
        <Icon size={sizes.icon} color={colors.toneText[isSelected ? 'success' : 'neutral']} />
      }
      onPress={onSelect}
    />
  );
}
