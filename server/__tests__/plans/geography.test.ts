import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  EARTH_RADIUS_KM,
  getDistanceKm,
  LIMITS,
  toRadians,
  type Coordinates,
} from '@nowish/contract';
import fc from 'fast-check';
import {encodeGeohash, getCellCover} from '../../src/db/geography';
import {getPlaceColumns} from '../../src/modules/plans/planInput';
import {createTestPlan, createTestUser, MONTEVIDEO, setUpTestServer} from '../support';
import {getIds, searchPins, searchPlans} from './planRequests';

const server = setUpTestServer();

/** Uses unit vectors, which have no singularity at the poles. `bearing` is in degrees. */
function getDestination(origin: Coordinates, distanceKm: number, bearing: number) {
  const {sin, cos, atan2, hypot, PI} = Math;
  const [lat, lng, angle] = [
    toRadians(origin.lat),
    toRadians(origin.lng),
    distanceKm / EARTH_RADIUS_KM,
  ];
  const north = sin(angle) * cos(toRadians(bearing));
  const east = sin(angle) * sin(toRadians(bearing));
  const radial = cos(angle) * cos(lat) - north * sin(lat);
  const x = radial * cos(lng) - east * sin(lng);
  const y = radial * sin(lng) + east * cos(lng);
  const z = cos(angle) * sin(lat) + north * cos(lat);
  return {lat: (atan2(z, hypot(x, y)) / PI) * 180, lng: (atan2(y, x) / PI) * 180};
}

function createUniformArbitrary(min: number, max: number) {
  return fc.nat(1_000_000).map(step => min + ((max - min) * step) / 1_000_000);
}

const scenarioArbitrary = fc
  .record({
    lat: fc.oneof(
      createUniformArbitrary(-90, 90),
      createUniformArbitrary(-60, 60),
      createUniformArbitrary(88, 90),
      createUniformArbitrary(-90, -88),
      fc.constantFrom(-90, 0, 45, 90),
    ),
    lng: fc.oneof(
      createUniformArbitrary(-180, 180),
      fc.constantFrom(-180, -179.99, 0, 179.99, 180),
    ),
    radius: fc.oneof(createUniformArbitrary(0.001, 1), createUniformArbitrary(1, 100)),
    offsets: fc.array(
      fc.tuple(
        fc.oneof(fc.constantFrom(0.9999, 1.0001), createUniformArbitrary(0, 1.7)),
        createUniformArbitrary(0, 360),
      ),
      {minLength: 30, maxLength: 30},
    ),
  })
  .map(({offsets, ...area}) => ({
    area,
    points: offsets.map(([ratio, bearing]) => getDestination(area, ratio * area.radius, bearing)),
  }));

async function insertPlans(hostId: string, points: Coordinates[]) {
  const now = server.clock.now();
  const rows = points.map(point => ({
    ...getPlaceColumns({...point, name: 'Pin', isApproximate: false}),
    id: randomUUID(),
    clientId: randomUUID(),
    hostId,
    pitch: 'Meet at the pin',
    category: 'other' as const,
    audience: 'public' as const,
    durationMin: 60,
    startAt: now,
    createdAt: now,
    updatedAt: now,
  }));
  for (let index = 0; index < rows.length; index += 1000) {
    await server.database
      .insertInto('plans')
      .values(rows.slice(index, index + 1000))
      .execute();
  }
  return rows;
}

// Ends the plans of the previous test.
beforeEach(() => server.clock.advance(DAY_MS));

it('covers each point of any circle with exactly one cell', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({area, points}) => {
      const {cells} = getCellCover(area, 3);
      const miscoveredGeohashes = points
        .filter(point => getDistanceKm(area, point) <= area.radius)
        .map(encodeGeohash)
        .filter(geohash => cells.filter(cell => geohash.startsWith(cell)).length !== 1);

      expect(miscoveredGeohashes).toEqual([]);
    }),
    {seed: 1, numRuns: 2000},
  );
});

it('returns the same plans and pins as a brute-force haversine scan, anywhere on Earth', async () => {
  const user = await createTestUser(server);
  const plans: (Coordinates & {id: string})[] = [];

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({area, points}) => {
      plans.push(...(await insertPlans(user.id, points)));
      const expectedIds = getIds(
        plans.filter(plan => getDistanceKm(area, plan) <= area.radius),
      ).sort();

      expect(getIds(await searchPins(user, area, area)).sort()).toEqual(expectedIds);
      expect(getIds(await searchPlans(user, area, area))).toEqual(expectedIds.slice(0, 50));
    }),
    {seed: 1, numRuns: 120, endOnFailure: true},
  );
});

it.each([
  ['a top-level geohash boundary', {lat: 44.99, lng: 44.99}, 45],
  ['the equator', {lat: 0.01, lng: 32.5}, 180],
  ['180° eastwards', {lat: -16.8, lng: 179.98}, 90],
  ['180° westwards', {lat: -16.8, lng: -179.98}, 270],
  ['the narrow cells of 78° N', {lat: 78.22, lng: 15.63}, 90],
  ['the North Pole', {lat: 89.97, lng: 10}, 0],
])('finds a plan at 9.99 km and not one at 10.01 km across %s', async (_name, center, bearing) => {
  const host = await createTestUser(server);
  const [nearPlan] = await Promise.all(
    [9.99, 10.01].map(distanceKm =>
      createTestPlan(host, {place: {name: 'Pin', ...getDestination(center, distanceKm, bearing)}}),
    ),
  );

  expect(await searchPlans(host, center)).toMatchObject([
    {id: nearPlan.id, distanceKm: expect.closeTo(9.99, 5)},
  ]);
});

it('returns the nearest 5,000 pins when more plans match', async () => {
  const user = await createTestUser(server);
  const points = Array.from({length: LIMITS.pinCount + 10}, (_value, index) =>
    getDestination(MONTEVIDEO, index / 1000, index),
  );
  const plans = await insertPlans(user.id, points);

  expect(getIds(await searchPins(user, MONTEVIDEO))).toEqual(
    getIds(plans.slice(0, LIMITS.pinCount)),
  );
});
