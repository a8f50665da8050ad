import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { CardList } from '../../../components/lists/CardList';
import { IconBadge } from '../../../components/lists/IconBadge';
import { useListEditsQuery, type EditSubject } from '../../../redux/api/attendance-endpoints';
import { EditLogRow } from './EditLogRow';
import { SheetButton } from './SheetButton';

function EditHistory({ subject, id }: EditSubject): ReactElement {
  const { t } = useTranslation();
  const query = useListEditsQuery({ subject, id });
  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={2} />}>
      {({ items }) => (
        <CardList
          items={[...items].reverse()}
          getKey={log => log.id}
          renderRow={log => <EditLogRow log={log} />}
          emptyState={<Notice message={t('attendance.history.empty')} />}
        />
      )}
    </QueryView>
  );
}

export function HistoryButton(props: EditSubject): ReactElement {
  const { t } = useTranslation();
  const title = t('attendance.history.title');
  return (
    <SheetButton label={title} title={title} thumbnail={<IconBadge icon={History} />} hasOwnScroll>
      <EditHistory {...props} />
    </SheetButton>
  );
}
