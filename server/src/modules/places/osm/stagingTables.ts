import {sql} from 'kysely';
import type {Transaction} from '../../../db/database';
import type {Feature} from './parseFeature';

const BATCH_SIZE = 5000;

// Rows are inserted as JSON, so their keys are the column names.
interface StagingRows {
  osm_elements: {id: string; feature: Feature};
  osm_element_ways: {id: string; way_id: number};
  osm_element_nodes: {id: string; node_id: number};
  osm_way_nodes: {way_id: number; node_id: number};
  osm_nodes: {node_id: number; lat: number; lng: number};
  /** The result: each feature with its position. */
  osm_features: {id: string; feature: Feature; lat: number; lng: number};
}

/** Temporary tables that hold what an import would otherwise accumulate in memory. */
export interface StagingTables {
  addRow<TableName extends keyof StagingRows>(
    tableName: TableName,
    row: StagingRows[TableName],
  ): void;
  /** Writes the buffered rows of each table that has a full batch. */
  flushFullBatches(): Promise<void>;
  /** Adds to `osm_features` each element with a node in the file, at its bounding box centre. */
  locateElements(): Promise<void>;
}

const CREATE_TABLES = sql`
  create temporary table osm_elements (id text collate "C", feature jsonb) on commit drop;
  create temporary table osm_element_ways (id text collate "C", way_id int8) on commit drop;
  create temporary table osm_element_nodes (id text collate "C", node_id int8) on commit drop;
  create temporary table osm_way_nodes (way_id int8, node_id int8) on commit drop;
  create temporary table osm_nodes (node_id int8, lat float8, lng float8) on commit drop;
  create temporary table osm_features (like osm_elements, lat float8, lng float8) on commit drop`;

// Longitudes are combined as unit vectors, which is also correct across the antimeridian.
const LOCATE_ELEMENTS = sql`
  analyze osm_elements, osm_element_ways, osm_element_nodes, osm_way_nodes, osm_nodes;
  insert into osm_features
  select id, feature, lat, lng from osm_elements join (
    select id, (min(lat) + max(lat)) / 2 as lat,
      round(atan2d(min(sind(lng)) + max(sind(lng)), min(cosd(lng)) + max(cosd(lng))) * 1e7) / 1e7 as lng
    from (
      select id, node_id from osm_element_nodes
      union all
      select id, node_id from osm_element_ways join osm_way_nodes using (way_id)
    ) members join osm_nodes using (node_id)
    group by id
  ) centers using (id);
  analyze osm_features`;

export async function createStagingTables(transaction: Transaction): Promise<StagingTables> {
  await CREATE_TABLES.execute(transaction);
  const buffers: {[TableName in keyof StagingRows]: StagingRows[TableName][]} = {
    osm_elements: [],
    osm_element_ways: [],
    osm_element_nodes: [],
    osm_way_nodes: [],
    osm_nodes: [],
    osm_features: [],
  };

  async function flushBuffers(minRowCount: number): Promise<void> {
    for (const [tableName, rows] of Object.entries(buffers)) {
      if (rows.length < minRowCount) continue;
      const table = sql.table(tableName);
      await sql`
        insert into ${table}
        select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows.splice(0))})
      `.execute(transaction);
    }
  }

  return {
    addRow: (tableName, row) => buffers[tableName].push(row),
    flushFullBatches: () => flushBuffers(BATCH_SIZE),
    async locateElements() {
      await flushBuffers(1);
      await LOCATE_ELEMENTS.execute(transaction);
    },
  };
}
