import type { InboxItem } from '@tapsheet/core/api/approvals';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRejectRequestMutation } from '../../redux/api/supervision-endpoints';
import { showSuccessToast } from '../feedback/toasts';
import { FormTextField } from '../forms/FormField';
import { FormSheet } from '../forms/FormSheet';
import { useZodForm } from '../forms/useZodForm';
import { optionalNoteSchema } from './optional-note-schema';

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
