import type { EditStep } from '@tapsheet/core/api/day-fixes';
import type { RecordView } from '@tapsheet/core/api/months';
import { recordChangesSchema } from '@tapsheet/core/api/record-edits';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { InstantField } from '../../../components/inputs/InstantField';
import { useServices } from '../../../hooks/useRuntime';
import {
  useAddManualRecordMutation,
  useEditRecordMutation,
} from '../../../redux/api/attendance-endpoints';
import { useMonthContext } from '../month/month-context';
import { ChangePreview } from './ChangePreview';
import { DeleteButton } from './DeleteButton';
import { JobField } from './JobField';
import { ReasonField } from './ReasonField';
import type { RecordValues } from './record-defaults';
import { RecordKindField, type RecordKind } from './RecordKindField';

const formSchema = recordChangesSchema.omit({ deleted: true, version: true }).required();

interface RecordFormSheetProps {
  /** Undefined for a new record. */
  record?: RecordView;
  initialValues: RecordValues;
  onClose: () => void;
}

export function RecordFormSheet({
  record,
  initialValues,
  onClose,
}: RecordFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const employeeId = useMonthContext().view.employee.id;
  const [newRecordId] = useState(useServices().createId);
  const [addManualRecord] = useAddManualRecordMutation();
  const [editRecord] = useEditRecordMutation();
  const form = useZodForm(formSchema, { ...initialValues, reason: '' });
  const [type, at, interruptionTypeId, jobId] = useWatch({
    control: form.control,
    name: ['type', 'at', 'interruptionTypeId', 'jobId'],
  });
  const values = { type, at, interruptionTypeId, jobId };
  const step: EditStep = record
    ? { ...values, kind: 'editRecord', id: record.id }
    : { ...values, kind: 'addRecord' };

  function changeKind(kind: RecordKind): void {
    form.setValue('type', kind.type, { shouldDirty: true });
    form.setValue('interruptionTypeId', kind.interruptionTypeId, { shouldDirty: true });
  }

  async function submitRecord(output: z.output<typeof formSchema>): Promise<void> {
    const input = { ...output, jobId: output.type === 'departure' ? null : output.jobId };
    await (
      record
        ? editRecord({ ...input, id: record.id, version: record.version })
        : addManualRecord({ ...input, id: newRecordId, employeeId })
    ).unwrap();
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={t(record ? 'attendance.record.edit' : 'attendance.record.add')}
      form={form}
      onSubmit={submitRecord}
      fieldByErrorCode={{ futureTime: 'at' }}
      onClose={onClose}
    >
      <RecordKindField value={{ type, interruptionTypeId }} onChange={changeKind} />
      <FormField form={form} name="at">
        {field => <InstantField initialValue={initialValues.at} {...field} />}
      </FormField>
      {type !== 'departure' && (
        <FormField form={form} name="jobId">
          {field => <JobField {...field} />}
        </FormField>
      )}
      <ReasonField form={form} name="reason" />
      <ChangePreview steps={[step]} />
      {record && <DeleteButton subject="record" item={record} onDeleted={onClose} />}
    </FormSheet>
  );
}
