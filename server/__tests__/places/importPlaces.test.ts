import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {endpoints} from '@nowish/contract';
import {sql} from 'kysely';
import {importPlaces} from '../../src/modules/places/osm/importPlaces';
import {createTestUser, setUpTestServer} from '../support';
import {createNode, encodeOsmFile} from './osmFixture';

const server = setUpTestServer();
const CAFE = createNode(1, 60.1, 24.9, {amenity: 'cafe', name: 'Café Aalto'});
const BAR = createNode(2, 60.2, 24.8, {amenity: 'bar', name: 'Kaarle'});
let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'nowish-osm-'));
});
afterAll(() => rm(directory, {recursive: true}));
beforeEach(() => sql`truncate addresses, places, place_search_terms`.execute(server.database));

async function importFile(content: Buffer | string, onProgress = jest.fn()) {
  const filePath = path.join(directory, 'extract.osm.pbf');
  await writeFile(filePath, content);
  return importPlaces(server.database, filePath, onProgress);
}

function listStoredPlaces() {
  return server.database
    .selectFrom('places')
    .select(['id', 'name', 'placeType', 'lat', 'lng'])
    .orderBy('id')
    .execute();
}

async function searchPlaces(q: string) {
  const user = await createTestUser(server);
  return (await user.fetchBody(endpoints.searchPlaces, {query: {lat: 60.1, lng: 24.9, q}})).items;
}

async function searchPlaceNames(q: string) {
  return (await searchPlaces(q)).map(({name}) => name);
}

it('imports nodes, and ways and relations at the centre of the nodes that the file has', async () => {
  const largeId = 2 ** 33 + 5;
  const missingId = 999;
  const onProgress = jest.fn();
  const file = encodeOsmFile([
    [CAFE, createNode(10, 10, 20), createNode(largeId, 12, 22), createNode(12, 16, 26)],
    [
      {
        type: 'way',
        id: 1,
        refs: [10, largeId, missingId],
        tags: {leisure: 'park', name: 'Esplanadi'},
      },
      {type: 'way', id: 2, refs: [10, 12]},
      {
        type: 'way',
        id: 3,
        refs: [missingId],
        tags: {leisure: 'pitch', name: 'Outside the extract'},
      },
    ],
    [
      {
        type: 'relation',
        id: 1,
        members: [
          {type: 'way', ref: 2},
          {type: 'way', ref: missingId},
        ],
        tags: {place: 'square', name: 'Senaatintori'},
      },
    ],
  ]);

  expect(await importFile(file, onProgress)).toEqual({places: 3, streets: 0, addresses: 0});

  expect(await listStoredPlaces()).toEqual([
    {id: 'osm:node/1', name: 'Café Aalto', placeType: 'cafe', lat: 60.1, lng: 24.9},
    {id: 'osm:relation/1', name: 'Senaatintori', placeType: 'square', lat: 13, lng: 23},
    {id: 'osm:way/1', name: 'Esplanadi', placeType: 'park', lat: 11, lng: 21},
  ]);
  expect(onProgress).toHaveBeenCalledWith('reading', 3 * file.length, 3 * file.length);
});

it('centres a way that crosses the antimeridian', async () => {
  const way = {type: 'way', id: 1, refs: [1, 2], tags: {leisure: 'park', name: 'Taveuni'}};

  await importFile(
    encodeOsmFile([[createNode(1, -16.8, 179.97), createNode(2, -16.8, -179.99), way]]),
  );

  expect(await listStoredPlaces()).toMatchObject([{lat: -16.8, lng: 179.99}]);
});

it('skips other features, invalid names and invalid coordinates', async () => {
  const nodes = [
    createNode(1, 1, 1, {amenity: 'bank', name: 'Bank'}),
    createNode(2, 1, 1, {amenity: 'cafe'}),
    createNode(3, 1, 1, {amenity: 'cafe', name: 'a\0b'}),
    createNode(4, 1, 1, {amenity: 'cafe', name: 'x'.repeat(101)}),
    createNode(5, 91, 1, {amenity: 'cafe', name: 'Beyond the pole'}),
  ];

  await importFile(encodeOsmFile([nodes]));

  expect(await listStoredPlaces()).toEqual([]);
});

it('imports more venues than one batch, and a repeated element once', async () => {
  const blocks = Array.from({length: 24}, (_block, blockIndex) =>
    Array.from({length: 250}, (_node, index) => {
      const id = 250 * blockIndex + index + 1;
      return createNode(id, Math.sin(id), Math.cos(id), {amenity: 'pub', name: `Pub ${id}`});
    }),
  );

  await importFile(encodeOsmFile([...blocks, blocks[0]]));

  expect(await listStoredPlaces()).toHaveLength(6000);
});

it('is idempotent, and replaces the search terms of a renamed venue', async () => {
  await importFile(encodeOsmFile([[CAFE, BAR]]));
  await importFile(encodeOsmFile([[CAFE, BAR]]));
  expect(await searchPlaceNames('aalto')).toEqual(['Café Aalto']);

  const tags = {amenity: 'cafe', name: 'Kahvila Meri', 'name:en': 'Sea Café'};
  await importFile(encodeOsmFile([[{...CAFE, tags}]]));

  expect(await searchPlaceNames('aalto')).toEqual([]);
  expect(await searchPlaceNames('sea')).toEqual(['Kahvila Meri']);
  expect(await searchPlaceNames('')).toEqual(['Kahvila Meri', 'Kaarle']);
});

it('imports a file with uncompressed blocks', async () => {
  await importFile(encodeOsmFile([[CAFE]], {compression: 'none'}));

  expect(await searchPlaceNames('aalto')).toEqual(['Café Aalto']);
});

it.each([
  ['name:en', 'Dam Square'],
  ['short_name', 'DS'],
  ['official_name', 'Damplein te Amsterdam'],
  ['name:zh-Hant', '水壩廣場'],
])('finds a venue by its %s', async (key, alternateName) => {
  const tags = {place: 'square', name: 'Dam', [key]: alternateName};
  await importFile(encodeOsmFile([[createNode(1, 60.1, 24.9, tags)]]));

  expect(await searchPlaceNames(alternateName)).toEqual(['Dam']);
});

describe('streets, addresses and districts', () => {
  const createAddress = (street: string, houseNumber: string) => ({
    'addr:street': street,
    'addr:housenumber': houseNumber,
  });
  const street = {highway: 'residential', name: 'Rua Augusta', 'name:en': 'August Lane'};
  const chain = {amenity: 'cafe', name: 'Delta'};

  beforeEach(() =>
    importFile(
      encodeOsmFile([
        [
          createNode(1, 60.1, 24.9, createAddress('Rua Augusta', '20')),
          createNode(2, 60.1001, 24.9, createAddress('Rua Augusta', '20 B')),
          createNode(3, 60.1002, 24.9, createAddress('Rua Augusta', '22-24')),
          createNode(4, 60.31, 24.9, createAddress('Rua Augusta', '20')),
          createNode(5, 60.101, 24.9, {...chain, ...createAddress('Avenida 18 de Julio', '1234')}),
          createNode(6, 60.311, 24.9, chain),
          createNode(7, 60.105, 24.9, {place: 'suburb', name: 'Baixa'}),
          createNode(8, 60.315, 24.9, {place: 'quarter', name: 'Vila Nova'}),
          createNode(9, 60.102, 24.9, createAddress('Calle 42', '7')),
          {type: 'way', id: 1, refs: [1, 2], tags: street},
          {type: 'way', id: 2, refs: [2, 3], tags: street},
        ],
      ]),
    ),
  );

  it.each([
    ['Rua Augusta 20', 'Rua Augusta 20', 60.1],
    ['20 rua augusta', 'Rua Augusta 20', 60.1],
    ['R. Augusta, nº 20b', 'Rua Augusta 20 B', 60.1001],
    ['August Lane 24', 'Rua Augusta 22-24', 60.1002],
    ['Rua Agusta 20', 'Rua Augusta 20', 60.1],
    ['Rua Augusta 20 Vila Nova', 'Rua Augusta 20', 60.31],
    ['20 Rua Augusta, 1100-053 Vila Nova, Portugal', 'Rua Augusta 20', 60.31],
    ['Rua Augusta 20, Unknown Town', 'Rua Augusta 20', 60.1],
    ['av 18 de julio 1234', 'Avenida 18 de Julio 1234', 60.101],
    ['calle 42 7', 'Calle 42 7', 60.102],
  ])('returns for q=%j first %s at latitude %d', async (q, name, lat) => {
    expect((await searchPlaces(q))[0]).toMatchObject({name, lat, placeType: 'address'});
  });

  it('returns a street of several ways once', async () => {
    expect(await searchPlaces('augusta')).toMatchObject([{placeType: 'street', areaName: 'Baixa'}]);
  });

  it('tells the branches of a chain apart by street and district', async () => {
    expect(await searchPlaces('delta')).toMatchObject([
      {address: 'Avenida 18 de Julio 1234', areaName: 'Baixa'},
      {address: null, areaName: 'Vila Nova'},
    ]);
    expect((await searchPlaces('delta vila nova'))[0].areaName).toBe('Vila Nova');
  });

  it('names a pin on a house after a venue, and not after its number', async () => {
    const user = await createTestUser(server);

    const {nearestName} = await user.fetchBody(endpoints.reverseGeocode, {
      query: {lat: 60.1, lng: 24.9},
    });

    expect(nearestName).toBe('Delta');
  });
});

const VALID_FILE = encodeOsmFile([[BAR], [createNode(3, 1, 1, {amenity: 'pub', name: 'Last'})]]);

it.each([
  ['an empty file', '', /is not an OpenStreetMap PBF file/],
  ['OSM XML', '<?xml version="1.0"?><osm version="0.6"></osm>', /is not an OpenStreetMap PBF file/],
  ['LZ4 blocks', encodeOsmFile([[BAR]], {compression: 'lz4'}), /LZ4 compression.*osmium cat/],
  ['a truncated file', VALID_FILE.subarray(0, -10), /is truncated/],
  ['a corrupt block', Buffer.from(VALID_FILE).fill(0, VALID_FILE.length - 10), /cannot be decoded/],
  [
    'a history file',
    encodeOsmFile([[BAR]], {requiredFeature: 'HistoricalInformation'}),
    /unsupported feature HistoricalInformation/,
  ],
])('rejects %s and changes nothing', async (_description, content, expectedMessage) => {
  await importFile(encodeOsmFile([[CAFE]]));

  await expect(importFile(content)).rejects.toThrow(expectedMessage);

  expect(await listStoredPlaces()).toMatchObject([{name: 'Café Aalto'}]);
});
