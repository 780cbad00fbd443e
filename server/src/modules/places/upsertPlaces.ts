import type {Coordinates, PlaceType} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import {buildNameSearchTerms} from '../../search/searchTerms';

export interface PlaceRecord extends Coordinates {
  /** Printable ASCII that names the source, such as `osm:way/42` or `geonames:42`. */
  id: string;
  name: string;
  /** Searchable, but never displayed. */
  alternateNames?: string[];
  placeType: PlaceType;
}

/**
 * Inserts or updates `places` and their search terms in one statement. Ids must be distinct.
 * A place that is unchanged is not rewritten.
 */
export async function upsertPlaces(database: Database, places: PlaceRecord[]): Promise<void> {
  const rows = places.map(({id, name, alternateNames = [], placeType, lat, lng}) => ({
    id,
    name,
    alternate_names: alternateNames,
    place_type: placeType,
    lat,
    lng,
    geohash: encodeGeohash({lat, lng}),
    terms: buildNameSearchTerms([name, ...alternateNames]),
  }));
  // Every part of the statement has one snapshot, so the DELETE does not see the inserted terms.
  await sql`
    with input as (
      select * from json_to_recordset(${JSON.stringify(rows)}) as input (
        id text, name text, alternate_names text[], place_type text,
        lat float8, lng float8, geohash text, terms json
      )
    ), changed as (
      insert into places (id, name, alternate_names, place_type, lat, lng, geohash)
      select id, name, alternate_names, place_type, lat, lng, geohash from input
      on conflict (id) do update set
        name = excluded.name, alternate_names = excluded.alternate_names,
        place_type = excluded.place_type,
        lat = excluded.lat, lng = excluded.lng, geohash = excluded.geohash
      where places is distinct from excluded
      returning id
    ), obsolete_terms as (
      delete from place_search_terms where place_id = any(array(select id from changed))
    )
    insert into place_search_terms (place_id, lat, lng, geohash, term, search_name, min_query_length)
    select id, lat, lng, geohash, search_term.*
    from input, json_to_recordset(terms) as search_term (term text, "searchName" text, "minQueryLength" int2)
    where id in (select id from changed)
  `.execute(database);
}
