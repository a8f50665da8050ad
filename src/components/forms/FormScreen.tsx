import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes/tokens';
import { Screen } from '../layout/Screen';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { DiscardSheet } from './DiscardSheet';
import { SubmitFooter, type SubmitFooterProps } from './SubmitFooter';

interface FormScreenProps<Input extends FieldValues, Output>
  extends SubmitFooterProps<Input, Output>, Pick<ScreenHeaderProps, 'title' | 'actions'> {
  /** Leaves the screen without the discard question, for example after a deletion. */
  isFinished?: boolean;
  /** For a submission that can end without saving. Only `isFinished` then leaves the screen. */
  shouldStayAfterSubmit?: boolean;
  children: ReactNode;
}

/** A form on its own screen. Asks before discarding changes, and goes back once it is saved. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  actions,
  isFinished,
  shouldStayAfterSubmit,
  children,
  onSubmit,
  ...footerProps
}: FormScreenProps<Input, Output>): ReactElement {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: footerProps.form.control });
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const shouldLeave = isSaved || isFinished;

  usePreventRemove(isDirty && !shouldLeave, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (shouldLeave && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [shouldLeave, navigation]);

  async function submitValues(values: Output): Promise<void> {
    await onSubmit(values);
    setIsSaved(!shouldStayAfterSubmit);
  }

  return (
    <Screen
      title={title}
      actions={actions}
      footer={<SubmitFooter {...footerProps} onSubmit={submitValues} />}
    >
      <ScrollContent contentStyle={styles.fields}>{children}</ScrollContent>
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
