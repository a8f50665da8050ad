import { setupStepSchema, type SetupStep } from '@tapsheet/core/api/company';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Text } from '../../../components/text/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUpdateCompanyMutation } from '../../../redux/api/company-endpoints';
import { spacing } from '../../../themes/tokens';
import { AutomaticBreakSheet } from '../company/AutomaticBreakSheet';
import { StartDateSheet } from '../company/StartDateSheet';

const STEPS = setupStepSchema.options;

export function SetupChecklist({ remainingSteps }: { remainingSteps: SetupStep[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [updateCompany] = useUpdateCompanyMutation();
  const [openSheet, setOpenSheet] = useState<'startDate' | 'automaticBreak' | 'hide'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const actionByStep: Record<SetupStep, () => void> = {
    startDate: () => setOpenSheet('startDate'),
    automaticBreak: () => setOpenSheet('automaticBreak'),
    centres: () => navigation.navigate('Centres'),
    employees: () => navigation.navigate('Employees'),
    chips: () => navigation.navigate('Chips'),
    terminal: () => navigation.navigate('DeviceSetup'),
  };

  function renderStep(step: SetupStep): ReactElement {
    return remainingSteps.includes(step) ? (
      <ListRow
        key={step}
        icon={Circle}
        title={t(`admin.checklist.${step}.title`)}
        subtitle={step === remainingSteps[0] ? t(`admin.checklist.${step}.hint`) : undefined}
        onPress={actionByStep[step]}
      />
    ) : (
      <ListRow
        key={step}
        icon={CircleCheck}
        tone="success"
        title={t(`admin.checklist.${step}.done`)}
      />
    );
  }

  return (
    <>
      <RowGroup>
        <View style={styles.header}>
          <View style={styles.headerTexts}>
            <Text role="heading" variant="subtitle">
              {t('admin.checklist.title')}
            </Text>
            <Text variant="caption" tone="neutral">
              {t('admin.checklist.progress', {
                done: STEPS.length - remainingSteps.length,
                total: STEPS.length,
              })}
            </Text>
          </View>
          <IconButton
            icon={X}
            label={t('admin.checklist.hide')}
            tone="neutral"
            onPress={() => setOpenSheet('hide')}
          />
        </View>
        {STEPS.map(renderStep)}
      </RowGroup>
      {openSheet === 'startDate' && <StartDateSheet onClose={closeSheet} />}
      {openSheet === 'automaticBreak' && <AutomaticBreakSheet onClose={closeSheet} />}
      {openSheet === 'hide' && (
        <ConfirmSheet
          title={t('admin.checklist.hideTitle')}
          message={t('admin.checklist.hideMessage')}
          confirmLabel={t('admin.checklist.hide')}
          onConfirm={() => updateCompany({ isChecklistHidden: true }).unwrap()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  headerTexts: { flex: 1 },
});
