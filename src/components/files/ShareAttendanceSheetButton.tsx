import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLanguage } from '../../hooks/useLanguage';
import { useApiClient } from '../../hooks/useSession';
import { translateError } from '../../i18n/translate-error';
import { sizes } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { showErrorToast } from '../feedback/toasts';
import { DownloadSpinner } from './DownloadSpinner';
import { useShareFile } from './useShareFile';

interface ShareAttendanceSheetButtonProps {
  employeeId: string;
  month: string;
}

/** A header button that shares one employee's attendance sheet as a PDF. */
export function ShareAttendanceSheetButton({
  employeeId,
  month,
}: ShareAttendanceSheetButtonProps): ReactElement {
  const { t } = useTranslation();
  const api = useApiClient();
  const language = useLanguage();
  const shareFile = useShareFile();
  const { runAction, isRunning, error } = useAsyncAction(async () =>
    shareFile(await api.downloadEmployeeSheet(employeeId, month, { language })),
  );

  useEffect(() => {
    if (error) {
      showErrorToast(translateError(t, error));
    }
  }, [error, t]);

  return isRunning ? (
    <DownloadSpinner style={styles.spinner} />
  ) : (
    <IconButton icon={Share2} label={t('files.share.sheetButton')} onPress={runAction} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
