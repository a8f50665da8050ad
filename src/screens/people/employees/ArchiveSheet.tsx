import {
  archiveProposalSchema,
  type ArchiveProposal,
  type EmployeeDetails,
} from '@tapsheet/core/api/employees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormField } from '../../../components/forms/FormField';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import { useZodForm } from '../../../components/forms/useZodForm';
import { DateField } from '../../../components/inputs/DateField';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  useGetArchiveProposalQuery,
  useUpdateEmployeeMutation,
} from '../../../redux/api/employee-endpoints';

interface ArchiveSheetProps {
  employee: EmployeeDetails;
  onClose: () => void;
}

function ArchiveForm({
  employee,
  proposal,
  onClose,
}: ArchiveSheetProps & { proposal: ArchiveProposal }): ReactElement {
  const { lastAttendanceDate } = proposal;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const form = useZodForm(archiveProposalSchema, proposal);
  const lastDate = useWatch({ control: form.control, name: 'employedUntil' });

  async function archiveEmployee({ employedUntil }: ArchiveProposal): Promise<void> {
    await updateEmployee({ id: employee.id, archived: true, employedUntil }).unwrap();
    showSuccessToast(t('people.archive.done'));
    onClose();
  }

  return (
    <ScrollContent>
      <Text tone="neutral">{t('people.archive.message', { name: employee.name })}</Text>
      <FormField form={form} name="employedUntil">
        {field => (
          <DateField
            label={t('people.employee.employedUntil')}
            hint={
              lastAttendanceDate
                ? t('people.archive.lastAttendance', { date: formatDate(lastAttendanceDate) })
                : undefined
            }
            minDate={employee.employedFrom ?? undefined}
            {...field}
          />
        )}
      </FormField>
      {lastAttendanceDate !== null && lastDate < lastAttendanceDate && (
        <Notice tone="warning" icon={TriangleAlert} message={t('people.archive.laterAttendance')} />
      )}
      <SubmitFooter
        form={form}
        submitLabel={t('people.archive.action')}
        isDestructive
        onSubmit={archiveEmployee}
      />
    </ScrollContent>
  );
}

export function ArchiveSheet(props: ArchiveSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetArchiveProposalQuery(props.employee.id);
  return (
    <Sheet title={t('people.archive.title')} onClose={props.onClose} hasOwnScroll>
      <QueryView query={query} skeleton={<Skeleton rowCount={3} />}>
        {proposal => <ArchiveForm {...props} proposal={proposal} />}
      </QueryView>
    </Sheet>
  );
}
