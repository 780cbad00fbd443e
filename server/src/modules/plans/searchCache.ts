import {LRUCache} from 'lru-cache';
import type {SearchResult} from './searchQueries';
import type {ViewerContext} from './serialization';

const ENTRY_OVERHEAD_BYTES = 400;

export interface EncodedResult {
  id: string;
  version: number;
  /** UTF-8 JSON with one byte per character, which is copied into a response without conversion. */
  latin1Json: string;
}

export type ResultReader<Result> = (
  context: ViewerContext,
  results: readonly SearchResult[],
) => Promise<Result[]>;

export function encodeLatin1Json(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('latin1');
}

/**
 * Creates a reader of search results over a bounded cache of what outsiders see. That depends only
 * on a plan's id and version: the audience fixes their access level, and a block hides a plan whole.
 * An entry is used only for the version that the search returned, so none needs invalidating.
 */
export function createResultReader<Result extends EncodedResult>(
  maxCacheBytes: number,
  findResults: (context: ViewerContext, planIds: string[]) => Promise<Result[]>,
): ResultReader<Result> {
  const cache = new LRUCache<string, Result>({
    maxSize: maxCacheBytes,
    sizeCalculation: ({latin1Json}) => latin1Json.length + ENTRY_OVERHEAD_BYTES,
  });

  function getCachedResult([id, version, isRelated]: SearchResult): Result | undefined {
    const entry = isRelated ? undefined : cache.get(id);
    return entry?.version === version ? entry : undefined;
  }

  return async (context, results) => {
    let entries = results.map(getCachedResult);
    const uncachedIds = results
      .filter(([, , isRelated], index) => !isRelated && !entries[index])
      .map(([id]) => id);
    if (uncachedIds.length > 0) {
      // Reading as nobody keeps the caller's own fields out, even if they have joined since the search.
      for (const entry of await findResults({...context, userId: null}, uncachedIds))
        cache.set(entry.id, entry);
      entries = results.map(getCachedResult);
    }

    // These are the caller's own plans, and any that changed since the search checked their access.
    const remainingIds = results.filter((_result, index) => !entries[index]).map(([id]) => id);
    if (remainingIds.length > 0) {
      const remainingEntries = await findResults(context, remainingIds);
      const entriesById = new Map(remainingEntries.map(entry => [entry.id, entry]));
      entries = results.map(([id], index) => entries[index] ?? entriesById.get(id));
    }
    return entries.filter(entry => entry !== undefined);
  };
}
