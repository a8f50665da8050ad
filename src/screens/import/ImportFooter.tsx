import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { WriteStatus } from '../../components/feedback/WriteStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsDemo } from '../../hooks/useSession';
import type { EmployeeImport } from './useEmployeeImport';

function MainButton({ state, chooseAction, confirmAction }: EmployeeImport): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (state.step === 'preview') {
    const { created, updated, refused } = state.preview.counts;
    if (refused === 0 && created + updated > 0) {
      return (
        <Button
          label={t('files.import.confirm', { count: created + updated })}
          isLoading={confirmAction.isRunning}
          isDisabled={!isOnline}
          onPress={() => confirmAction.runAction(state.file)}
        />
      );
    }
  }
  return (
    <Button
      label={t(chooseAction.isRunning ? 'files.import.reading' : 'files.import.chooseFile')}
      icon={FolderOpen}
      isLoading={chooseAction.isRunning}
      isDisabled={!isOnline}
      onPress={chooseAction.runAction}
    />
  );
}

export function ImportFooter(employeeImport: EmployeeImport): ReactElement {
  const { t } = useTranslation();
  if (useIsDemo()) {
    return <Notice tone="info" message={t('files.import.demo')} />;
  }
  return (
    <>
      <WriteStatus error={employeeImport.error} />
      <MainButton {...employeeImport} />
    </>
  );
}
