import type { CompanyOverview } from '@tapsheet/core/api/company';
import { compact } from 'es-toolkit';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { IconBadge } from '../../../components/lists/IconBadge';
import { Text } from '../../../components/text/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTablet } from '../../../hooks/useIsTablet';
import type { Tone } from '../../../themes/colors';
import { useColors } from '../../../themes/theme-context';
import { radius, spacing, typography } from '../../../themes/tokens';

const TONE_BY_MONTH_STATE = {
  open: 'neutral',
  closed: 'info',
  exported: 'success',
  exportFailed: 'danger',
} as const;

interface TileProps {
  label: string;
  icon: ReactElement;
  /** Undefined until the overview is loaded. */
  figure: { value: string; caption: string; tone: Tone } | undefined;
  onPress: () => void;
}

function Tile({ label, icon, figure, onPress }: TileProps): ReactElement {
  const colors = useColors();
  // A phone's tile is too narrow for a month name in the display size.
  const isTablet = useIsTablet();
  return (
    <Touchable
      label={compact([label, figure && `${figure.value} ${figure.caption}`]).join(', ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      {icon}
      <View style={[styles.figure, isTablet && styles.tabletFigure]}>
        {figure ? (
          <>
            <Text variant={isTablet ? 'display' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
              {figure.value}
            </Text>
            <Text variant={isTablet ? 'body' : 'caption'} tone={figure.tone}>
              {figure.caption}
            </Text>
          </>
        ) : (
          <View style={[styles.placeholder, { backgroundColor: colors.border }]} />
        )}
      </View>
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function HomeTiles({ overview }: { overview: CompanyOverview | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMonthName } = useFormatters();
  const { presence, payroll } = overview ?? {};
  return (
    <View style={styles.row}>
      <Tile
        label={t('admin.home.attendance')}
        icon={<IconBadge icon={Users} tone="success" />}
        figure={
          presence && {
            value: t('admin.home.presentOf', presence),
            caption: t('admin.home.atWork'),
            tone: 'neutral',
          }
        }
        onPress={() => navigation.navigate('AttendanceOverview')}
      />
      <Tile
        label={t('admin.home.payroll')}
        icon={<IconBadge icon={Send} tone="info" />}
        figure={
          payroll && {
            value: formatMonthName(payroll.month),
            caption: t(`admin.home.monthStates.${payroll.state}`),
            tone: TONE_BY_MONTH_STATE[payroll.state],
          }
        }
        onPress={() => navigation.navigate('PayrollExport')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  figure: { minHeight: typography.title.lineHeight + typography.caption.lineHeight },
  tabletFigure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  label: { marginTop: 'auto' },
  placeholder: { width: '60%', height: 28, borderRadius: radius.small },
});
