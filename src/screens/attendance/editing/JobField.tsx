import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/inputs/SelectField';
import { useListJobsQuery } from '../../../redux/api/catalog-endpoints';
import { useMonthContext } from '../month/month-context';

interface JobFieldProps {
  value: string | null;
  onChange: (jobId: string | null) => void;
}

/** Renders nothing when the employee's centre has no job. */
export function JobField({ value, onChange }: JobFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { centreId } = useMonthContext().view.summary;
  const { data } = useListJobsQuery();
  const jobs = (data?.items ?? []).filter(
    job => job.id === value || (job.active && [null, centreId].includes(job.centreId)),
  );
  if (jobs.length === 0) {
    return null;
  }
  const options = [
    { value: null, label: t('common.noJob') },
    ...jobs.map(job => ({ value: job.id, label: job.name, description: job.code })),
  ];
  return (
    <SelectField
      label={t('common.job')}
      icon={Wrench}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
