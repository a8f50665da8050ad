import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Nfc from 'lucide-react-native/icons/nfc';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../../components/lists/IconBadge';
import { RingedIcon } from '../../../components/punch/RingedIcon';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNfcStatus } from '../../../hooks/useNfc';
import { useIsDemo } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSync';
import type { Tone } from '../../../themes/colors';
import { spacing } from '../../../themes/tokens';
import { TerminalButton } from '../TerminalButton';
import { TerminalText } from '../TerminalText';
import { useTerminalLayout } from '../useTerminalLayout';

interface UnavailablePromptProps extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

function UnavailablePrompt({
  icon,
  tone,
  title,
  message,
  children,
}: UnavailablePromptProps): ReactElement {
  const { scaleSize } = useTerminalLayout();
  return (
    <View aria-live="polite" collapsable={false} style={styles.prompt}>
      <IconBadge icon={icon} tone={tone} size={scaleSize(136)} />
      <View style={styles.texts}>
        <TerminalText role="heading" variant="heading" align="center">
          {title}
        </TerminalText>
        <TerminalText variant="label" weight="regular" tone="neutral" align="center">
          {message}
        </TerminalText>
      </View>
      {children}
    </View>
  );
}

/** Asks for a chip, or says why none can be read. */
export function ReaderPrompt({ onTurnOnNfc }: { onTurnOnNfc: () => void }): ReactElement {
  const { t } = useTranslation();
  const { scaleSize } = useTerminalLayout();
  const nfcStatus = useNfcStatus();
  const { hasData, downloadFailureCode } = useSyncStatus();
  const isOnline = useIsOnline();
  const isDemo = useIsDemo();
  const isCompactHeight = useIsCompactHeight();

  if (nfcStatus === 'disabled' || (nfcStatus === 'unsupported' && !isDemo)) {
    const isDisabled = nfcStatus === 'disabled';
    return (
      <UnavailablePrompt
        icon={Nfc}
        tone="warning"
        title={t(isDisabled ? 'terminal.nfc.offTitle' : 'terminal.nfc.unsupportedTitle')}
        message={t('terminal.nfc.offMessage')}
      >
        {isDisabled && (
          <TerminalButton
            label={t('terminal.nfc.turnOn')}
            variant="primary"
            onPress={onTurnOnNfc}
          />
        )}
      </UnavailablePrompt>
    );
  }
  if (!hasData) {
    const isLoading = isOnline && downloadFailureCode === null;
    return (
      <UnavailablePrompt
        icon={isLoading ? CloudDownload : CloudOff}
        tone={isLoading ? 'neutral' : 'warning'}
        title={t(isLoading ? 'terminal.firstLoad.title' : 'terminal.firstLoad.failedTitle')}
        message={t(isLoading ? 'terminal.firstLoad.message' : 'terminal.firstLoad.failedMessage')}
      />
    );
  }
  return (
    <View style={styles.prompt}>
      {/* The demo leaves room for its banner and sample chips. */}
      <RingedIcon icon={Nfc} size={scaleSize(isDemo || isCompactHeight ? 200 : 310)} isPulsing />
      <TerminalText role="heading" variant="heading" weight="medium" align="center">
        {t('terminal.tapChip')}
      </TerminalText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexShrink: 1, alignItems: 'center', gap: spacing.lg },
  texts: { maxWidth: 400, gap: spacing.xs },
});
