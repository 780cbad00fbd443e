import type {Endpoint} from '@nowish/contract';
import type {TestClient} from './TestClient';

/** Follows `nextCursor` to the end of a list and returns every item. */
export async function fetchAllPages(client: TestClient, endpoint: Endpoint, query = {}) {
  const items = [];
  let cursor: string | undefined;
  do {
    const page = await client.fetchBody(endpoint, {query: {...query, cursor}});
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
