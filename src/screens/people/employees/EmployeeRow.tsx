import type { EmployeeView } from '@tapsheet/core/api/employees';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/lists/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { Text, type TextProps } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTablet } from '../../../hooks/useIsTablet';
import type { Tone } from '../../../themes/colors';
import { spacing } from '../../../themes/tokens';

function Cell(props: TextProps): ReactElement {
  return <Text tone="neutral" numberOfLines={2} style={styles.cell} {...props} />;
}

/** The headings above the columns that `EmployeeRow` has on a tablet. */
export function EmployeeColumnHeadings({ isArchive }: { isArchive: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.headings}>
      <Cell variant="caption">{t('people.employee.title')}</Cell>
      <View style={styles.cells}>
        <Cell variant="caption">{t('common.centre')}</Cell>
        <Cell variant="caption" align="right">
          {t('people.terms.hourlyRate')}
        </Cell>
        <Cell variant="caption" align="right">
          {t('people.terms.dailyFund')}
        </Cell>
        <Cell variant="caption" align="right" style={styles.wideCell}>
          {t(isArchive ? 'people.employee.employment' : 'people.chips.chip')}
        </Cell>
      </View>
    </View>
  );
}

interface EmployeeRowProps {
  employee: EmployeeView;
  centreName: string | undefined;
  /** Null when the employee has no chip, undefined until that is known. */
  chipUid: string | null | undefined;
  onPress: () => void;
}

export function EmployeeRow({
  employee,
  centreName,
  chipUid,
  onPress,
}: EmployeeRowProps): ReactElement {
  const { name, photoRef, personalNo, hourlyRate, dailyFundHours } = employee;
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney } = useFormatters();
  const isTablet = useIsTablet();

  function getStatus(): { label: string; tone: Tone } | undefined {
    if (employee.archived && employee.employedUntil) {
      const date = formatDate(employee.employedUntil);
      return { label: t('people.terms.until', { date }), tone: 'neutral' };
    }
    return chipUid === null ? { label: t('people.chips.none'), tone: 'warning' } : undefined;
  }

  const status = getStatus();
  const summary = compact([personalNo, centreName]).join(' · ');
  const rowProps = { leading: <Avatar name={name} photoRef={photoRef} />, title: name, onPress };
  if (!isTablet) {
    return <ListRow {...rowProps} subtitle={summary} badge={status} trailing={status && null} />;
  }
  return (
    <ListRow
      {...rowProps}
      aria-label={compact([name, summary, status?.label]).join(', ')}
      subtitle={personalNo}
      trailing={
        <View style={styles.cells}>
          <Cell>{centreName}</Cell>
          <Cell align="right">{hourlyRate !== undefined && formatMoney(hourlyRate, 2)}</Cell>
          <Cell align="right">
            {dailyFundHours !== undefined && formatDuration(dailyFundHours)}
          </Cell>
          <Cell align="right" tone={status?.tone ?? 'neutral'} style={styles.wideCell}>
            {status?.label ?? chipUid}
          </Cell>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row' },
  cells: { width: '64%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cell: { flex: 1 },
  wideCell: { flex: 1.5 },
});
