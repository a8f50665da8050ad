import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/lists/Badge';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useSyncStatus } from '../../../hooks/useSync';
import { spacing } from '../../../themes/tokens';

export function StatusBadges(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  const { pendingCount, failedCount } = useSyncStatus();
  const connectionLabel = compact([
    !isOnline && t('terminal.status.offline'),
    pendingCount > 0 && t('terminal.status.waiting', { count: pendingCount }),
  ]).join(' · ');
  return (
    <View aria-live="polite" style={styles.badges}>
      {connectionLabel !== '' && (
        <Badge label={connectionLabel} tone="warning" hasDot isLarge={isTablet} />
      )}
      {failedCount > 0 && (
        <Badge
          label={t('terminal.status.failed', { count: failedCount })}
          tone="danger"
          hasDot
          isLarge={isTablet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
