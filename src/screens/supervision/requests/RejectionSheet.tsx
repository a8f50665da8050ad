import type { InboxItem } from '@tapsheet/core/api/approvals';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormTextField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { optionalNoteSchema } from '../../../components/supervision/optional-note-schema';
import { useRejectRequestMutation } from '../../../redux/api/supervision-endpoints';

const formSchema = z.object({ note: optionalNoteSchema });

interface RejectionSheetProps {
  item: InboxItem;
  onClose: () => void;
}

export function RejectionSheet({ item, onClose }: RejectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [rejectRequest] = useRejectRequestMutation();
  const form = useZodForm(formSchema, { note: '' });

  async function submitRejection({ note }: z.output<typeof formSchema>): Promise<void> {
    await rejectRequest({ id: item.request.id, note }).unwrap();
    showSuccessToast(t('supervision.inbox.rejected'));
  }

  return (
    <FormSheet
      title={t('supervision.inbox.rejectTitle')}
      form={form}
      submitLabel={t('supervision.inbox.reject')}
      isDestructive
      onSubmit={submitRejection}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="note"
        icon={MessageSquareText}
        label={t('supervision.request.note')}
        hint={t('supervision.inbox.rejectHint', { name: item.employeeName })}
      />
    </FormSheet>
  );
}
