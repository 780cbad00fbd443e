import {getDistanceKm, LIMITS, type Coordinates, type Place} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {defineStatement, type Statement} from '../../db/statement';
import {IS_NEIGHBOURHOOD, NEARBY_RADIUS_KM} from './areaName';
import type {CityRow} from './cityView';
import {buildChordKm, isWithinChord} from './earthPoint';
import {rankCities} from './nearestCity';

const CITY_CANDIDATE_COUNT = 5;
// The areas nearest to the middle of a page label most of its places, with one index scan.
const SHARED_AREA_COUNT = 50;
const MIN_SHARING_PLACE_COUNT = 5;

type UnlabelledPlace = Pick<Place, 'lat' | 'lng' | 'placeType'>;

interface Surroundings {
  neighbourhoods: Pick<Place, 'name' | 'lat' | 'lng'>[];
  cities: Pick<CityRow, 'id' | 'name' | 'regionName' | 'population' | 'lat' | 'lng'>[];
}

type SurroundingsStatement = Statement<{pointsJson: string; radiusKm: number}, Surroundings>;

/** Selects one row per point, in order, with the nearest first. `radiusKm` bounds neighbourhoods. */
function defineSurroundings(neighbourhoodCount: number, cityCount: number): SurroundingsStatement {
  const point = {lat: sql<number>`point.lat`, lng: sql<number>`point.lng`};
  return defineStatement(
    `select_surroundings_${neighbourhoodCount}_${cityCount}`,
    bind => sql`
      select (
        select coalesce(json_agg(place), '[]') from (
          select name, lat, lng from places
          where ${IS_NEIGHBOURHOOD} and ${isWithinChord(point, sql`(select ${bind('radiusKm')}::float8)`)}
          order by ${buildChordKm(point)} limit ${sql.lit(neighbourhoodCount)}
        ) place
      ) as neighbourhoods, (
        select coalesce(json_agg(city), '[]') from (
          select id, name, region_name as "regionName", population, lat, lng from cities
          order by ${buildChordKm(point)} limit ${sql.lit(cityCount)}
        ) city
      ) as cities
      from json_to_recordset(${bind('pointsJson')}) point (lat float8, lng float8)`,
  );
}

const selectOwnSurroundings = defineSurroundings(1, CITY_CANDIDATE_COUNT);
const selectSharedSurroundings = defineSurroundings(SHARED_AREA_COUNT, SHARED_AREA_COUNT);

function encodePoints(points: Coordinates[]): string {
  return JSON.stringify(points, ['lat', 'lng']);
}

function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[values.length >> 1] ?? 0;
}

/**
 * Returns the `count` areas within `radiusKm` that are nearest to `place`. `areas` are the nearest to
 * `center`, so the result is undefined if an area beyond the last of them could belong in it.
 */
function findNearestAreas<Area extends Coordinates>(
  areas: Area[],
  center: Coordinates,
  place: Coordinates,
  {count, radiusKm}: {count: number; radiusKm: number},
): Area[] | undefined {
  const nearest = areas
    .map(area => ({area, distanceKm: getDistanceKm(place, area)}))
    .filter(({distanceKm}) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, count);
  const requiredKm = getDistanceKm(center, place) + (nearest[count - 1]?.distanceKm ?? radiusKm);
  const lastArea = areas[SHARED_AREA_COUNT - 1];
  if (lastArea && getDistanceKm(center, lastArea) <= requiredKm) return undefined;
  return nearest.map(({area}) => area);
}

/** Returns the surroundings of each of `places` that those of their middle determine. */
async function findSharedSurroundings(
  database: Database,
  places: Coordinates[],
): Promise<(Surroundings | undefined)[]> {
  const center = {
    lat: getMedian(places.map(({lat}) => lat)),
    lng: getMedian(places.map(({lng}) => lng)),
  };
  const [shared] = await selectSharedSurroundings(database, {
    pointsJson: encodePoints([center]),
    radiusKm: Math.max(...places.map(place => getDistanceKm(center, place))) + NEARBY_RADIUS_KM,
  });
  if (!shared) return [];
  return places.map(place => {
    const neighbourhoods = findNearestAreas(shared.neighbourhoods, center, place, {
      count: 1,
      radiusKm: NEARBY_RADIUS_KM,
    });
    const cities = findNearestAreas(shared.cities, center, place, {
      count: CITY_CANDIDATE_COUNT,
      radiusKm: LIMITS.radiusKm.max,
    });
    return neighbourhoods && cities && {neighbourhoods, cities};
  });
}

function getAreaName(
  place: UnlabelledPlace,
  {neighbourhoods, cities}: Surroundings,
): string | null {
  const [city] = rankCities(cities, place);
  if (place.placeType === 'town') return city?.regionName ?? null;
  const neighbourhood = place.placeType === 'neighbourhood' ? undefined : neighbourhoods[0];
  return (neighbourhood ?? city)?.name ?? null;
}

/** Adds the next larger area around each of `places`: its district, its town or its region. */
export async function addAreaNames<Item extends UnlabelledPlace>(
  database: Database,
  places: Item[],
): Promise<(Item & Pick<Place, 'areaName'>)[]> {
  const sharedRows =
    places.length >= MIN_SHARING_PLACE_COUNT ? await findSharedSurroundings(database, places) : [];
  const otherPlaces = places.filter((_place, index) => !sharedRows[index]);
  const ownRows =
    otherPlaces.length > 0
      ? await selectOwnSurroundings(database, {
          pointsJson: encodePoints(otherPlaces),
          radiusKm: NEARBY_RADIUS_KM,
        })
      : [];
  return places.map((place, index) => {
    const surroundings = sharedRows[index] ?? ownRows.shift();
    return {...place, areaName: surroundings ? getAreaName(place, surroundings) : null};
  });
}
