import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- loadPlaceIndex fills the two city tables and then builds their secondary indexes.
    create table cities (
      id integer primary key,
      name text not null,
      region_name text,
      country_code text collate "C" not null,
      lat double precision not null,
      lng double precision not null,
      geohash text collate "C" not null,
      time_zone text not null,
      population integer not null
    );

    create table city_search_terms (
      city_id integer not null,
      score integer not null,
      min_query_length smallint not null,
      country_code text collate "C" not null,
      term text collate "C" not null
    );

    create table places (
      id text collate "C" primary key,
      name text not null,
      alternate_names text[] not null,
      place_type text not null,
      lat double precision not null,
      lng double precision not null,
      geohash text collate "C" not null
    );
    create index places_geohash_index on places (geohash) include (id, lat, lng);

    -- Repeats the position of the place, so that a search reads the index only.
    create table place_search_terms (
      lat double precision not null,
      lng double precision not null,
      min_query_length smallint not null,
      place_id text collate "C" not null,
      geohash text collate "C" not null,
      term text collate "C" not null,
      search_name text collate "C" not null
    );
    create index place_search_terms_prefix_index
      on place_search_terms (left(term, 3), geohash, term, min_query_length)
      include (search_name, place_id, lat, lng);
    create index place_search_terms_initial_index
      on place_search_terms (ascii(term), geohash, term, min_query_length)
      include (search_name, place_id, lat, lng);
    create index place_search_terms_place_index on place_search_terms (place_id);
  `.execute(database);
}
