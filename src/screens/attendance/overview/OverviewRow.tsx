import type { InterruptionType } from '@tapsheet/core/model/catalog';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBalanceTone } from '../../../components/attendance/record-appearance';
import { Touchable } from '../../../components/buttons/Touchable';
import { Avatar } from '../../../components/lists/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { TONE_BY_PRESENCE_STATUS } from '../../../components/supervision/presence-status';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { spacing } from '../../../themes/tokens';
import { listAbsenceStats, sumAbsenceHours } from '../absence-hours';
import { getDisplayedBalanceH } from '../month/month-figures';
import { TextParts, toTextPart, type TextPart } from '../TextParts';
import type { OverviewRowData } from './useOverviewRows';

const COLUMNS = ['worked', 'absence', 'fund', 'balance'] as const;

interface OverviewRowProps {
  row: OverviewRowData;
  today: string;
  interruptionTypes: InterruptionType[];
  onPress: () => void;
}

export function OverviewColumnHeadings(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.headings}>
      <Text variant="caption" tone="neutral" style={styles.texts}>
        {t('common.roles.employee')}
      </Text>
      {COLUMNS.map(column => (
        <Text
          key={column}
          variant="caption"
          tone="neutral"
          numberOfLines={1}
          align="right"
          style={styles.cell}
        >
          {t(`common.figures.${column}`)}
        </Text>
      ))}
    </View>
  );
}

/** On a phone the balance is the only column, and the other figures are in the caption. */
export function OverviewRow({
  row,
  today,
  interruptionTypes,
  onPress,
}: OverviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatBalance } = useFormatters();
  const isTablet = useIsTablet();
  const { person, summary, centreName, presence } = row;
  const presenceText = presence && t(`supervision.presence.statuses.${presence}`);
  const avatar = <Avatar {...person} dotTone={presence && TONE_BY_PRESENCE_STATUS[presence]} />;
  if (!summary) {
    const subtitle = compact([centreName, presenceText]).join(' · ');
    return <ListRow leading={avatar} title={person.name} subtitle={subtitle} onPress={onPress} />;
  }

  const balanceH = getDisplayedBalanceH(summary, today);
  const values = {
    worked: formatDuration(summary.workedH),
    absence: formatDuration(sumAbsenceHours(summary.absenceH)),
    fund: formatDuration(summary.fundH),
    balance: formatBalance(balanceH),
  };
  const count = summary.flaggedDayCount;
  const notes = compact<TextPart | false>([
    count > 0 && { text: t('attendance.overview.daysToFix', { count }), tone: 'danger' },
    ...listAbsenceStats(t, formatDuration, summary.absenceH, interruptionTypes).map(toTextPart),
    summary.state !== 'open' && { text: t('attendance.overview.closed') },
  ]);
  const leadingTexts = isTablet
    ? compact([person.personalNo, centreName])
    : [t('attendance.overview.workedOfFund', values)];
  const figureTexts = COLUMNS.map(column => `${t(`common.figures.${column}`)} ${values[column]}`);
  const label = compact([
    person.name,
    ...figureTexts,
    ...notes.map(note => note.text),
    presenceText,
  ]);

  return (
    <Touchable label={label.join(', ')} onPress={() => onPress()} style={styles.row}>
      {avatar}
      <View style={styles.texts}>
        <Text weight="medium">{person.name}</Text>
        <TextParts parts={[...leadingTexts.map(text => ({ text })), ...notes]} />
      </View>
      {COLUMNS.filter(column => isTablet || column === 'balance').map(column => (
        <Text
          key={column}
          variant="subtitle"
          weight={column === 'balance' ? 'medium' : 'regular'}
          tone={column === 'balance' ? getBalanceTone(balanceH) : undefined}
          align="right"
          style={isTablet && styles.cell}
        >
          {values[column]}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  headings: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  cell: { width: '13%' },
});
