import type { Option } from '../components/sheets/OptionSheet';
import { useListCentresQuery } from '../redux/api/catalog-endpoints';

/** The active centres, and the inactive ones among `selectedIds`. */
export function useCentreOptions(selectedIds: (string | null)[]): Option<string>[] {
  const centres = useListCentresQuery().data?.items ?? [];
  return centres
    .filter(centre => centre.active || selectedIds.includes(centre.id))
    .map(centre => ({ value: centre.id, label: centre.name }));
}
