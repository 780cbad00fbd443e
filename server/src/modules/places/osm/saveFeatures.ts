import {sql, type RawBuilder} from 'kysely';
import type {Transaction} from '../../../db/database';
import {buildChordKm} from '../earthPoint';
import {upsertPlaces, type PlaceRecord} from '../upsertPlaces';

const BATCH_SIZE = 5000;
// A street's many ways and addresses are first reduced to one point in each cell of about 500 m.
const STREET_CELLS_PER_DEGREE = 200;

export type FeatureKind = 'places' | 'streets' | 'addresses';
export type SaveListener = (kind: FeatureKind, completedCount: number, totalCount: number) => void;

const VENUES = sql`
  select distinct on (id) id, lat, lng, venue.*
  from osm_features, jsonb_to_record(feature -> 'venue')
    as venue (name text, "alternateNames" text[], "placeType" text, address text)
  where feature ? 'venue'`;

// One place for each name and town, at the point of the street that is nearest to its middle.
const STREETS = sql`
  select distinct on (name, town_id) concat('osm:street/', town_id, '/', md5(name)) as id,
    name, coalesce(alternate_names, '[]') as alternate_names, 'street' as place_type, lat, lng
  from (
    select *, (
      select id from cities order by ${buildChordKm({lat: sql`point.lat`, lng: sql`point.lng`})} limit 1
    ) as town_id
    from (
      select distinct on (1, 2, 3) (feature ->> 'streetName') collate "C" as name,
        floor(lat * ${sql.lit(STREET_CELLS_PER_DEGREE)}) as cell_row,
        floor(lng * ${sql.lit(STREET_CELLS_PER_DEGREE)}) as cell_column,
        feature -> 'streetAlternateNames' as alternate_names, lat, lng
      from osm_features where feature ? 'streetName'
      order by 1, 2, 3, alternate_names desc nulls last, id
    ) point
  ) point
  window street as (partition by name, town_id)
  order by name, town_id, jsonb_array_length(alternate_names) > 0 desc nulls last,
    (lat - avg(lat) over street) ^ 2 + (lng - avg(lng) over street) ^ 2, lat, lng`;

// Several venues share an address. Its point is the one that is nearest to their middle.
const ADDRESSES = sql`
  select distinct on (street_name, number, grid_row, grid_column, house_number)
    street_name, number, house_number, lat, lng
  from (
    select (feature ->> 'streetName') collate "C" as street_name,
      (feature ->> 'houseNumber') collate "C" as house_number, digits[1]::integer as number,
      floor(lat * 50) as grid_row, floor(lng * 50) as grid_column, lat, lng
    from osm_features, regexp_matches(feature ->> 'houseNumber', '(?:^|[-–;,]) *([0-9]{1,6})', 'g') digits
  ) address
  window address as (partition by street_name, number, grid_row, grid_column, house_number)
  order by street_name, number, grid_row, grid_column, house_number,
    (lat - avg(lat) over address) ^ 2 + (lng - avg(lng) over address) ^ 2, lat, lng`;

async function upsertAddresses(transaction: Transaction, addresses: object[]): Promise<void> {
  await sql`
    insert into addresses (street_name, house_number, number, lat, lng)
    select * from json_to_recordset(${JSON.stringify(addresses)})
      as input ("streetName" text, "houseNumber" text, number integer, lat float8, lng float8)
    on conflict on constraint addresses_pkey do update set lat = excluded.lat, lng = excluded.lng
    where (addresses.lat, addresses.lng) <> (excluded.lat, excluded.lng)
  `.execute(transaction);
}

/** Saves the rows of the staging table `osm_features`, and returns the count of each kind. */
export async function saveFeatures(
  transaction: Transaction,
  onProgress: SaveListener,
): Promise<Record<FeatureKind, number>> {
  async function saveInBatches<Row>(
    kind: FeatureKind,
    query: RawBuilder<unknown>,
    saveRows: (transaction: Transaction, rows: Row[]) => Promise<void>,
  ): Promise<number> {
    const cursor = sql.id(`osm_${kind}`);
    await sql`
      declare ${cursor} no scroll cursor for
      select *, count(*) over ()::integer as total_count from (${query}) result
    `.execute(transaction);
    for (let completedCount = 0; ;) {
      const {rows} = await sql<Row & {totalCount: number}>`
        fetch ${sql.lit(BATCH_SIZE)} from ${cursor}
      `.execute(transaction);
      if (!rows[0]) return completedCount;
      await saveRows(transaction, rows);
      completedCount += rows.length;
      onProgress(kind, completedCount, rows[0].totalCount);
    }
  }

  return {
    places: await saveInBatches<PlaceRecord>('places', VENUES, upsertPlaces),
    streets: await saveInBatches<PlaceRecord>('streets', STREETS, upsertPlaces),
    addresses: await saveInBatches('addresses', ADDRESSES, upsertAddresses),
  };
}
