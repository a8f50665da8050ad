import { centreInputSchema, type CentreInput } from '@tapsheet/core/api/catalogs';
import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../components/feedback/toasts';
import { FormField, FormTextField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { ScreenProps } from '../../navigation/route-params';
import { useSaveCentreMutation } from '../../redux/api/catalog-endpoints';

const formSchema = centreInputSchema.required();

export function CentreFormScreen({ route }: ScreenProps<'CentreForm'>): ReactElement {
  const { centre } = route.params;
  const { t } = useTranslation();
  const [saveCentre] = useSaveCentreMutation();
  const form = useZodForm(formSchema, centre ?? { code: '', name: '', active: true });

  async function submitCentre(input: CentreInput): Promise<void> {
    await saveCentre({ ...input, id: centre?.id }).unwrap();
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormScreen
      title={centre?.name ?? t('admin.centres.add')}
      form={form}
      onSubmit={submitCentre}
      fieldByErrorCode={{ codeInUse: 'code' }}
    >
      <FormTextField form={form} name="name" label={t('admin.fields.name')} icon={Building} />
      <FormTextField
        form={form}
        name="code"
        label={t('admin.fields.code')}
        icon={Hash}
        autoCapitalize="characters"
      />
      <RowGroup>
        <FormField form={form} name="active">
          {field => <SwitchRow label={t('admin.fields.active')} {...field} />}
        </FormField>
      </RowGroup>
    </FormScreen>
  );
}
