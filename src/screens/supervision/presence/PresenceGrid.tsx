import type { PresenceItem } from '@tapsheet/core/api/presence';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePullToRefresh, type RefreshHandler } from '../../../components/layout/usePullToRefresh';
import { Text } from '../../../components/text/Text';
import { useInterruptionTypes } from '../../../hooks/useInterruptionTypes';
import { useToday } from '../../../hooks/useNow';
import { useColors } from '../../../themes/theme-context';
import { radius, sizes, spacing } from '../../../themes/tokens';
import { PresenceTile } from './PresenceTile';

const MIN_TILE_WIDTH = 108;

export interface PresenceSection {
  key: string;
  title: string;
  inCount: number;
  totalCount: number;
  items: PresenceItem[];
}

interface PresenceGridProps {
  sections: PresenceSection[];
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: RefreshHandler;
}

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, sizes.wideMaxWidth) - 2 * spacing.lg;
  return Math.max(2, Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale)));
}

/** A card of avatars for each centre, virtualized by row. */
export function PresenceGrid({
  sections,
  header,
  emptyState,
  onRefresh,
}: PresenceGridProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const interruptionTypes = useInterruptionTypes();
  const columnCount = useColumnCount();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <SectionList
      sections={sections.map(section => ({ ...section, data: chunk(section.items, columnCount) }))}
      keyExtractor={(_, index) => String(index)}
      renderSectionHeader={({ section: { title, inCount, totalCount } }) => (
        <View accessible role="heading" style={styles.sectionHeader}>
          <Text weight="medium" style={styles.sectionTitle}>
            {title}
          </Text>
          <Text variant="caption" tone="neutral">
            {t('supervision.presence.centreCount', { inCount, totalCount })}
          </Text>
        </View>
      )}
      renderItem={({ item: rowItems, index, section }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {rowItems.map(item => (
            <View key={item.employeeId} style={{ width: `${100 / columnCount}%` }}>
              <PresenceTile item={item} today={today} interruptionTypes={interruptionTypes} />
            </View>
          ))}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  sectionTitle: { flex: 1 },
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
