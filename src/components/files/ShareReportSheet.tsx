import { reportFormatSchema, type ReportFormat } from '@tapsheet/core/api/reports';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileCode from 'lucide-react-native/icons/file-code';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useApiClient, useIsDemo } from '../../hooks/useSession';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Notice } from '../feedback/Notice';
import { IconBadge } from '../lists/IconBadge';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { Sheet } from '../sheets/Sheet';
import { DownloadSpinner } from './DownloadSpinner';
import { useShareFile } from './useShareFile';

const ICON_BY_FORMAT = {
  'money-s3': FileCode,
  xlsx: FileSpreadsheet,
  csv: Table,
  pdf: FilePenLine,
};

interface ShareReportSheetProps {
  month: string;
  /** Null for the whole company. */
  centreId: string | null;
  /** Called after Android's share sheet closes. */
  onShared: () => void;
  onClose: () => void;
}

export function ShareReportSheet({
  month,
  centreId,
  onShared,
  onClose,
}: ShareReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApiClient();
  const language = useLanguage();
  const isDemo = useIsDemo();
  const isOnline = useIsOnline();
  const shareFile = useShareFile();
  const [selectedFormat, setSelectedFormat] = useState<ReportFormat>();
  const { runAction, isRunning, error } = useAsyncAction(async (format: ReportFormat) => {
    setSelectedFormat(format);
    const query = { format, language, centre: centreId ?? undefined };
    if (await shareFile(await api.downloadMonthReport(month, query))) {
      onShared();
      onClose();
    }
  });

  return (
    <Sheet title={t('files.share.title')} onClose={onClose}>
      {isDemo && <Notice tone="info" message={t('files.share.demo')} />}
      {isOnline ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice tone="warning" icon={CloudOff} message={t('files.share.offline')} />
      )}
      <RowGroup>
        {reportFormatSchema.options.map(format => {
          const isDownloading = isRunning && format === selectedFormat;
          return (
            <ListRow
              key={format}
              leading={<IconBadge icon={ICON_BY_FORMAT[format]} tone="success" />}
              title={t(`files.share.formats.${format}.title`)}
              subtitle={t(`files.share.formats.${format}.description`)}
              trailing={isDownloading ? <DownloadSpinner /> : undefined}
              isDisabled={isDemo || !isOnline || (isRunning && !isDownloading)}
              onPress={() => runAction(format)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
