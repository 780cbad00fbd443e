import type {Page} from '@nowish/contract';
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

/** A `useQuery` whose result accumulates the pages of a keyset-paginated list. */
export function usePagedQuery<Args extends {cursor?: string}, Result extends Page<unknown>>(
  request: Request<Args, Result>,
  args: NoInfer<Args> | null,
  options?: QueryOptions,
): PagedQuery<Result> {
  const dispatch = useAppDispatch();
  const query = useQuery(request, args, options);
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
