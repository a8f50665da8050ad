import Check from 'lucide-react-native/icons/check';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { WriteStatus } from '../../components/feedback/WriteStatus';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Avatar } from '../../components/lists/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/route-params';
import { spacing } from '../../themes/tokens';
import { ChipReaderPrompt } from './chips/ChipReaderPrompt';
import { ChipUidSheet } from './chips/ChipUidSheet';
import { useChipEnrolment, type SavedChip } from './chips/useChipEnrolment';

function SavedChipNotice({ uid, name }: SavedChip): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="success" icon={Check} message={t('people.enrolment.savedFor', { uid, name })} />
  );
}

function EnrolmentResult({ savedChips }: { savedChips: SavedChip[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lastChip = savedChips.at(-1);
  return (
    <Screen
      title={t('people.enrolment.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        {lastChip ? (
          <>
            <EmptyState
              icon={Check}
              tone="success"
              title={t('people.enrolment.saved', { count: savedChips.length })}
              message={t('people.enrolment.savedMessage')}
            />
            <SavedChipNotice {...lastChip} />
          </>
        ) : (
          <EmptyState
            icon={Nfc}
            title={t('people.enrolment.nothingSaved')}
            message={t('people.enrolment.nothingSavedMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function ChipEnrolmentScreen({ route }: ScreenProps<'ChipEnrolment'>): ReactElement {
  const { employees, replacedUid } = route.params;
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const { employee, employeeIndex, savedChips, isSaving, error, saveChip, skipEmployee } =
    useChipEnrolment(route.params, !isTyping);
  if (!employee) {
    return <EnrolmentResult savedChips={savedChips} />;
  }

  const isSequence = employees.length > 1;
  const progress = t('people.enrolment.progress', {
    position: employeeIndex + 1,
    total: employees.length,
  });
  const lastChip = savedChips.at(-1);
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: isSaving,
    style: styles.button,
  } as const;
  return (
    <Screen
      title={t('people.enrolment.title')}
      footer={
        <>
          {lastChip && !error && <SavedChipNotice {...lastChip} />}
          {!isTyping && <WriteStatus error={error} />}
          <View style={styles.buttons}>
            <Button
              {...buttonProps}
              label={t('people.enrolment.typeUid')}
              onPress={() => setIsTyping(true)}
            />
            {isSequence && (
              <Button {...buttonProps} label={t('people.enrolment.skip')} onPress={skipEmployee} />
            )}
          </View>
        </>
      }
    >
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar name={employee.name} photoRef={employee.photoRef} size={56} />}
            title={employee.name}
            subtitle={employee.personalNo}
            badge={isSequence ? { label: progress } : undefined}
          />
        </RowGroup>
        {replacedUid && <Notice message={t('people.enrolment.replacing', { uid: replacedUid })} />}
        <ChipReaderPrompt isSaving={isSaving} />
      </ScrollContent>
      {isTyping && <ChipUidSheet onSubmit={saveChip} onClose={() => setIsTyping(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
