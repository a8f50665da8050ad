import type { Job } from '@tapsheet/core/model/catalog';
import { filterByQuery } from '@tapsheet/core/text';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { NoSearchResult } from '../../../components/feedback/NoSearchResult';
import { SearchField } from '../../../components/inputs/SearchField';
import { IconBadge } from '../../../components/lists/IconBadge';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useColors } from '../../../themes/theme-context';
import { radius, sizes, spacing } from '../../../themes/tokens';
import { TerminalText } from '../TerminalText';

interface JobPickerProps {
  jobs: Job[];
  onSelect: (job: Job) => void;
  onQueryChange: () => void;
}

export function JobPicker({ jobs, onSelect, onQueryChange }: JobPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isTablet = useIsTablet();
  const [query, setQuery] = useState('');
  const columnCount = isTablet ? 2 : 1;

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    onQueryChange();
  }

  function renderJob({ item: job }: { item: Job }): ReactElement {
    return (
      <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        <Touchable
          label={`${job.name}, ${job.code}`}
          onPress={() => onSelect(job)}
          style={[styles.job, { backgroundColor: colors.surface }]}
        >
          <IconBadge icon={ClipboardList} tone="success" size={44} />
          <View style={styles.fill}>
            <TerminalText variant="label" numberOfLines={2}>
              {job.name}
            </TerminalText>
            <TerminalText variant="caption" tone="neutral">
              {job.code}
            </TerminalText>
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={[styles.header, isTablet && styles.tabletHeader]}>
        <TerminalText role="heading" variant="lead" weight="medium" style={isTablet && styles.fill}>
          {t('terminal.punch.chooseJob')}
        </TerminalText>
        <View style={isTablet && styles.fill}>
          <SearchField isLarge query={query} onChange={changeQuery} />
        </View>
      </View>
      <FlatList
        // FlatList cannot change its column count while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={filterByQuery(jobs, query, job => `${job.code} ${job.name}`)}
        keyExtractor={job => job.id}
        renderItem={renderJob}
        ListEmptyComponent={<NoSearchResult query={query} />}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        style={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picker: { flex: 1, gap: spacing.md },
  header: { gap: spacing.sm },
  tabletHeader: { flexDirection: 'row', alignItems: 'center' },
  list: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
  job: {
    flexGrow: 1,
    minHeight: sizes.terminalTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
});
