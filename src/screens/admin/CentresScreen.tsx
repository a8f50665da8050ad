import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { CatalogListScreen } from '../../components/admin/CatalogListScreen';
import type { ScreenProps } from '../../navigation/route-params';
import { useListCentresQuery } from '../../redux/api/catalog-endpoints';

export function CentresScreen({ navigation }: ScreenProps<'Centres'>): ReactElement {
  const query = useListCentresQuery();
  return (
    <CatalogListScreen
      catalogName="centres"
      icon={Building}
      query={query}
      onOpenForm={centre => navigation.navigate('CentreForm', { centre })}
    />
  );
}
