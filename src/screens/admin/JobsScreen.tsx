import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/route-params';
import { useListCentresQuery, useListJobsQuery } from '../../redux/api/catalog-endpoints';
import { CatalogListScreen } from './catalogs/CatalogListScreen';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>): ReactElement {
  const { t } = useTranslation();
  const query = useListJobsQuery();
  const centres = useListCentresQuery().data?.items;
  return (
    <CatalogListScreen
      catalogName="jobs"
      icon={ClipboardList}
      query={query}
      describeItem={({ centreId }) => ({
        detail: centreId
          ? centres?.find(centre => centre.id === centreId)?.name
          : t('common.allCentres'),
      })}
      onOpenForm={job => navigation.navigate('JobForm', { job })}
    />
  );
}
