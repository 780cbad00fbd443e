import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists cube;

    -- A point in kilometres from the Earth's centre. The chord between two points orders them as
    -- the great circle does, also at the poles and the antimeridian.
    create function to_earth_point(lat float8, lng float8) returns cube
      language sql immutable parallel safe
      return cube(array[
        6371.0088 * cosd(lat) * cosd(lng), 6371.0088 * cosd(lat) * sind(lng), 6371.0088 * sind(lat)
      ]);

    -- The terms are derived from the names, and migrateDatabase rebuilds them.
    drop table city_search_terms, place_search_terms;
    truncate user_search_terms;

    alter table user_search_terms add column respelled_words text collate "C" not null default '';
    drop index user_search_terms_index;
    create index user_search_terms_index on user_search_terms (is_whole_name, term, user_id)
      include (min_query_length, search_name, respelled_words);

    alter table cities add column region_code text, drop column geohash;

    create table city_search_terms (
      city_id integer not null,
      score integer not null,
      complete_score integer not null,
      min_query_length smallint not null,
      country_code text collate "C" not null,
      cell text collate "C" not null,
      term text collate "C" not null,
      search_name text collate "C" not null,
      respelled_words text collate "C" not null
    );

    alter table places
      drop column geohash,
      add column address text,
      -- Null until the place's terms are built.
      add column search_terms text collate "C",
      add column source_plan_ids uuid[];
    create index places_position_index on places using gist (to_earth_point(lat, lng));
    create index places_area_position_index on places using gist (to_earth_point(lat, lng))
      where place_type = 'neighbourhood';
    create index places_unindexed_index on places (id) where search_terms is null;
    create index places_community_index on places (id) where source_plan_ids is not null;

    -- Repeats the position and the type of the place, so that a search reads the index only.
    create table place_search_terms (
      lat double precision not null,
      lng double precision not null,
      place_id text collate "C" not null,
      place_type text collate "C" not null,
      cell text collate "C" not null,
      term text collate "C" not null,
      search_name text collate "C" not null,
      respelled_words text collate "C" not null
    );
    create index place_search_terms_index on place_search_terms (cell, term)
      include (search_name, respelled_words, place_id, place_type, lat, lng);
    create index place_search_terms_place_index on place_search_terms (place_id);

    -- An address has no terms. It is found through the place of type street with its street_name.
    create table addresses (
      lat double precision not null,
      lng double precision not null,
      -- The digits of house_number. "20-22" has a row for each of its numbers.
      number integer not null,
      -- A grid of about 2 km separates the same address in different towns.
      grid_row smallint not null generated always as (floor(lat * 50)) stored,
      grid_column smallint not null generated always as (floor(lng * 50)) stored,
      street_name text collate "C" not null,
      house_number text collate "C" not null,
      primary key (street_name, number, grid_row, grid_column, house_number)
    );

    drop index nearby_alerts_geohash_index;
    create index nearby_alerts_cell_index on nearby_alerts (left(geohash, 3), lat);

    -- Equal for names that differ only in case, accents, spaces and punctuation.
    create function to_place_key(place_name text) returns text
      language sql immutable parallel safe
      return md5(lower(regexp_replace(
        normalize(place_name, nfkd), '[\\u0300-\\u036f\\u2018-\\u201f[:punct:][:space:]]', '', 'g'
      )));
    create index plans_place_key_index on plans (to_place_key(place_name), lat)
      where not is_approximate and audience = 'public';
  `.execute(database);
}
