import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';
import type pg from 'pg';

/**
 * Maps column names to camelCase while it builds each row from the driver's array. The driver's own
 * row objects, and the base class's copy of them, cost more than the rest of a small query.
 */
export class RowMappingPlugin extends CamelCasePlugin {
  mapResult({command, rowCount, fields, rows}: pg.QueryArrayResult): Partial<pg.QueryResult> {
    const names = fields.map(({name}) => this.camelCase(name));
    const mappedRows = rows.map(values => {
      const row: UnknownRow = {};
      for (const [index, name] of names.entries()) row[name] = values[index];
      return row;
    });
    return {command, rowCount, rows: mappedRows};
  }

  override transformResult({result}: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return Promise.resolve(result);
  }
}
