import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInterruptionTypes } from '../../hooks/useInterruptionTypes';
import { useListRejectedRecordsQuery } from '../../redux/api/rejected-record-endpoints';
import { EmptyState } from '../feedback/EmptyState';
import { QueryView } from '../feedback/QueryView';
import { CardList } from '../lists/CardList';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../text/Text';
import { RejectedRecordRow } from './RejectedRecordRow';

interface RejectedRecordsSheetProps {
  /** Omit to list every rejected punch that awaits a decision. */
  recordIds?: string[];
  onClose: () => void;
}

/** Lets an administrator apply or dismiss the punches that the server refused. */
export function RejectedRecordsSheet({
  recordIds,
  onClose,
}: RejectedRecordsSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useListRejectedRecordsQuery();
  const interruptionTypes = useInterruptionTypes();
  const rejections = (query.currentData?.items ?? []).filter(
    ({ id }) => recordIds?.includes(id) ?? true,
  );

  return (
    <Sheet title={t('sync.rejected.title')} onClose={onClose} hasOwnScroll>
      <QueryView query={query}>
        {() => (
          <CardList
            items={rejections}
            getKey={rejection => rejection.id}
            renderRow={rejection => (
              <RejectedRecordRow rejection={rejection} interruptionTypes={interruptionTypes} />
            )}
            header={
              rejections.length > 0 && <Text tone="neutral">{t('sync.rejected.explanation')}</Text>
            }
            emptyState={
              <EmptyState
                icon={CircleCheck}
                tone="success"
                title={t('sync.rejected.emptyTitle')}
                message={t('sync.rejected.emptyMessage')}
                action={{ label: t('common.done'), onPress: onClose }}
              />
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}
