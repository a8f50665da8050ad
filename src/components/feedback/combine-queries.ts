import type { QueryState } from './QueryView';

/** Gives a `QueryView` one state that has data once both queries have. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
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
