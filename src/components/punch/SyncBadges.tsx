import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../lists/Badge';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSync';
import { spacing } from '../../themes/tokens';

/** Empty while the device is online and has sent every punch. */
export function SyncBadges({ isLarge }: { isLarge?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useSyncStatus();
  const connectionLabel = compact([
    !isOnline && t('terminal.status.offline'),
    pendingCount > 0 && t('terminal.status.waiting', { count: pendingCount }),
  ]).join(' · ');
  return (
    <View accessible aria-live="polite" style={styles.badges}>
      {connectionLabel !== '' && (
        <Badge label={connectionLabel} tone="warning" hasDot isLarge={isLarge} />
      )}
      {failedCount > 0 && (
        <Badge
          label={t('terminal.status.failed', { count: failedCount })}
          tone="danger"
          hasDot
          isLarge={isLarge}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
