import type { CorrectionChange } from '@tapsheet/core/api/approvals';
import { correctionRequestSchema } from '@tapsheet/core/model/approval-request';
import { dateSchema, toInstant } from '@tapsheet/core/model/primitives';
import { recordTypeSchema } from '@tapsheet/core/model/record';
import { getLocalDate, getLocalTime, toEpochMs } from '@tapsheet/core/timesheet/local-time';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { describeRecord } from '../attendance/record-appearance';
import { FormField, FormTextField } from '../forms/FormField';
import { FormSheet } from '../forms/FormSheet';
import { useZodForm } from '../forms/useZodForm';
import { DateField } from '../inputs/DateField';
import { SelectField } from '../inputs/SelectField';
import { SwitchRow } from '../inputs/SwitchRow';
import { TimeField } from '../inputs/TimeField';
import { EqualWidthRow } from '../layout/EqualWidthRow';
import { RowGroup } from '../lists/RowGroup';
import { RequestPreview } from './RequestPreview';
import { RequestTypeField } from './RequestTypeField';
import { useSendRequest } from './useSendRequest';

const formSchema = correctionRequestSchema
  .pick({ type: true, interruptionTypeId: true, deleted: true, reason: true })
  .extend({ date: dateSchema, time: z.string() })
  .refine(values => values.type !== 'interruptionStart' || values.interruptionTypeId !== null, {
    path: ['interruptionTypeId'],
    error: 'common.validation.required',
  });
type FormValues = z.input<typeof formSchema>;

export interface CorrectionInitialValues extends Partial<Omit<CorrectionChange, 'kind'>> {
  /** The day to start with when there is no proposed `at`. */
  date?: string;
}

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
  const { timezone } = useSession().company;
  const today = useToday();
  const sendRequest = useSendRequest();
  const { recordId = null, deleted = false, type: initialType = 'departure' } = initialValues;
  const initialMs = initialValues.at ? Date.parse(initialValues.at) : clock.getNowMs();
  const form = useZodForm(formSchema, {
    type: initialType,
    interruptionTypeId: initialValues.interruptionTypeId ?? null,
    date: (!initialValues.at && initialValues.date) || getLocalDate(initialMs, timezone),
    time: getLocalTime(initialMs, timezone),
    deleted,
    reason: t(`supervision.request.${recordId ? 'wrongRecordReason' : 'missingRecordReason'}`),
  });
  const values = form.watch();
  const recordLabel = `${t(`common.recordTypes.${initialType}`)} ${getLocalTime(initialMs, timezone)}`;
  const typeOptions = recordTypeSchema.options.map(value => ({
    value,
    label: t(`common.recordTypes.${value}`),
  }));

  function buildChange(fields: FormValues): CorrectionChange {
    const { type, interruptionTypeId, date, time } = fields;
    const at = toInstant(toEpochMs(date, time, timezone));
    return { kind: 'correction', recordId, type, interruptionTypeId, at, deleted: fields.deleted };
  }

  return (
    <FormSheet
      title={t('supervision.request.correctionTitle')}
      form={form}
      submitLabel={t('supervision.request.send')}
      onSubmit={output => sendRequest({ ...buildChange(output), reason: output.reason })}
      onClose={onClose}
    >
      {recordId !== null && (
        <RowGroup>
          <FormField form={form} name="deleted">
            {field => (
              <SwitchRow
                label={t('supervision.request.deleteRecord')}
                hint={recordLabel}
                {...field}
              />
            )}
          </FormField>
        </RowGroup>
      )}
      {!values.deleted && (
        <>
          <FormField form={form} name="type">
            {field => (
              <SelectField
                label={t('supervision.request.record')}
                icon={describeRecord(t, values, []).icon}
                options={typeOptions}
                {...field}
              />
            )}
          </FormField>
          {values.type === 'interruptionStart' && (
            <FormField form={form} name="interruptionTypeId">
              {field => <RequestTypeField hasBreak {...field} />}
            </FormField>
          )}
          <EqualWidthRow>
            <FormField form={form} name="date">
              {field => (
                <DateField
                  label={t('supervision.request.date')}
                  icon={undefined}
                  maxDate={today}
                  {...field}
                />
              )}
            </FormField>
            <FormField form={form} name="time">
              {field => <TimeField label={t('supervision.request.time')} {...field} />}
            </FormField>
          </EqualWidthRow>
        </>
      )}
      <FormTextField
        form={form}
        name="reason"
        icon={MessageSquareText}
        label={t('common.reason')}
        selectTextOnFocus
      />
      <RequestPreview change={buildChange(values)} />
    </FormSheet>
  );
}
