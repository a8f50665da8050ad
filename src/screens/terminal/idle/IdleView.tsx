import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../../../components/brand/Logo';
import { LanguageSwitch } from '../../../components/inputs/LanguageSwitch';
import { SyncBadges } from '../../../components/punch/SyncBadges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useKioskLock, useKioskLockState } from '../../../hooks/useKioskLock';
import { useServices } from '../../../hooks/useRuntime';
import { useIsDemo, useSession } from '../../../hooks/useSession';
import { spacing } from '../../../themes/tokens';
import { TerminalButton } from '../TerminalButton';
import { TerminalText } from '../TerminalText';
import { useTerminalLayout } from '../useTerminalLayout';
import { KioskClock } from './KioskClock';
import { ReaderPrompt } from './ReaderPrompt';
import { SampleChips } from './SampleChips';

/** Appears after a temporary unlock, and when someone has removed the app's rights. */
function LockButton(): ReactElement | null {
  const { t } = useTranslation();
  const { kiosk } = useServices();
  const kioskLock = useKioskLock();
  const lockState = useKioskLockState();
  const { runAction } = useAsyncAction(async () => {
    await kiosk.requestAdminRights(t('terminal.lock.rightsExplanation'));
    await kioskLock.applyLock();
  });
  return lockState === 'suspended' || lockState === 'refused' ? (
    <TerminalButton
      label={t('terminal.lock.lockNow')}
      icon={LockKeyhole}
      variant="danger"
      onPress={runAction}
    />
  ) : null;
}

interface IdleViewProps {
  onOpenMenu: () => void;
  onTurnOnNfc: () => void;
  onSampleChip: (uid: string) => void;
}

export function IdleView({ onOpenMenu, onTurnOnNfc, onSampleChip }: IdleViewProps): ReactElement {
  const { caller } = useSession();
  const isDemo = useIsDemo();
  const isTablet = useIsTablet();
  const { isLandscape, scaleSize } = useTerminalLayout();
  const padding = { paddingHorizontal: scaleSize(32), paddingTop: scaleSize(28) };
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        <View style={styles.header}>
          <Logo size={scaleSize(44)} />
          <TerminalText variant="label" numberOfLines={2} style={styles.fill}>
            {caller.kind === 'terminal' && caller.device.name}
          </TerminalText>
          <SyncBadges isLarge={isTablet} />
        </View>
        <View style={[styles.body, isLandscape && styles.landscapeBody]}>
          <KioskClock onLongPress={onOpenMenu} />
          <ReaderPrompt onTurnOnNfc={onTurnOnNfc} />
        </View>
        {isDemo && <SampleChips onPress={onSampleChip} />}
        <View style={[styles.footer, !isLandscape && styles.portraitFooter]}>
          <LanguageSwitch isLarge />
          <LockButton />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  landscapeBody: { flexDirection: 'row', justifyContent: 'space-around', gap: spacing.xl },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  portraitFooter: { flexDirection: 'column-reverse' },
});
