import type { CorrectionChange } from '@tapsheet/core/api/approvals';
import { correctionRequestSchema } from '@tapsheet/core/model/approval-request';
import { toInstant } from '@tapsheet/core/model/primitives';
import { recordTypeSchema } from '@tapsheet/core/model/record';
import { MINUTE_MS, toEpochMinute } from '@tapsheet/core/timesheet/local-time';
import { omit } from 'es-toolkit';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useInterruptionTypes } from '../../hooks/useInterruptionTypes';
import { useRuntime } from '../../hooks/useRuntime';
import { InterruptionTypeField } from '../attendance/InterruptionTypeField';
import { describeRecord } from '../attendance/record-appearance';
import { FormField, FormTextField } from '../forms/FormField';
import { FormSheet } from '../forms/FormSheet';
import { useZodForm } from '../forms/useZodForm';
import { InstantField } from '../inputs/InstantField';
import { SelectField } from '../inputs/SelectField';
import { SwitchRow } from '../inputs/SwitchRow';
import { RowGroup } from '../lists/RowGroup';
import { RequestPreview } from './RequestPreview';
import { useSendRequest } from './useSendRequest';

const formSchema = correctionRequestSchema
  .pick({ type: true, interruptionTypeId: true, at: true, deleted: true, reason: true })
  .refine(values => values.type !== 'interruptionStart' || values.interruptionTypeId !== null, {
    path: ['interruptionTypeId'],
    error: 'common.validation.required',
  });

export type CorrectionInitialValues = Partial<Omit<CorrectionChange, 'kind'>>;

interface CorrectionRequestSheetProps {
  initialValues?: CorrectionInitialValues;
  onClose: () => void;
}

/** Asks to add a record of the signed-in employee, or with `recordId` to change or delete one. */
export function CorrectionRequestSheet({
  initialValues = {},
  onClose,
}: CorrectionRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { formatTime } = useFormatters();
  const interruptionTypes = useInterruptionTypes();
  const sendRequest = useSendRequest();
  const initialChange: CorrectionChange = {
    kind: 'correction',
    recordId: null,
    type: 'departure',
    interruptionTypeId: null,
    at: toInstant(toEpochMinute(clock.getNowMs()) * MINUTE_MS),
    deleted: false,
    ...initialValues,
  };
  const { recordId } = initialChange;
  const form = useZodForm(formSchema, {
    ...initialChange,
    reason: t(`supervision.request.${recordId ? 'wrongRecordReason' : 'missingRecordReason'}`),
  });
  const change = { ...initialChange, ...omit(form.watch(), ['reason']) };
  const recordLabel = describeRecord(t, initialChange, interruptionTypes).label;
  const typeOptions = recordTypeSchema.options.map(value => ({
    value,
    label: t(`common.recordTypes.${value}`),
  }));

  return (
    <FormSheet
      title={t('supervision.request.correctionTitle')}
      form={form}
      submitLabel={t('supervision.request.send')}
      onSubmit={values => sendRequest({ ...initialChange, ...values })}
      onClose={onClose}
    >
      {recordId !== null && (
        <RowGroup>
          <FormField form={form} name="deleted">
            {field => (
              <SwitchRow
                label={t('supervision.request.deleteRecord')}
                hint={`${recordLabel} ${formatTime(initialChange.at)}`}
                {...field}
              />
            )}
          </FormField>
        </RowGroup>
      )}
      {!change.deleted && (
        <>
          <FormField form={form} name="type">
            {field => (
              <SelectField
                label={t('supervision.request.record')}
                icon={describeRecord(t, change, interruptionTypes).icon}
                options={typeOptions}
                {...field}
              />
            )}
          </FormField>
          {change.type === 'interruptionStart' && (
            <FormField form={form} name="interruptionTypeId">
              {field => <InterruptionTypeField includesBreak {...field} />}
            </FormField>
          )}
          <FormField form={form} name="at">
            {field => <InstantField initialValue={initialChange.at} {...field} />}
          </FormField>
        </>
      )}
      <FormTextField
        form={form}
        name="reason"
        icon={MessageSquareText}
        label={t('common.reason')}
        selectTextOnFocus
      />
      <RequestPreview change={change} />
    </FormSheet>
  );
}
