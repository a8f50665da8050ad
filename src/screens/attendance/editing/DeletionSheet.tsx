import { recordChangesSchema } from '@tapsheet/core/api/record-edits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import {
  useEditAbsenceMutation,
  useEditRecordMutation,
  type EditSubject,
} from '../../../redux/api/attendance-endpoints';
import { ChangePreview } from './ChangePreview';
import { ReasonField } from './ReasonField';

const formSchema = recordChangesSchema.pick({ reason: true });

export interface DeletionTarget {
  subject: EditSubject['subject'];
  item: { id: string; version: number; deleted: boolean };
}

interface DeletionSheetProps extends DeletionTarget {
  onSaved?: () => void;
  onClose: () => void;
}

/** Deletes a record or an absence, or restores one that is deleted. */
export function DeletionSheet({
  subject,
  item,
  onSaved,
  onClose,
}: DeletionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [editRecord] = useEditRecordMutation();
  const [editAbsence] = useEditAbsenceMutation();
  const form = useZodForm(formSchema, { reason: '' });
  const isDeletion = !item.deleted;
  const changes = { id: item.id, version: item.version, deleted: isDeletion };

  async function submitReason({ reason }: { reason: string }): Promise<void> {
    const editItem = subject === 'record' ? editRecord : editAbsence;
    await editItem({ ...changes, reason }).unwrap();
    showSuccessToast(t(isDeletion ? 'attendance.history.deleted' : 'attendance.history.restored'));
    onSaved?.();
  }

  return (
    <FormSheet
      title={t(`attendance.${subject}.${isDeletion ? 'delete' : 'restore'}`)}
      form={form}
      submitLabel={t(isDeletion ? 'common.delete' : 'attendance.restore')}
      isDestructive={isDeletion}
      onSubmit={submitReason}
      onClose={onClose}
    >
      <ReasonField form={form} name="reason" />
      <ChangePreview
        steps={[{ ...changes, kind: subject === 'record' ? 'editRecord' : 'editAbsence' }]}
      />
    </FormSheet>
  );
}
