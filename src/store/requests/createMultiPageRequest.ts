import {LIMITS, type Page, type PageRequest} from '@nowish/contract';
import type {Request} from './createRequest';

/** Returns a variant of `request` that fetches, as one page, the pages of the first `itemCount` items. */
export function createMultiPageRequest<Args extends PageRequest, Result extends Page<unknown>>(
  request: Request<Args, Result>,
  itemCount: number,
): Request<Args, Result> {
  return {
    ...request,
    execute(services, args) {
      async function fetchItems(count: number, cursor?: string): Promise<Result> {
        const limit = Math.min(count, LIMITS.pageSize.max);
        const page = await request.execute(services, {...args, cursor, limit});
        if (!page.nextCursor || limit === count) return page;
        const remainder = await fetchItems(count - limit, page.nextCursor);
        return {...remainder, items: [...page.items, ...remainder.items]};
      }

      const pageSize = args.limit ?? LIMITS.pageSize.default;
      return itemCount > pageSize
        ? fetchItems(Math.ceil(itemCount / pageSize) * pageSize)
        : request.execute(services, args);
    },
  };
}
