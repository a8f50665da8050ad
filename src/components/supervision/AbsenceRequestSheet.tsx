import type { AbsenceChange } from '@tapsheet/core/api/approvals';
import { absenceRequestSchema } from '@tapsheet/core/model/approval-request';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useInterruptionTypes } from '../../hooks/useInterruptionTypes';
import { useToday } from '../../hooks/useNow';
import { InterruptionTypeField } from '../attendance/InterruptionTypeField';
import { describeInterruptionType, findInterruptionType } from '../attendance/record-appearance';
import { FormField, FormTextField } from '../forms/FormField';
import { FormSheet } from '../forms/FormSheet';
import { useZodForm } from '../forms/useZodForm';
import { DateRangeFields } from '../inputs/DateRangeFields';
import { SwitchRow } from '../inputs/SwitchRow';
import { RowGroup } from '../lists/RowGroup';
import { optionalNoteSchema } from './optional-note-schema';
import { RequestPreview } from './RequestPreview';
import { useSendRequest } from './useSendRequest';

const formSchema = absenceRequestSchema
  .pick({ startDate: true, endDate: true, isHalfDay: true })
  .extend({ interruptionTypeId: z.string().nullable().pipe(z.string()), note: optionalNoteSchema })
  .refine(values => values.startDate <= values.endDate, {
    path: ['endDate'],
    error: 'errors.invalidDateRange',
  });

interface AbsenceRequestSheetProps {
  initialValues?: Partial<Pick<AbsenceChange, 'interruptionTypeId' | 'startDate'>>;
  onClose: () => void;
}

/** Asks for an absence of the signed-in employee. */
export function AbsenceRequestSheet({
  initialValues = {},
  onClose,
}: AbsenceRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sendRequest = useSendRequest();
  const interruptionTypes = useInterruptionTypes();
  const form = useZodForm(formSchema, {
    interruptionTypeId: initialValues.interruptionTypeId ?? null,
    startDate: initialValues.startDate ?? today,
    endDate: initialValues.startDate ?? today,
    isHalfDay: false,
    note: '',
  });
  const { interruptionTypeId, startDate, endDate, isHalfDay } = form.watch();

  // The edit log needs a reason, so the type's name replaces a blank note.
  function submitRequest({ note, ...change }: z.output<typeof formSchema>): Promise<void> {
    const type = findInterruptionType(interruptionTypes, change.interruptionTypeId);
    const reason = note ?? describeInterruptionType(t, type).label;
    return sendRequest({ ...change, kind: 'absence', reason });
  }

  return (
    <FormSheet
      title={t('supervision.request.absenceTitle')}
      form={form}
      submitLabel={t('supervision.request.send')}
      onSubmit={submitRequest}
      onClose={onClose}
    >
      <FormField form={form} name="interruptionTypeId">
        {field => <InterruptionTypeField {...field} />}
      </FormField>
      <FormField form={form} name="endDate">
        {({ error }) => (
          <DateRangeFields
            startDate={startDate}
            endDate={endDate}
            error={error}
            onChange={(name, date) =>
              form.setValue(name, date, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
      </FormField>
      <RowGroup>
        <FormField form={form} name="isHalfDay">
          {field => <SwitchRow label={t('common.fields.halfDay')} {...field} />}
        </FormField>
      </RowGroup>
      <FormTextField
        form={form}
        name="note"
        icon={MessageSquareText}
        label={t('supervision.request.note')}
      />
      {interruptionTypeId && (
        <RequestPreview
          change={{ kind: 'absence', interruptionTypeId, startDate, endDate, isHalfDay }}
        />
      )}
    </FormSheet>
  );
}
