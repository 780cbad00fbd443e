import type {Coordinates, PlaceType} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {buildNameTerms} from '../../search/searchTerms';
import {getTermCell} from './termCells';

export interface PlaceRecord extends Coordinates {
  /** Printable ASCII that names the source, such as `osm:way/42` or `geonames:42`. */
  id: string;
  name: string;
  /** Searchable, but never displayed. */
  alternateNames?: string[];
  placeType: PlaceType;
  address?: string | null;
  sourcePlanIds?: string[] | null;
}

/**
 * Inserts or updates `places` and their search terms in one statement. Ids must be distinct.
 * A place that is unchanged is not rewritten.
 */
export async function upsertPlaces(database: Database, places: PlaceRecord[]): Promise<void> {
  const rows = places.map(({alternateNames = [], ...place}) => {
    const terms = [...new Set([place.name, ...alternateNames])].flatMap(buildNameTerms);
    const searchTerms = terms.map(({term}) => ` ${term}`).join('');
    return {...place, alternateNames, cell: getTermCell(place), terms, searchTerms};
  });
  // Every part of the statement has one snapshot, so the DELETE does not see the inserted terms.
  await sql`
    with input as (
      select * from json_to_recordset(${JSON.stringify(rows)}) as input (
        id text, name text, "alternateNames" text[], "placeType" text, address text,
        "sourcePlanIds" uuid[], lat float8, lng float8, cell text, "searchTerms" text, terms json
      )
    ), changed as (
      insert into places (
        id, name, alternate_names, place_type, address, source_plan_ids, lat, lng, search_terms
      )
      select id, name, "alternateNames", "placeType", address, "sourcePlanIds", lat, lng, "searchTerms"
      from input
      on conflict (id) do update set
        name = excluded.name, alternate_names = excluded.alternate_names,
        place_type = excluded.place_type, address = excluded.address,
        source_plan_ids = excluded.source_plan_ids,
        lat = excluded.lat, lng = excluded.lng, search_terms = excluded.search_terms
      where places is distinct from excluded
      returning id
    ), obsolete_terms as (
      delete from place_search_terms where place_id = any(array(select id from changed))
    )
    insert into place_search_terms (
      place_id, place_type, lat, lng, cell, term, search_name, respelled_words
    )
    select id, "placeType", lat, lng, cell, search_term.*
    from input,
      json_to_recordset(terms) as search_term (term text, "searchName" text, "respelledWords" text)
    where id in (select id from changed)
  `.execute(database);
}

export async function deletePlaces(database: Database, placeIds: string[]): Promise<void> {
  await sql`
    with deleted_terms as (delete from place_search_terms where place_id = any(${placeIds}))
    delete from places where id = any(${placeIds})
  `.execute(database);
}
