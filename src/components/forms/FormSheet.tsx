import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Sheet, type SheetProps } from '../sheets/Sheet';
import { DiscardSheet } from './DiscardSheet';
import { SubmitFooter, type SubmitFooterProps } from './SubmitFooter';

type FormSheetProps<Input extends FieldValues, Output> = SubmitFooterProps<Input, Output> &
  Pick<SheetProps, 'title' | 'onClose' | 'children'>;

/** A form in a bottom sheet. Asks before discarding changes, and closes once it is saved. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  onClose,
  children,
  onSubmit,
  ...footerProps
}: FormSheetProps<Input, Output>): ReactElement {
  const { isDirty } = useFormState({ control: footerProps.form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function submitValues(values: Output): Promise<void> {
    await onSubmit(values);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<SubmitFooter {...footerProps} onSubmit={submitValues} />}
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
