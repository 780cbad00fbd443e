import {SECOND_MS} from '@nowish/contract';
import DataLoader from 'dataloader';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from './database';
import {defineStatement, type ParameterBinder, type Statement} from './statement';

export interface BatchOptions<Parameters> {
  /** The PostgreSQL type of each parameter. */
  parameterTypes: Record<keyof Parameters, string>;
  /** A larger batch is split, and its parts run on separate connections. */
  maxBatchSize: number;
}

/** A timestamp is sent as Unix time, because PostgreSQL rejects the JSON of a Date after 9999. */
function encodeParameter(value: unknown): unknown {
  return value instanceof Date ? value.getTime() / SECOND_MS : value;
}

/**
 * Defines a SELECT whose calls within one turn of the event loop share a round trip. It is evaluated
 * once for each call, and nothing is cached. An error fails every call of its batch, so no parameter
 * may hold a user's text or any other value that PostgreSQL could reject.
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
  const loaders = new WeakMap<Database, DataLoader<Parameters, Row[]>>();

  async function runBatch(database: Database, calls: readonly Parameters[]): Promise<Row[][]> {
    const records = calls.map(call =>
      Object.fromEntries(parameterNames.map(name => [name, encodeParameter(call[name])])),
    );
    const rows = await selectBatch(database, {callsJson: JSON.stringify(records)});
    return calls.map((_call, callIndex) => rows.filter(row => row.callIndex === callIndex));
  }

  return (database, parameters) => {
    let loader = loaders.get(database);
    if (!loader) {
      const options = {cache: false, maxBatchSize, batchScheduleFn: setImmediate};
      loader = new DataLoader(calls => runBatch(database, calls), options);
      loaders.set(database, loader);
    }
    return loader.load(parameters);
  };
}
