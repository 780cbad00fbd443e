import type {Coordinates} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';

// These fragments read a row of `places` or `cities`, and use the GiST index of its position.

export type Center = Record<keyof Coordinates, number | Expression<number>>;

/** The straight-line distance, which is at most 1 m below the great circle's at 100 km. */
export function buildChordKm({lat, lng}: Center): RawBuilder<number> {
  return sql`(to_earth_point(lat, lng) <-> to_earth_point(${lat}, ${lng}))`;
}

export function isWithinChord(
  center: Center,
  chordKm: number | Expression<number>,
): RawBuilder<boolean> {
  return sql`(
    to_earth_point(lat, lng) <@ cube_enlarge(to_earth_point(${center.lat}, ${center.lng}), ${chordKm}, 3)
    and ${buildChordKm(center)} <= ${chordKm}
  )`;
}
