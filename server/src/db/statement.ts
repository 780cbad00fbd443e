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

const statementNamesBySql = new Map<string, string>();

export function getStatementName(sqlText: string): string | undefined {
  return statementNamesBySql.get(sqlText);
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
    statementNamesBySql.set(query.sql, statementName);
    return query;
  }

  return async (database, parameters) => {
    compiledQuery ??= compileQuery(database);
    const {rows} = await database.executeQuery<Row>({
      ...compiledQuery,
      parameters: parameterNames.map(name => parameters[name]),
    });
    return rows;
  };
}
