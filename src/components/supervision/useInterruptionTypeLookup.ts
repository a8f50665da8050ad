import type { InterruptionType } from '@tapsheet/core/model/catalog';
import { useListInterruptionTypesQuery } from '../../redux/api/catalog-endpoints';

export type InterruptionTypeLookup = (id: string | null) => InterruptionType | undefined;

/** Call it once in a screen and pass the result to the rows, because each mount refetches. */
export function useInterruptionTypeLookup(): InterruptionTypeLookup {
  const { data } = useListInterruptionTypesQuery();
  return id => data?.items.find(type => type.id === id);
}
