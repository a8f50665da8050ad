import type { InterruptionType } from '@tapsheet/core/model/catalog';
import { useListInterruptionTypesQuery } from '../redux/api/catalog-endpoints';

/** Empty until loaded. Each mount refetches, so a list calls it once for all of its rows. */
export function useInterruptionTypes(): InterruptionType[] {
  return useListInterruptionTypesQuery().data?.items ?? [];
}
