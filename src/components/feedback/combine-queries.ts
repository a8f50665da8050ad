import type { QueryState } from './QueryView';

interface CombinedQuery<Data> extends QueryState<Data> {
  refetch(): Promise<unknown>;
}

/** Gives a `QueryView` one state that has data once both queries have. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): CombinedQuery<[First, Second]> {
  return {
    currentData:
      first.currentData === undefined || second.currentData === undefined
        ? undefined
        : [first.currentData, second.currentData],
    error: first.error ?? second.error,
    isFetching: first.isFetching || second.isFetching,
    fulfilledTimeStamp: first.fulfilledTimeStamp,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
