import {SECOND_MS} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from './database';
import {defineStatement, type ParameterBinder, type Statement} from './statement';

/** A stalled connection attempt delays only the calls that arrive within this time. */
export const MAX_OPEN_DURATION_MS = 100;

/** The first batches of a burst are smaller, so that the main thread has their results sooner. */
const SIZE_STEP_COUNT = 5;

export interface BatchOptions<Parameters> {
  /** The PostgreSQL type of each parameter. */
  parameterTypes: Record<keyof Parameters, string>;
  /** Further calls form another batch, on another connection. */
  maxBatchSize: number;
}

interface Batch<Row> {
  calls: object[];
  maxSize: number;
  /** Zero once the batch has a connection, or has failed to get one. */
  openUntilMs: number;
  /** Requests a connection before the end of this turn of the event loop. */
  start(): void;
  rows: Promise<(Row & {callIndex: number})[]>;
}

/** A timestamp is sent as Unix time, because PostgreSQL rejects the JSON of a Date after 9999. */
function encodeParameter(value: unknown): unknown {
  return value instanceof Date ? value.getTime() / SECOND_MS : value;
}

/**
 * Defines a SELECT whose calls share a round trip if they arrive within one turn of the event loop,
 * or while the first waits for a connection. It is evaluated once for each call, and nothing is
 * cached. `database` must not be a transaction. An error fails every call of its batch, so no
 * parameter may hold a user's text or any other value that PostgreSQL could reject.
 */
export function defineBatchedStatement<Parameters, Row>(
  statementName: string,
  {parameterTypes, maxBatchSize}: BatchOptions<Parameters>,
  buildSql: (bind: ParameterBinder<Parameters>) => RawBuilder<unknown>,
): Statement<Parameters, Row> {
  const parameterNames = Object.keys(parameterTypes) as (keyof Parameters & string)[];
  const isTimestamp = (name: keyof Parameters): boolean => parameterTypes[name] === 'timestamptz';
  const columnDefinitions = parameterNames.map(name =>
    sql.raw(`"${name}" ${isTimestamp(name) ? 'float8' : parameterTypes[name]}`),
  );
  const bindColumn: ParameterBinder<Parameters> = name => {
    const column = `call."${String(name)}"`;
    return sql.raw(isTimestamp(name) ? `to_timestamp(${column})` : column);
  };
  const selectBatch = defineStatement<{callsJson: string}, Row & {callIndex: number}>(
    statementName,
    bind => sql`
      select call.ordinality::integer - 1 as call_index, result.*
      from rows from (json_to_recordset(${bind('callsJson')}) as (${sql.join(columnDefinitions)}))
        with ordinality call,
      lateral (${buildSql(bindColumn)} offset 0) result`,
  );
  const latestBatches = new WeakMap<Database, Batch<Row>>();
  let activeBatchCount = 0;

  function openBatch(database: Database): Batch<Row> {
    const closeBatch = (): void => void (batch.openUntilMs = 0);
    let start = (): void => {};
    const rows = new Promise<void>(resolve => setImmediate((start = resolve))).then(() =>
      database.connection().execute(connection => {
        closeBatch();
        return selectBatch(connection, {callsJson: JSON.stringify(batch.calls)});
      }),
    );
    const openUntilMs = performance.now() + MAX_OPEN_DURATION_MS;
    const maxSize = Math.ceil(maxBatchSize * Math.min(1, ++activeBatchCount / SIZE_STEP_COUNT));
    const settledRows = rows.finally(() => {
      closeBatch();
      activeBatchCount--;
    });
    const batch: Batch<Row> = {calls: [], maxSize, openUntilMs, start, rows: settledRows};
    latestBatches.set(database, batch);
    return batch;
  }

  return async (database, parameters) => {
    let batch = latestBatches.get(database);
    if (!batch || performance.now() >= batch.openUntilMs || batch.calls.length === batch.maxSize)
      batch = openBatch(database);
    const callIndex = batch.calls.length;
    const call: Record<string, unknown> = {};
    for (const name of parameterNames) call[name] = encodeParameter(parameters[name]);
    batch.calls.push(call);
    if (batch.calls.length === batch.maxSize) batch.start();
    return (await batch.rows).filter(row => row.callIndex === callIndex);
  };
}
