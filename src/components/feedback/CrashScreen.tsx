import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalSession } from '../../hooks/useSession';
import { useTimeout } from '../../hooks/useTimeout';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

const TERMINAL_RETRY_DELAY_MS = 3000;

/** A terminal is unattended, so it retries by itself. */
export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isTerminal = useOptionalSession()?.caller.kind === 'terminal';

  useTimeout(onRetry, TERMINAL_RETRY_DELAY_MS, isTerminal);

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('terminal.crash.title')}
        message={t(isTerminal ? 'terminal.crash.terminalMessage' : 'terminal.crash.message')}
        action={
          isTerminal ? undefined : { label: t('common.retry'), icon: RefreshCw, onPress: onRetry }
        }
      />
    </Screen>
  );
}
