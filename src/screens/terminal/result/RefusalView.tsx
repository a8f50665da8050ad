import X from 'lucide-react-native/icons/x';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefusalReason } from '../useKioskFlow';
import { ResultFrame } from './ResultFrame';

// An unsaved punch costs wages, so its message stays longer.
const STORAGE_FAILURE_TIMEOUT_MS = 15_000;

const APPEARANCE_BY_REASON = {
  unknownChip: { icon: X, tone: 'danger' },
  notLoaded: { icon: CloudDownload, tone: 'warning' },
  storageFailure: { icon: TriangleAlert, tone: 'danger' },
} as const;

interface RefusalViewProps {
  reason: RefusalReason;
  onDone: () => void;
}

export function RefusalView({ reason, onDone }: RefusalViewProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCE_BY_REASON[reason];
  return (
    <ResultFrame
      tone={tone}
      icon={icon}
      title={t(`terminal.${reason}.title`)}
      message={t(`terminal.${reason}.message`)}
      timeoutMs={reason === 'storageFailure' ? STORAGE_FAILURE_TIMEOUT_MS : undefined}
      onDone={onDone}
    />
  );
}
