import {LRUCache} from 'lru-cache';
import type {SearchResult, ViewKey} from './searchQueries';
import type {ViewerContext} from './serialization';

const ENTRY_OVERHEAD_BYTES = 400;

/** Its version and key come from the statement that read its content, not from the search. */
export interface EncodedResult extends SearchResult {
  /** UTF-8, which is copied into a response without conversion. */
  json: Uint8Array;
}

export type ResultReader<Result> = (
  context: ViewerContext,
  results: readonly SearchResult[],
) => Promise<Result[]>;

/**
 * Creates a reader of search results with one bounded cache per view key. A block hides a plan whole
 * from anyone who is not going, so a shared view depends only on the plan's id and version. An entry
 * is used only for the version that the search returned, so none needs invalidating.
 */
export function createResultReader<Result extends EncodedResult>(
  maxBytesPerCache: number,
  findResults: (context: ViewerContext, planIds: string[]) => Promise<Result[]>,
): ResultReader<Result> {
  const caches = new Map<ViewKey, LRUCache<string, Result>>();

  function getCachedResult({id, version, viewKey}: SearchResult): Result | undefined {
    const entry = caches.get(viewKey)?.get(id);
    return entry?.version === version ? entry : undefined;
  }

  function cacheResult(entry: Result): void {
    if (entry.viewKey === null) return;
    const cache =
      caches.get(entry.viewKey) ??
      new LRUCache<string, Result>({
        maxSize: maxBytesPerCache,
        sizeCalculation: ({json}) => json.length + ENTRY_OVERHEAD_BYTES,
      });
    caches.set(entry.viewKey, cache.set(entry.id, entry));
  }

  return async (context, results) => {
    let entries = results.map(getCachedResult);
    const uncachedIds = results.filter((_result, index) => !entries[index]).map(({id}) => id);
    if (uncachedIds.length > 0) {
      const newEntries = await findResults(context, uncachedIds);
      newEntries.forEach(cacheResult);
      const entriesById = new Map(newEntries.map(entry => [entry.id, entry]));
      entries = results.map(({id}, index) => entries[index] ?? entriesById.get(id));
    }
    return entries.filter(entry => entry !== undefined);
  };
}
