import { jobInputSchema } from '@tapsheet/core/api/catalogs';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/forms/FormField';
import { useZodForm } from '../../components/forms/useZodForm';
import { SelectField } from '../../components/inputs/SelectField';
import { useCentreOptions } from '../../hooks/useCentreOptions';
import type { ScreenProps } from '../../navigation/route-params';
import { useDeleteJobMutation, useSaveJobMutation } from '../../redux/api/catalog-endpoints';
import { CatalogFormScreen } from './catalogs/CatalogFormScreen';

const formSchema = jobInputSchema.required();

export function JobFormScreen({ route }: ScreenProps<'JobForm'>): ReactElement {
  const { job } = route.params;
  const { t } = useTranslation();
  const [saveJob] = useSaveJobMutation();
  const [deleteJob] = useDeleteJobMutation();
  const centreOptions = useCentreOptions([job?.centreId ?? null]);
  const form = useZodForm(formSchema, job ?? { code: '', name: '', centreId: null, active: true });
  return (
    <CatalogFormScreen
      catalogName="jobs"
      item={job}
      form={form}
      onSave={input => saveJob({ ...input, id: job?.id }).unwrap()}
      onDelete={id => deleteJob(id).unwrap()}
    >
      <FormField form={form} name="centreId">
        {field => (
          <SelectField
            label={t('common.centre')}
            hint={t('admin.jobs.centreHint')}
            icon={Building}
            options={[{ value: null, label: t('common.allCentres') }, ...centreOptions]}
            {...field}
          />
        )}
      </FormField>
    </CatalogFormScreen>
  );
}
