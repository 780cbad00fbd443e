import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table cities (
      id integer primary key,
      name text not null,
      region_name text,
      country_code text not null,
      lat double precision not null,
      lng double precision not null,
      geohash text collate "C" not null,
      time_zone text not null,
      population integer not null
    );

    create table places (
      id text primary key,
      name text not null,
      place_type text not null,
      lat double precision not null,
      lng double precision not null,
      geohash text collate "C" not null
    );
    create index places_geohash_index on places (geohash);
  `.execute(database);
}
