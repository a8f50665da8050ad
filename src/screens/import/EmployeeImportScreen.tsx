import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { IconBadge } from '../../components/lists/IconBadge';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { ScreenProps } from '../../navigation/route-params';
import { ImportFooter } from './ImportFooter';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';
import { useEmployeeImport } from './useEmployeeImport';

export function EmployeeImportScreen({ navigation }: ScreenProps<'EmployeeImport'>): ReactElement {
  const { t } = useTranslation();
  const employeeImport = useEmployeeImport();
  const { state, chooseAction, confirmAction } = employeeImport;
  const title = t('files.import.title');

  if (state.step === 'done') {
    return (
      <Screen
        title={title}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon={Check}
          tone="success"
          title={t('files.import.doneTitle')}
          message={t('files.import.doneMessage', state.counts)}
        />
      </Screen>
    );
  }
  return (
    <Screen isWide title={title} footer={<ImportFooter {...employeeImport} />}>
      {state.step === 'choose' ? (
        <ImportGuide />
      ) : (
        <ImportPreview
          preview={state.preview}
          header={
            <RowGroup>
              <ListRow
                leading={<IconBadge icon={FileSpreadsheet} tone="success" />}
                title={state.file.name}
                subtitle={t('files.import.chooseAnother')}
                isDisabled={confirmAction.isRunning}
                onPress={chooseAction.runAction}
              />
            </RowGroup>
          }
        />
      )}
    </Screen>
  );
}
