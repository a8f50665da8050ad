import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import { IconBadge } from '../../../components/lists/IconBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Text } from '../../../components/text/Text';
import { useColors } from '../../../themes/theme-context';
import { radius, spacing } from '../../../themes/tokens';

const PROVISIONING_COMMAND = 'adb shell dpm set-device-owner com.tapsheet/.kiosk.AdminReceiver';

/** Says whether the terminal will be locked or only pinned, and how to get the full lock. */
export function LockLevelCard({ isDeviceOwner }: { isDeviceOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { lockLevel, icon, tone } = isDeviceOwner
    ? ({ lockLevel: 'locked', icon: LockKeyhole, tone: 'success' } as const)
    : ({ lockLevel: 'pinned', icon: Pin, tone: 'warning' } as const);
  return (
    <Section title={t('terminal.setup.lock')}>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon={icon} tone={tone} />}
          title={t(`terminal.setup.${lockLevel}Title`)}
          subtitle={t(`terminal.setup.${lockLevel}Message`)}
        />
        {!isDeviceOwner && (
          <View style={styles.provisioning}>
            <Text variant="caption" tone="neutral">
              {t('terminal.setup.provisioning')}
            </Text>
            <View style={[styles.command, { backgroundColor: colors.background }]}>
              <Text variant="caption" weight="medium" selectable>
                {PROVISIONING_COMMAND}
              </Text>
            </View>
          </View>
        )}
      </RowGroup>
      <Notice message={t('terminal.setup.exitHint')} />
    </Section>
  );
}

const styles = StyleSheet.create({
  provisioning: { gap: spacing.sm, padding: spacing.lg },
  command: { padding: spacing.md, borderRadius: radius.small },
});
