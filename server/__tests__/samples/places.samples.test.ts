import path from 'node:path';
import {endpoints} from '@nowish/contract';
import {importPlaces} from '../../src/modules/places/osm/importPlaces';
import {createTestUser, setUpTestServer} from '../support';

const server = setUpTestServer();

beforeAll(() => {
  const filePath = path.join(process.env.SAMPLE_DATA_DIRECTORY!, 'osm', 'Helsinki.osm.pbf');
  return importPlaces(server.database, filePath, jest.fn());
});

it.each([
  ['cafe', 85],
  ['bar', 22],
  ['pub', 52],
  ['nightclub', 8],
  ['restaurant', 213],
  ['park', 12],
] as const)('imports every named %s (%d)', async (placeType, expectedCount) => {
  const places = await server.database
    .selectFrom('places')
    .select('id')
    .where('placeType', '=', placeType)
    .execute();

  expect(places).toHaveLength(expectedCount);
});

it.each([
  [
    'cafe aalto',
    {name: 'Café Aalto', lat: expect.closeTo(60.1682, 5), lng: expect.closeTo(24.94367, 5)},
  ],
  ['yrjo', {name: 'Cafe Yrjö'}],
  ['esplanadinp', {name: 'Esplanadinpuisto', id: expect.stringMatching(/^osm:way\//)}],
])('returns the expected first place for q=%j', async (q, expectedPlace) => {
  const user = await createTestUser(server);

  const {items} = await user.fetchBody(endpoints.searchPlaces, {
    query: {lat: 60.17, lng: 24.94, q},
  });

  expect(items[0]).toMatchObject(expectedPlace);
});
