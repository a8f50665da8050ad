import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isUnreachable, toApiFailure } from '../../services/api/api-failure';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';

/** Sits above a button that writes, and says why it is disabled or why the last attempt failed. */
export function WriteStatus({ error }: { error?: unknown }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    const isUnconfirmed = isUnreachable(toApiFailure(error));
    const message = t(isUnconfirmed ? 'common.unconfirmedWrite' : 'common.offlineWrite');
    return <Notice tone="warning" icon={CloudOff} message={message} />;
  }
  return <ErrorNotice error={error} />;
}
