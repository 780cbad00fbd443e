import {useCallback, useEffect, useState} from 'react';
import type {Request} from '../store/requests/createRequest';
import {selectQueryGeneration, selectRequestEntry} from '../store/requests/selectors';
import {queryRequested, type QueryInvocation} from '../store/requests/slice';
import type {RequestFailure} from '../types/RequestFailure';
import {useRequestEntry, useRequestRetention} from './useRequestEntry';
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

type FetchOptions<Args, Result> = QueryOptions & Pick<QueryInvocation<Args, Result>, 'mapRequest'>;

function useQueryFetch<Args, Result>(
  request: Request<Args, Result>,
  args: Args | null,
  {isSearch = false, mapRequest}: FetchOptions<Args, Result> = {},
): Pick<Query<Result>, 'key' | 'refetch'> {
  const dispatch = useAppDispatch();
  const isEnabled = args !== null;
  const serializedArgs = JSON.stringify({args});
  const key = request.name + serializedArgs;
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

  return {key, refetch};
}

/** Fetches on mount, when `args` change by value, and after an invalidation or a resync. Null `args` disable it. */
export function useQuery<Args, Result>(
  request: Request<Args, Result>,
  args: NoInfer<Args> | null,
  options: FetchOptions<Args, Result> = {},
): Query<Result> {
  const {isSearch} = options;
  const {key, refetch} = useQueryFetch(request, args, options);
  const entry = useRequestEntry(key);
  const isFetching = args !== null && (!entry || entry.pendingId !== undefined);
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

/** Fetches as `useQuery` does, but renders the caller only when the result changes. */
export function useQueryResult<Args, Result>(
  request: Request<Args, Result>,
  args: NoInfer<Args> | null,
): Result | undefined {
  const {key} = useQueryFetch(request, args);
  useRequestRetention(key, args !== null);
  return useAppSelector(state => selectRequestEntry(state, key)?.result as Result | undefined);
}
