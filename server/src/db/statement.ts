import {sql, type CompiledQuery, type RawBuilder} from 'kysely';
import type {Database} from './database';

/** Returns the placeholder (`$1`, `$2`, …) of a named parameter. */
export type ParameterBinder<Parameters> = <Name extends keyof Parameters>(
  name: Name,
) => RawBuilder<Parameters[Name]>;

export type Statement<Parameters, Row> = (
  database: Database,
  parameters: Parameters,
) => Promise<Row[]>;

interface StatementOptions {
  /**
   * In a transaction, the call resolves at once with no rows and shares the round trip of the next
   * statement or of COMMIT, which rejects with its error. PostgreSQL still runs them in order.
   */
  isPipelined?: boolean;
}

const statementsBySql = new Map<string, StatementOptions & {name: string}>();

export function findStatement(sqlText: string): (StatementOptions & {name: string}) | undefined {
  return statementsBySql.get(sqlText);
}

/**
 * Defines a named prepared statement for a hot path: Kysely compiles it once per process, and
 * PostgreSQL parses and plans it once per connection. `statementName` must be unique.
 *
 * PostgreSQL plans every execution again while it estimates that a plan for the actual values is
 * cheaper. Writing an array or a limit as `(select ${bind(…)})` hides it from that estimate.
 */
export function defineStatement<Parameters, Row = never>(
  statementName: string,
  buildSql: (bind: ParameterBinder<Parameters>) => RawBuilder<unknown>,
  options?: StatementOptions,
): Statement<Parameters, Row> {
  const parameterNames: (keyof Parameters)[] = [];
  let compiledQuery: CompiledQuery | undefined;

  function compileQuery(database: Database): CompiledQuery {
    const query = buildSql(name => {
      if (!parameterNames.includes(name)) parameterNames.push(name);
      return sql.raw(`$${parameterNames.indexOf(name) + 1}`);
    }).compile(database);
    if (query.parameters.length > 0) {
      throw new Error(`Statement ${statementName} interpolates a value; use bind() or sql.lit()`);
    }
    statementsBySql.set(query.sql, {name: statementName, ...options});
    return query;
  }

  return async (database, parameters) => {
    compiledQuery ??= compileQuery(database);
    const {rows} = await database.executeQuery<Row>({
      sql: compiledQuery.sql,
      query: compiledQuery.query,
      queryId: compiledQuery.queryId,
      parameters: parameterNames.map(name => parameters[name]),
    });
    return rows;
  };
}
