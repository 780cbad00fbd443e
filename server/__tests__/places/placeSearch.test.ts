import {
  endpoints,
  getDistanceKm,
  KM_PER_LATITUDE_DEGREE,
  toRadians,
  type Coordinates,
} from '@nowish/contract';
import fc from 'fast-check';
import {sql} from 'kysely';
import {searchPlaces} from '../../src/modules/places/placeSearch';
import {upsertPlaces} from '../../src/modules/places/upsertPlaces';
import {createTestUser, MONTEVIDEO, setUpTestServer, type TestUser} from '../support';
import {countRowsRead} from '../support/countRowsRead';
import {fetchAllPages} from '../support/fetchAllPages';

const server = setUpTestServer();
let user: TestUser;

beforeAll(async () => {
  user = await createTestUser(server);
});

async function replacePlaces(places: {name: string; lat: number; lng: number}[]) {
  await sql`truncate places, place_search_terms`.execute(server.database);
  await upsertPlaces(
    server.database,
    places.map((place, index) => ({...place, id: `test:${index}`, placeType: 'cafe'})),
  );
}

function replacePlacesByDistance(distancesKm: Record<string, number>) {
  return replacePlaces(
    Object.entries(distancesKm).map(([name, distanceKm]) => ({
      name,
      lat: MONTEVIDEO.lat + distanceKm / KM_PER_LATITUDE_DEGREE,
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

it.each([
  ['Kaemp', 'Kämp Brasserie & Bar'],
  ['bar kaemp', 'Kämp Brasserie & Bar'],
  ['Müllers', 'Muellers'],
  ['Frans and Amelie', 'Frans & Amélie'],
  ['frans y amelie', 'Frans & Amélie'],
  ['fish & chips', 'Fish and Chips'],
  ['Harry´s Bar', "Harry's Bar"],
  ['mollymalones', "Molly Malone's"],
  ['Esplanadin puisto', 'Esplanadinpuisto'],
  ['Esplandainpuisto', 'Esplanadinpuisto'],
  ['Mc Fit', 'McFit'],
])('returns for q=%j only %j', async (q, expectedName) => {
  const names = [
    'Kämp Brasserie & Bar',
    'Muellers',
    'Frans & Amélie',
    'Fish and Chips',
    "Harry's Bar",
    "Molly Malone's",
    'Esplanadinpuisto',
    'McFit',
  ];
  await replacePlacesByDistance(Object.fromEntries(names.map(name => [name, 1])));

  expect(await searchPlaceNames(q)).toEqual([expectedName]);
});

it('ranks a distant prefix before a nearby respelling, and adds no corrected typo', async () => {
  await replacePlacesByDistance({Kaemi: 0.1, Kämp: 0.2, 'Kae Mp': 0.3, Kaempfer: 90});

  expect(await searchPlaceNames('kaemp')).toEqual(['Kaempfer', 'Kämp', 'Kae Mp']);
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

const createDegrees = (limit: number) =>
  fc.noBias(fc.integer({min: -limit * 1e5, max: limit * 1e5})).map(value => value / 1e5);
const centers = fc.record({
  lat: fc.oneof(createDegrees(90), fc.constantFrom(-90, 0, 78, 89.9)),
  lng: fc.oneof(createDegrees(180), fc.constantFrom(-180, 0, 180)),
});

function addOffset({lat, lng}: Coordinates, latOffset: number, lngOffset: number) {
  return {
    lat: Math.max(-90, Math.min(90, lat + latOffset)),
    lng: ((lng + lngOffset + 540) % 360) - 180,
  };
}

it('equals a brute-force scan by distance anywhere on Earth when q is absent', async () => {
  const offsets = fc.array(
    fc.tuple(createDegrees(1), createDegrees(1), fc.constantFrom(1, 0.1, 0.01)),
    {minLength: 8, maxLength: 12},
  );

  await fc.assert(
    fc.asyncProperty(centers, offsets, async (center, placeOffsets) => {
      const places = placeOffsets.map(([latOffset, lngOffset, scale]) => ({
        name: 'Place',
        ...addOffset(center, latOffset * scale, lngOffset * scale),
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

it('equals a brute-force scan of dense clusters, with and without q', async () => {
  const pointOffsets = fc.sample(fc.tuple(createDegrees(1), createDegrees(1)), {
    seed: 5,
    numRuns: 200,
  });
  const clusterLists = fc.array(
    fc.record({
      latOffset: createDegrees(0.6),
      lngOffset: createDegrees(0.6),
      // With 0, more places than a page holds are equally far.
      spread: fc.constantFrom(0, 0.002, 0.03, 0.5),
    }),
    {minLength: 1, maxLength: 3},
  );
  const penaltiesKm = {Sol: 0, Solano: 2};

  await fc.assert(
    fc.asyncProperty(centers, clusterLists, async (center, clusters) => {
      // Around a pole, the clusters are on every side of it.
      const lngScale = Math.min(300, 1 / Math.cos(toRadians(center.lat)));
      const places = clusters.flatMap(({latOffset, lngOffset, spread}) => {
        const clusterCenter = addOffset(center, latOffset, lngOffset * lngScale);
        return pointOffsets.map(([lat, lng], index) => ({
          name: index % 50 === 49 ? ('Sol' as const) : ('Solano' as const),
          ...addOffset(clusterCenter, lat * spread, lng * spread * lngScale),
        }));
      });
      await replacePlaces(places);

      for (const q of [undefined, 'sol']) {
        const getRankKm = (place: Coordinates & {name: string}) =>
          getDistanceKm(center, place) + (q ? penaltiesKm[place.name as 'Sol' | 'Solano'] : 0);
        const expectedRanks = places
          .filter(place => getDistanceKm(center, place) <= 100)
          .map(getRankKm)
          .sort((first, second) => first - second)
          .slice(0, 10);

        const query = {...center, q, limit: 5};
        const {items, nextCursor: cursor} = await user.fetchBody(endpoints.searchPlaces, {query});
        if (cursor) {
          const page = await user.fetchBody(endpoints.searchPlaces, {query: {...query, cursor}});
          items.push(...page.items);
        }

        expect(items.map(getRankKm)).toEqual(expectedRanks.map(rank => expect.closeTo(rank, 6)));
        expect(new Set(items.map(({id}) => id)).size).toBe(items.length);
      }
    }),
    {seed: 4, numRuns: 40},
  );
});

it.each([undefined, 'pl'])('reads under half of 6,400 places 55 km away for q=%j', async q => {
  await replacePlaces(
    Array.from({length: 6400}, (_value, index) => ({
      name: 'Place',
      ...addOffset(MONTEVIDEO, Math.floor(index / 80) / 500, (index % 80) / 500),
    })),
  );

  const rowCount = await countRowsRead(server, ['places', 'place_search_terms'], database =>
    searchPlaces(database, {...addOffset(MONTEVIDEO, 0.5, 0.5), q, limit: 50}),
  );

  expect(rowCount).toBeGreaterThan(50);
  expect(rowCount).toBeLessThan(3200);
});

it.each([{lat: 91}, {q: 'x'.repeat(101)}, {q: 'a\0'}, {cursor: 'abc'}])(
  'returns 400 for %j',
  async query => {
    const {status} = await user.call(endpoints.searchPlaces, {query: {...MONTEVIDEO, ...query}});

    expect(status).toBe(400);
  },
);

it('keeps one plan for each statement, whatever the query', async () => {
  await replacePlacesByDistance({Solano: 1, 'Café Sol': 2});

  const {rows} = await server.database.connection().execute(async database => {
    for (let limit = 1; limit <= 10; limit++) {
      for (const q of [undefined, 'sol', 'sloano', 'rambla 12 centro'])
        await searchPlaces(database, {...MONTEVIDEO, q, limit});
    }
    return sql`
      select generic_plans > 0 as has_generic_plan from pg_prepared_statements
      where name in ('select_nearest_places', 'select_named_place_matches', 'count_place_terms')
    `.execute(database);
  });

  expect(rows).toEqual(Array(3).fill({hasGenericPlan: true}));
});
