import type { EmployeeDetails } from '@tapsheet/core/api/employees';
import { getTermOnDate } from '@tapsheet/core/model/employee';
import { getDefaultValidFrom } from '@tapsheet/core/use-cases/employees/employee-changes';
import { listChangedTermFields } from '@tapsheet/core/use-cases/employees/term-changes';
import { pick, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { useZodForm, type ZodForm } from '../../../components/forms/useZodForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { useUpdateEmployeeMutation } from '../../../redux/api/employee-endpoints';
import { employeeFormSchema, toTermInput } from './employee-form-schema';

type FormOutput = z.output<typeof employeeFormSchema>;

interface EmployeeForm {
  form: ZodForm<z.input<typeof employeeFormSchema>, FormOutput>;
  /** The terms as they were when the form opened. */
  initialTerms: EmployeeDetails['terms'];
  saveChanges: (values: FormOutput) => Promise<void>;
}

export function useEmployeeForm(employee: EmployeeDetails): EmployeeForm {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const [initialEmployee] = useState(employee);
  const currentTerm = getTermOnDate(employee.terms, today);
  const monthStartDate = getDefaultValidFrom(today);
  const form = useZodForm(employeeFormSchema, {
    ...pick(employee, ['name', 'personalNo', 'employedFrom', 'employedUntil']),
    term: toTermInput(currentTerm, formatters),
    validFrom: currentTerm.validFrom > monthStartDate ? currentTerm.validFrom : monthStartDate,
  });

  // Only edited fields are sent, so that another administrator's change to the rest survives.
  async function saveChanges({ term, validFrom, ...fields }: FormOutput): Promise<void> {
    const initialTerm = getTermOnDate(initialEmployee.terms, validFrom);
    await updateEmployee({
      id: employee.id,
      validFrom,
      ...pickBy(fields, (value, field) => value !== initialEmployee[field]),
      ...pick(term, listChangedTermFields(initialTerm, term)),
    }).unwrap();
    showSuccessToast(t('common.saved'));
  }

  return { form, initialTerms: initialEmployee.terms, saveChanges };
}
