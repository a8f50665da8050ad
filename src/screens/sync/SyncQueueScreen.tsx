import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { SyncQueueList } from '../../components/sync/SyncQueueList';

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('sync.title')}>
      <SyncQueueList />
    </Screen>
  );
}
