import type {Page, PageRequest} from '@nowish/contract';
import {createMultiPageRequest} from '../store/requests/createMultiPageRequest';
import type {Request} from '../store/requests/createRequest';
import {queryRequested, type QueryInvocation} from '../store/requests/slice';
import {useQuery, type Query, type QueryOptions} from './useQuery';
import {useAppDispatch} from './useStore';

const NO_ITEMS: never[] = [];

export interface PagedQuery<Result extends Page<unknown>> extends Query<Result> {
  items: Result['items'];
  hasNextPage: boolean;
  fetchNextPage: () => void;
}

/** A refetch reloads every loaded page, so that the list's scroll position survives. */
function createReloadRequest<Args extends PageRequest, Result extends Page<unknown>>(
  request: Request<Args, Result>,
  {items}: Result,
): Request<Args, Result> {
  return createMultiPageRequest(request, items.length);
}

/** A `useQuery` whose result accumulates the pages of a keyset-paginated list. */
export function usePagedQuery<Args extends PageRequest, Result extends Page<unknown>>(
  request: Request<Args, Result>,
  args: NoInfer<Args> | null,
  options?: QueryOptions,
): PagedQuery<Result> {
  const dispatch = useAppDispatch();
  const query = useQuery(request, args, {...options, mapRequest: createReloadRequest});
  const items = query.result?.items ?? NO_ITEMS;
  const cursor = query.result?.nextCursor;

  function fetchNextPage(): void {
    if (!cursor || query.isFetching) return;
    const mapResult = (page: Result): Result => ({...page, items: [...items, ...page.items]});
    dispatch(
      queryRequested({
        request,
        args: {...args, cursor},
        key: query.key,
        mapResult,
      } as QueryInvocation),
    );
  }

  return {...query, items, hasNextPage: Boolean(cursor), fetchNextPage};
}
