import { compact } from 'es-toolkit';
import FileCheck from 'lucide-react-native/icons/file-check';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { CardList } from '../../../components/lists/CardList';
import { IconBadge } from '../../../components/lists/IconBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePayrollContext } from '../payroll-context';

const BADGE_BY_ACTION = {
  close: { icon: Lock, tone: 'success' },
  reopen: { icon: LockOpen, tone: 'warning' },
  export: { icon: Send, tone: 'info' },
  fileExport: { icon: FileCheck, tone: 'info' },
} as const;

export function LogSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { log } = usePayrollContext().payroll;
  return (
    <Sheet title={t('payroll.log.title')} onClose={onClose} hasOwnScroll>
      <CardList
        items={log}
        getKey={entry => entry.id}
        renderRow={({ action, centreName, userName, at }) => (
          <ListRow
            leading={<IconBadge {...BADGE_BY_ACTION[action]} />}
            title={compact([t(`payroll.log.actions.${action}`), centreName]).join(' · ')}
            subtitle={`${formatDateTime(at)} · ${userName}`}
          />
        )}
        emptyState={
          <EmptyState
            icon={History}
            title={t('payroll.log.emptyTitle')}
            message={t('payroll.log.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
