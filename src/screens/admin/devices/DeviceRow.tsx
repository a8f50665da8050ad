import type { DeviceView } from '@tapsheet/core/api/devices';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Badge } from '../../../components/lists/Badge';
import { IconBadge } from '../../../components/lists/IconBadge';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Tone } from '../../../themes/colors';
import { useColors } from '../../../themes/theme-context';
import { spacing } from '../../../themes/tokens';

const ICON_BY_MODE = { terminal: Tablet, mobile: Smartphone };
const TONE_BY_LOCK_LEVEL = { locked: 'success', pinned: 'info', none: 'warning' } as const;

function listBadges(t: TFunction, device: DeviceView): { label: string; tone: Tone }[] {
  const { mode, revoked, isOffline, pendingCount } = device;
  const lockLevel = mode === 'terminal' && !revoked ? device.lockLevel : null;
  return compact([
    revoked && { label: t('admin.devices.revoked'), tone: 'neutral' },
    isOffline && { label: t('admin.devices.offline'), tone: 'danger' },
    pendingCount > 0 && {
      label: t('admin.devices.waiting', { count: pendingCount }),
      tone: 'warning',
    },
    lockLevel && {
      label: t(`admin.devices.lockLevels.${lockLevel}`),
      tone: TONE_BY_LOCK_LEVEL[lockLevel],
    },
  ]);
}

interface DeviceRowProps {
  device: DeviceView;
  nowMs: number;
  onPress?: () => void;
}

/** A device with everything that it last reported. */
export function DeviceRow({ device, nowMs, onPress }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatAge } = useFormatters();
  const { name, mode, userName, appVersion, lastSeen } = device;
  const badges = listBadges(t, device);
  const captions = [
    compact([
      userName ?? t(`admin.devices.modes.${mode}`),
      appVersion && t('admin.devices.version', { version: appVersion }),
    ]).join(' · '),
    lastSeen
      ? t('admin.devices.lastSeen', { age: formatAge(lastSeen, nowMs) })
      : t('admin.devices.neverSeen'),
  ];
  const content = (
    <>
      <IconBadge
        icon={ICON_BY_MODE[mode]}
        tone={device.revoked || device.isOffline ? 'neutral' : 'success'}
      />
      <View style={styles.texts}>
        <Text weight="medium">{name}</Text>
        {captions.map(caption => (
          <Text key={caption} variant="caption" tone="neutral">
            {caption}
          </Text>
        ))}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={[name, ...captions, ...badges.map(badge => badge.label)].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <ChevronRight size={20} color={colors.toneText.neutral} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
