import {sql} from 'kysely';
import type {Transaction} from '../../../db/database';
import type {PlaceRecord} from '../upsertPlaces';
import type {Venue} from './parseVenue';

const BATCH_SIZE = 5000;

// Rows are inserted as JSON, so their keys are the column names.
interface StagingRows {
  osm_venues: {id: string; venue: Venue};
  osm_venue_ways: {venue_id: string; way_id: number};
  osm_venue_nodes: {venue_id: string; node_id: number};
  osm_way_nodes: {way_id: number; node_id: number};
  osm_nodes: {node_id: number; lat: number; lng: number};
}

/** Temporary tables that hold what an import would otherwise accumulate in memory. */
export interface StagingTables {
  addRow<TableName extends keyof StagingRows>(
    tableName: TableName,
    row: StagingRows[TableName],
  ): void;
  /** Writes the buffered rows of each table that has a full batch. */
  flushFullBatches(): Promise<void>;
  /** Yields the venues that have at least one node in the file, at their bounding box centre. */
  readPlaces(): AsyncGenerator<PlaceRecord[]>;
}

const CREATE_TABLES = sql`
  create temporary table osm_venues (id text collate "C", venue jsonb) on commit drop;
  create temporary table osm_venue_ways (venue_id text collate "C", way_id int8) on commit drop;
  create temporary table osm_venue_nodes (venue_id text collate "C", node_id int8) on commit drop;
  create temporary table osm_way_nodes (way_id int8, node_id int8) on commit drop;
  create temporary table osm_nodes (node_id int8, lat float8, lng float8) on commit drop`;

// Longitudes are combined as unit vectors, which is also correct across the antimeridian.
const DECLARE_CURSOR = sql`
  analyze osm_venues, osm_venue_ways, osm_venue_nodes, osm_way_nodes, osm_nodes;
  declare osm_places no scroll cursor for
  select distinct on (id) id, venue, lat, lng from osm_venues join (
    select venue_id as id, (min(lat) + max(lat)) / 2 as lat,
      round(atan2d(min(sind(lng)) + max(sind(lng)), min(cosd(lng)) + max(cosd(lng))) * 1e7) / 1e7 as lng
    from (
      select venue_id, node_id from osm_venue_nodes
      union all
      select venue_id, node_id from osm_venue_ways join osm_way_nodes using (way_id)
    ) members join osm_nodes using (node_id)
    group by venue_id
  ) centers using (id)`;

export async function createStagingTables(transaction: Transaction): Promise<StagingTables> {
  await CREATE_TABLES.execute(transaction);
  const buffers: {[TableName in keyof StagingRows]: StagingRows[TableName][]} = {
    osm_venues: [],
    osm_venue_ways: [],
    osm_venue_nodes: [],
    osm_way_nodes: [],
    osm_nodes: [],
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
    async *readPlaces() {
      await flushBuffers(1);
      await DECLARE_CURSOR.execute(transaction);
      for (;;) {
        const {rows} = await sql<{id: string; venue: Venue; lat: number; lng: number}>`
          fetch ${sql.lit(BATCH_SIZE)} from osm_places
        `.execute(transaction);
        if (rows.length === 0) return;
        yield rows.map(({venue, ...place}) => ({...place, ...venue}));
      }
    },
  };
}
