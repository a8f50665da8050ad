import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNfcStatus } from '../../hooks/useNfc';
import { useServices } from '../../hooks/useRuntime';
import { EmptyState } from '../feedback/EmptyState';

/** Asks for a chip, or says why the device cannot read one. */
export function ChipReaderPrompt({ isSaving }: { isSaving: boolean }): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const status = useNfcStatus() ?? 'enabled';
  const settingsAction = { label: t('people.enrolment.openSettings'), onPress: nfc.openSettings };
  return (
    <EmptyState
      icon={Nfc}
      tone={status === 'enabled' ? 'success' : 'warning'}
      title={t(isSaving ? 'people.enrolment.saving' : `people.enrolment.${status}.title`)}
      message={t(`people.enrolment.${status}.message`)}
      action={status === 'disabled' ? settingsAction : undefined}
    />
  );
}
