import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/route-params';
import { useListCentresQuery } from '../../redux/api/catalog-endpoints';
import { CatalogListScreen } from './catalogs/CatalogListScreen';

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
