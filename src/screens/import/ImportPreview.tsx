import {
  rowStatusSchema,
  type ImportResult,
  type RowStatus,
} from '@tapsheet/core/api/employee-import';
import { joinNames } from '@tapsheet/core/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { ChoicePills } from '../../components/inputs/ChoicePills';
import { CardList } from '../../components/lists/CardList';
import { Text } from '../../components/text/Text';
import { ImportRow } from './ImportRow';

function PreviewNotices({ preview }: { preview: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { counts, rows, newCentreNames, ignoredColumns } = preview;
  return (
    <>
      {counts.refused > 0 && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          message={t('files.import.refusedRows', { count: counts.refused })}
        />
      )}
      {counts.unchanged === rows.length && (
        <Notice tone="success" icon={CircleCheck} message={t('files.import.noChanges')} />
      )}
      {counts.refused === 0 && newCentreNames.length > 0 && (
        <Notice
          tone="info"
          message={t('files.import.newCentres', { names: joinNames(newCentreNames) })}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          message={t('files.import.ignoredColumns', { names: joinNames(ignoredColumns) })}
        />
      )}
    </>
  );
}

interface ImportPreviewProps {
  preview: ImportResult;
  header: ReactNode;
}

export function ImportPreview({ preview, header }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { counts, rows } = preview;
  const [selectedFilter, setSelectedFilter] = useState<RowStatus | 'all'>();
  const filter = selectedFilter ?? (counts.refused > 0 ? 'refused' : 'all');
  const visibleRows = useMemo(
    () => rows.filter(row => filter === 'all' || row.status === filter),
    [rows, filter],
  );
  const statusOptions = rowStatusSchema.options
    .filter(status => counts[status] > 0)
    .map(value => ({ value, label: `${t(`files.import.filters.${value}`)} · ${counts[value]}` }));

  return (
    <CardList
      items={visibleRows}
      getKey={row => String(row.rowNumber)}
      renderRow={row => <ImportRow row={row} />}
      header={
        <>
          {header}
          <PreviewNotices preview={preview} />
          {statusOptions.length > 1 && (
            <ChoicePills<RowStatus | 'all'>
              options={[
                { value: 'all', label: `${t('files.import.allRows')} · ${rows.length}` },
                ...statusOptions,
              ]}
              value={filter}
              onChange={setSelectedFilter}
            />
          )}
          {counts.refused === 0 && counts.updated > 0 && (
            <Text variant="caption" tone="neutral">
              {t('files.import.termChanges')}
            </Text>
          )}
        </>
      }
    />
  );
}
