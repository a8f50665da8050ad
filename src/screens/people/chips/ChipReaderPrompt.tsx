import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RingedIcon } from '../../../components/punch/RingedIcon';
import { Text } from '../../../components/text/Text';
import { useNfcStatus } from '../../../hooks/useNfc';
import { useServices } from '../../../hooks/useRuntime';
import { spacing } from '../../../themes/tokens';

/** Asks for a chip, or says why the device cannot read one. */
export function ChipReaderPrompt({ isSaving }: { isSaving: boolean }): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const status = useNfcStatus() ?? 'enabled';
  const title = t(`people.enrolment.${status}.title`);
  const message = t(`people.enrolment.${status}.message`);
  if (status !== 'enabled') {
    const action = { label: t('people.enrolment.openSettings'), onPress: nfc.openSettings };
    return (
      <EmptyState
        icon={Nfc}
        tone="warning"
        title={title}
        message={message}
        action={status === 'disabled' ? action : undefined}
      />
    );
  }
  return (
    <View style={styles.prompt}>
      <RingedIcon icon={Nfc} size={192} isPulsing />
      <Text role="heading" variant="title" align="center">
        {isSaving ? t('people.enrolment.saving') : title}
      </Text>
      <Text tone="neutral" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
