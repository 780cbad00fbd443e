import type pg from 'pg';

/** Sends the client's queries of the current tick in one write. */
export function corkConnection(client: pg.PoolClient): void {
  const {stream} = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/** Further queries form another batch, on another connection. */
const MAX_BATCH_SIZE = 32;

interface QueryBatch {
  queries: pg.QueryConfig[];
  results: Promise<Promise<pg.QueryResult>[]>;
}

/**
 * Returns a `pool.query` for short statements, whose calls of one tick share a connection and a round
 * trip. Each is its own transaction, so only a timeout or a connection error fails the others. `pool` must have `pipeline` set.
 */
export function createPipelinedQuery(
  pool: pg.Pool,
): (query: pg.QueryConfig) => Promise<pg.QueryResult> {
  let openBatch: QueryBatch | undefined;

  async function sendQueries(queries: pg.QueryConfig[]): QueryBatch['results'] {
    await new Promise(resolve => process.nextTick(resolve));
    openBatch = undefined;
    const client = await pool.connect();
    corkConnection(client);
    const results = queries.map(query => client.query(query));
    // A failed query may have left the connection unusable.
    void Promise.allSettled(results).then(outcomes =>
      client.release(outcomes.some(({status}) => status === 'rejected')),
    );
    return results;
  }

  return async query => {
    if (openBatch?.queries.length === MAX_BATCH_SIZE) openBatch = undefined;
    const queries = openBatch?.queries ?? [];
    const index = queries.push(query) - 1;
    openBatch ??= {queries, results: sendQueries(queries)};
    return (await openBatch.results)[index] as Promise<pg.QueryResult>;
  };
}
