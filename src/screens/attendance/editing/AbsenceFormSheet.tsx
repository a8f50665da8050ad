import { absenceInputSchema } from '@tapsheet/core/api/absences';
import type { EditStep } from '@tapsheet/core/api/day-fixes';
import type { Absence } from '@tapsheet/core/model/absence';
import { idSchema } from '@tapsheet/core/model/primitives';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { InterruptionTypeField } from '../../../components/attendance/InterruptionTypeField';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { DateRangeFields } from '../../../components/inputs/DateRangeFields';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import {
  useCreateAbsenceMutation,
  useEditAbsenceMutation,
} from '../../../redux/api/attendance-endpoints';
import { useMonthContext } from '../month/month-context';
import { ChangePreview } from './ChangePreview';
import { DeleteButton } from './DeleteButton';
import { ReasonField } from './ReasonField';

const formSchema = absenceInputSchema
  .omit({ employeeId: true })
  .required()
  .extend({ interruptionTypeId: idSchema.nullable().pipe(idSchema) });

interface AbsenceFormSheetProps {
  /** Undefined for a new absence. */
  absence?: Absence;
  initialStartDate: string;
  onClose: () => void;
}

export function AbsenceFormSheet({
  absence,
  initialStartDate,
  onClose,
}: AbsenceFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const employeeId = useMonthContext().view.employee.id;
  const [createAbsence] = useCreateAbsenceMutation();
  const [editAbsence] = useEditAbsenceMutation();
  const form = useZodForm(formSchema, {
    interruptionTypeId: absence?.interruptionTypeId ?? null,
    startDate: initialStartDate,
    endDate: absence?.endDate ?? initialStartDate,
    isHalfDay: absence?.isHalfDay ?? false,
    reason: '',
  });
  const [interruptionTypeId, startDate, endDate, isHalfDay] = useWatch({
    control: form.control,
    name: ['interruptionTypeId', 'startDate', 'endDate', 'isHalfDay'],
  });

  function buildSteps(): EditStep[] {
    if (interruptionTypeId === null) {
      return [];
    }
    const values = { interruptionTypeId, startDate, endDate, isHalfDay };
    return [
      absence
        ? { ...values, kind: 'editAbsence', id: absence.id }
        : { ...values, kind: 'addAbsence' },
    ];
  }

  async function submitAbsence(input: z.output<typeof formSchema>): Promise<void> {
    await (
      absence
        ? editAbsence({ ...input, id: absence.id, version: absence.version })
        : createAbsence({ ...input, employeeId })
    ).unwrap();
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={t(absence ? 'attendance.absence.edit' : 'attendance.absence.add')}
      form={form}
      onSubmit={submitAbsence}
      onClose={onClose}
    >
      <FormField form={form} name="interruptionTypeId">
        {field => <InterruptionTypeField {...field} />}
      </FormField>
      <DateRangeFields
        startDate={startDate}
        endDate={endDate}
        onChange={(name, date) => form.setValue(name, date, { shouldDirty: true })}
      />
      <RowGroup>
        <FormField form={form} name="isHalfDay">
          {field => <SwitchRow label={t('common.fields.halfDay')} {...field} />}
        </FormField>
      </RowGroup>
      <ReasonField form={form} name="reason" />
      {absence && <DeleteButton subject="absence" item={absence} onDeleted={onClose} />}
      <ChangePreview steps={buildSteps()} />
    </FormSheet>
  );
}
