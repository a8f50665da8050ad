import type { AbsentColleague } from '@tapsheet/core/api/approvals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../themes/tokens';

const COLLAPSED_ROW_COUNT = 4;

export function AbsentColleagues({ colleagues }: { colleagues: AbsentColleague[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleColleagues = isExpanded ? colleagues : colleagues.slice(0, COLLAPSED_ROW_COUNT);
  const isEmpty = colleagues.length === 0;
  return (
    <View style={styles.list}>
      <Text variant="caption" tone={isEmpty ? 'neutral' : 'warning'}>
        {t(isEmpty ? 'supervision.inbox.nobodyAway' : 'supervision.inbox.alsoAway')}
      </Text>
      {visibleColleagues.map(({ name, startDate, endDate, isApproved }, index) => {
        const dates = formatDateRange(startDate, endDate);
        return (
          <View key={index} accessible style={styles.row}>
            <Text>{name}</Text>
            <Text tone="neutral">
              {isApproved ? dates : t('supervision.inbox.onlyRequested', { dates })}
            </Text>
          </View>
        );
      })}
      {visibleColleagues.length < colleagues.length && (
        <Button
          isCompact
          variant="plain"
          label={t('supervision.inbox.showAll', { totalCount: colleagues.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
