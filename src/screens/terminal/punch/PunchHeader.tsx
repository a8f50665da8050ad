import { toHours } from '@tapsheet/core/timesheet/local-time';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/lists/Avatar';
import { Badge } from '../../../components/lists/Badge';
import { describePunchState } from '../../../components/punch/punch-appearance';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useCachedCatalogs } from '../../../hooks/useSync';
import type { EmployeeAttendance } from '../../../services/sync/sync-engine';
import { spacing } from '../../../themes/tokens';
import { TerminalText } from '../TerminalText';
import { useTerminalLayout } from '../useTerminalLayout';

/** A longer name does not fit two lines of a portrait window in the heading size. */
const MAX_HEADING_NAME_LENGTH = 24;

/** `children` is the camera preview, which on a phone replaces today's hours. */
export function PunchHeader({
  attendance: { employee, state, today },
  children,
}: PropsWithChildren<{ attendance: EmployeeAttendance }>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isTablet = useIsTablet();
  const { isLandscape, scaleSize } = useTerminalLayout();
  const isNameCompact = !isLandscape && employee.name.length > MAX_HEADING_NAME_LENGTH;
  const status = describePunchState(t, formatters, state, useCachedCatalogs().interruptionTypes);
  return (
    <View style={[styles.header, { gap: scaleSize(20) }]}>
      <Avatar
        name={employee.name}
        photoRef={employee.photoRef}
        size={scaleSize(84)}
        dotTone={status.tone}
      />
      <View style={styles.identity}>
        <TerminalText
          role="heading"
          variant={isNameCompact ? 'compactLabel' : 'heading'}
          weight="bold"
          numberOfLines={2}
        >
          {employee.name}
        </TerminalText>
        <Badge {...status} isLarge={isTablet} />
      </View>
      {(isTablet || !children) && (
        <View accessible>
          <TerminalText variant="caption" tone="neutral" align="right">
            {t('common.today')}
          </TerminalText>
          <TerminalText variant="heading" align="right">
            {formatters.formatDuration(toHours(today.workedMinutes))}
          </TerminalText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
