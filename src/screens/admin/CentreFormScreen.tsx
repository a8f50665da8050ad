import { centreInputSchema } from '@tapsheet/core/api/catalogs';
import type { ReactElement } from 'react';
import { useZodForm } from '../../components/forms/useZodForm';
import type { ScreenProps } from '../../navigation/route-params';
import { useDeleteCentreMutation, useSaveCentreMutation } from '../../redux/api/catalog-endpoints';
import { CatalogFormScreen } from './catalogs/CatalogFormScreen';

const formSchema = centreInputSchema.required();

export function CentreFormScreen({ route }: ScreenProps<'CentreForm'>): ReactElement {
  const { centre } = route.params;
  const [saveCentre] = useSaveCentreMutation();
  const [deleteCentre] = useDeleteCentreMutation();
  const form = useZodForm(formSchema, centre ?? { code: '', name: '', active: true });
  return (
    <CatalogFormScreen
      catalogName="centres"
      item={centre}
      form={form}
      onSave={input => saveCentre({ ...input, id: centre?.id }).unwrap()}
      onDelete={id => deleteCentre(id).unwrap()}
    />
  );
}
