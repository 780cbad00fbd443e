import {endpoints, getDistanceKm} from '@nowish/contract';
import fc from 'fast-check';
import {sql} from 'kysely';
import {upsertPlaces} from '../../src/modules/places/upsertPlaces';
import {createTestUser, MONTEVIDEO, setUpTestServer, type TestUser} from '../support';
import {fetchAllPages} from '../support/fetchAllPages';

const KM_PER_DEGREE = 111.195;
const server = setUpTestServer();
let user: TestUser;

beforeAll(async () => {
  user = await createTestUser(server);
});

async function replacePlaces(places: {name: string; lat: number; lng: number}[]) {
  await sql`delete from places; delete from place_search_terms`.execute(server.database);
  await upsertPlaces(
    server.database,
    places.map((place, index) => ({...place, id: `test:${index}`, placeType: 'cafe'})),
  );
}

function replacePlacesByDistance(distancesKm: Record<string, number>) {
  return replacePlaces(
    Object.entries(distancesKm).map(([name, distanceKm]) => ({
      name,
      lat: MONTEVIDEO.lat + distanceKm / KM_PER_DEGREE,
      lng: MONTEVIDEO.lng,
    })),
  );
}

async function searchPlaceNames(q: string) {
  const places = await fetchAllPages(user, endpoints.searchPlaces, {...MONTEVIDEO, q, limit: 2});
  return places.map(({name}) => name);
}

it.each([
  ['  CAFE el bras ', ['Café El Brasilero']],
  ['brasilero cafe', ['Café El Brasilero']],
  ['joes', ["Joe's & Co #2"]],
  ['joe’s & co', ["Joe's & Co #2"]],
  ['公園', ['代々木公園']],
  ['bar', ['Bar Barcelona Barrio']],
  ['100%', ['100% Fútbol']],
  ['%', []],
  ['_', []],
  ['\\', []],
  ['silero', []],
  ['cafe barrio', []],
])('returns for q=%j the places %j', async (q, expectedNames) => {
  await replacePlacesByDistance({
    'Café El Brasilero': 1,
    "Joe's & Co #2": 2,
    代々木公園: 3,
    'Bar Barcelona Barrio': 4,
    '100% Fútbol': 5,
  });

  expect(await searchPlaceNames(q)).toEqual(expectedNames);
});

it('ranks nearby places by match and distant ones by distance, up to 100 km', async () => {
  await replacePlacesByDistance({
    'Bar Solera': 0.1,
    Solano: 0.2,
    'Café Sol': 0.3,
    Sol: 0.4,
    SOL: 60,
    'Sol Lejano': 120,
  });

  expect(await searchPlaceNames('sol')).toEqual(['Sol', 'Café Sol', 'Solano', 'Bar Solera', 'SOL']);
});

it('equals a brute-force scan by distance anywhere on Earth when q is absent', async () => {
  const createDegrees = (limit: number) =>
    fc.noBias(fc.integer({min: -limit * 1e5, max: limit * 1e5})).map(value => value / 1e5);
  const centers = fc.record({
    lat: fc.oneof(createDegrees(90), fc.constantFrom(0, 78, 89.9)),
    lng: fc.oneof(createDegrees(180), fc.constantFrom(-180, 0, 180)),
  });
  const offsets = fc.array(
    fc.tuple(createDegrees(1), createDegrees(1), fc.constantFrom(1, 0.1, 0.01)),
    {minLength: 8, maxLength: 12},
  );

  await fc.assert(
    fc.asyncProperty(centers, offsets, async (center, placeOffsets) => {
      const places = placeOffsets.map(([latOffset, lngOffset, scale]) => ({
        name: 'Place',
        lat: Math.max(-90, Math.min(90, center.lat + latOffset * scale)),
        lng: ((center.lng + lngOffset * scale + 540) % 360) - 180,
      }));
      await replacePlaces(places);
      const expectedDistances = places
        .map(place => getDistanceKm(center, place))
        .filter(distanceKm => distanceKm <= 100)
        .sort((first, second) => first - second);

      const items = await fetchAllPages(user, endpoints.searchPlaces, {...center, limit: 3});

      expect(items.map(({distanceKm}) => distanceKm)).toEqual(
        expectedDistances.map(distanceKm => expect.closeTo(distanceKm, 6)),
      );
    }),
    {seed: 3, numRuns: 25},
  );
});

it.each([{lat: 91}, {q: 'x'.repeat(101)}, {q: 'a\0'}, {cursor: 'abc'}])(
  'returns 400 for %j',
  async query => {
    const {status} = await user.call(endpoints.searchPlaces, {query: {...MONTEVIDEO, ...query}});

    expect(status).toBe(400);
  },
);
