import { dateSchema, instantSchema, reasonSchema } from '@tapsheet/core/model/primitives';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { InstantField } from '../../../components/inputs/InstantField';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRuntime } from '../../../hooks/useRuntime';
import { useUser } from '../../../hooks/useSession';
import { useApplyDayFixMutation } from '../../../redux/api/attendance-endpoints';
import { useUpdateEmployeeMutation } from '../../../redux/api/employee-endpoints';
import { useMonthContext } from '../month/month-context';
import { listDayFixes } from '../month/month-figures';
import { ChangePreview } from './ChangePreview';
import { DayRecordsCaption } from './DayRecordsCaption';
import { buildFixSteps, getProposedValues, listFixOptions, type FixOption } from './fix-steps';
import { FixAbsenceField } from './FixAbsenceField';
import { FixOptionRow } from './FixOptionRow';
import { OpenRequestNotice } from './OpenRequestNotice';
import { ReasonField } from './ReasonField';

const formSchema = z.object({
  at: instantSchema.nullable(),
  absenceEndDate: dateSchema.nullable(),
  reason: reasonSchema,
});
type FormValues = z.infer<typeof formSchema>;

interface FixSheetProps {
  date: string;
  onClose: () => void;
}

interface FixFormProps extends FixSheetProps {
  options: FixOption[];
  initialOption: FixOption;
}

function FixForm({ date, options, initialOption, onClose }: FixFormProps): ReactElement {
  const { t } = useTranslation();
  const title = useFormatters().formatWeekdayDate(date);
  const employeeId = useMonthContext().view.employee.id;
  const [applyDayFix] = useApplyDayFixMutation();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const [option, setOption] = useState(initialOption);
  const form = useZodForm(formSchema, getDefaultValues(initialOption));
  const [at, absenceEndDate] = useWatch({ control: form.control, name: ['at', 'absenceEndDate'] });

  function getDefaultValues(fixOption: FixOption): FormValues {
    return {
      ...getProposedValues(fixOption),
      reason: t(`attendance.fix.reasons.${fixOption.fix.kind}`),
    };
  }

  function selectOption(nextOption: FixOption): void {
    if (nextOption !== option) {
      setOption(nextOption);
      const hasTypedReason = form.getFieldState('reason').isDirty;
      const { reason } = form.getValues();
      form.reset(getDefaultValues(nextOption));
      if (hasTypedReason) {
        form.setValue('reason', reason, { shouldDirty: true });
      }
    }
  }

  async function submitFix({ reason, ...values }: FormValues): Promise<void> {
    const { fix } = option;
    await (
      fix.kind === 'enableOvernightShifts'
        ? updateEmployee({ id: employeeId, hasOvernightShifts: true, validFrom: fix.validFrom })
        : applyDayFix({
            employeeId,
            date,
            flag: fix.flag,
            steps: buildFixSteps(option, values),
            reason,
          })
    ).unwrap();
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={title}
      form={form}
      onSubmit={submitFix}
      fieldByErrorCode={{ futureTime: 'at' }}
      onClose={onClose}
    >
      <DayRecordsCaption date={date} />
      <OpenRequestNotice date={date} onNavigate={onClose} />
      <RowGroup>
        {options.map((candidate, index) => (
          <FixOptionRow
            key={index}
            option={candidate}
            isSelected={candidate === option}
            onSelect={() => selectOption(candidate)}
          />
        ))}
      </RowGroup>
      {at !== null && (
        <FormField form={form} name="at">
          {field => <InstantField {...field} value={at} initialValue={at} />}
        </FormField>
      )}
      <FormField form={form} name="absenceEndDate">
        {field => <FixAbsenceField option={option} {...field} />}
      </FormField>
      {option.fix.kind !== 'enableOvernightShifts' && <ReasonField form={form} name="reason" />}
      <ChangePreview steps={buildFixSteps(option, { at, absenceEndDate })} />
    </FormSheet>
  );
}

/** Offers the fixes of a flagged day. Renders nothing while the day has no flag. */
export function FixSheet(props: FixSheetProps): ReactElement | null {
  const { clock } = useRuntime();
  const { view } = useMonthContext();
  const isAdmin = useUser().role === 'admin';
  // The options keep the record versions that the user saw, so that a stale fix is refused.
  const [options, setOptions] = useState<FixOption[]>([]);
  if (options.length === 0) {
    const fixes = listDayFixes(view, props.date, clock.getNowMs()).filter(
      fix => isAdmin || fix.kind !== 'enableOvernightShifts',
    );
    if (fixes.length > 0) {
      setOptions(listFixOptions(view, fixes));
    }
  }
  return options[0] ? <FixForm {...props} options={options} initialOption={options[0]} /> : null;
}
