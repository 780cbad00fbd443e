import {useCallback, useEffect, useState} from 'react';
import type {Request} from '../store/requests/createRequest';
import {selectQueryGeneration} from '../store/requests/selectors';
import {queryRequested, type QueryInvocation} from '../store/requests/slice';
import type {RequestFailure} from '../types/RequestFailure';
import {useRequestEntry} from './useRequestEntry';
import {useAppDispatch, useAppSelector} from './useStore';

const SEARCH_DEBOUNCE_MS = 150;

export interface QueryOptions {
  /** For search as you type: debounces requests and retains the previous result while the next one loads. */
  isSearch?: boolean;
}

export interface Query<Result> {
  key: string;
  result: Result | undefined;
  /** True while there is neither a result nor a failure to show. */
  isLoading: boolean;
  isFetching: boolean;
  failure: RequestFailure | undefined;
  refetch: () => void;
}

/** Fetches on mount, when `args` change by value, and after an invalidation or a resync. Null `args` disable it. */
export function useQuery<Args, Result>(
  request: Request<Args, Result>,
  args: NoInfer<Args> | null,
  {
    isSearch = false,
    mapRequest,
  }: QueryOptions & Pick<QueryInvocation<Args, Result>, 'mapRequest'> = {},
): Query<Result> {
  const dispatch = useAppDispatch();
  const isEnabled = args !== null;
  const serializedArgs = JSON.stringify({args});
  const key = request.name + serializedArgs;
  const entry = useRequestEntry(key);
  const generation = useAppSelector(state => selectQueryGeneration(state, request.name));

  const refetch = useCallback(() => {
    if (isEnabled)
      dispatch(
        queryRequested({
          request,
          key,
          mapRequest,
          ...JSON.parse(serializedArgs),
        } as QueryInvocation),
      );
  }, [dispatch, isEnabled, request, key, mapRequest, serializedArgs]);

  useEffect(() => {
    if (!isSearch) return refetch();
    const timer = setTimeout(refetch, SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [refetch, isSearch, generation]);

  const isFetching = isEnabled && (!entry || entry.pendingId !== undefined);
  const [previousResult, setPreviousResult] = useState<Result>();
  const result =
    (entry?.result as Result | undefined) ?? (isSearch && isFetching ? previousResult : undefined);
  if (isSearch && result !== previousResult) setPreviousResult(result);

  return {
    key,
    result,
    isLoading: isFetching && result === undefined,
    isFetching,
    failure: entry?.failure,
    refetch,
  };
}
