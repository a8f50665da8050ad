import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useListPresenceQuery } from '../../redux/api/supervision-endpoints';
import { useColors } from '../../themes/theme-context';
import { spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Card } from '../layout/Card';
import { formatStat, StatRow } from '../layout/StatRow';
import { countPresenceStatus, PRESENCE_STATUSES, TONE_BY_PRESENCE_STATUS } from './presence-status';

/** The live counts of one centre, or with null of all the user's centres. Opens the board. */
export function PresenceSummaryCard({ centreId }: { centreId: string | null }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { data } = useListPresenceQuery(undefined, useFocusedPolling());
  const items = data?.items.filter(item =>
    centreId === null ? item.isManaged : item.centreId === centreId,
  );
  const stats = PRESENCE_STATUSES.map(status => ({
    label: t(`supervision.presence.statuses.${status}`),
    value: items ? String(countPresenceStatus(items, status)) : '–',
    tone: status === 'out' ? undefined : TONE_BY_PRESENCE_STATUS[status],
  }));
  return (
    <Card isFlush>
      <Touchable
        label={[t('supervision.presence.title'), ...stats.map(formatStat)].join(', ')}
        onPress={() => navigation.navigate('Presence', { centreId })}
        style={styles.row}
      >
        <View style={styles.stats}>
          <StatRow stats={stats} />
        </View>
        <ChevronRight size={20} color={colors.toneText.neutral} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  stats: { flex: 1 },
});
