import path from 'node:path';
import {endpoints, getDistanceKm} from '@nowish/contract';
import fc from 'fast-check';
import {importPlaces} from '../../src/modules/places/osm/importPlaces';
import {searchPlaces} from '../../src/modules/places/placeSearch';
import {createTestUser, setUpTestServer} from '../support';

const server = setUpTestServer({hasPlaceIndex: true});
const CENTER = {lat: 60.17, lng: 24.94};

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
  ['Kluuvi', {name: 'Kluuvi', placeType: 'neighbourhood'}],
  ['Frans and Amelie', {name: 'Frans & Amélie'}],
  ['Harry´s Bar', {name: "Harry's Bar"}],
  ['mollymalones', {name: "Molly Malone's"}],
  ['Esplanadin puisto', {name: 'Esplanadinpuisto'}],
  ['yrjo', {name: 'Cafe Yrjö'}],
  ['esplanadinp', {name: 'Esplanadinpuisto', id: expect.stringMatching(/^osm:way\//)}],
])('returns the expected first place for q=%j', async (q, expectedPlace) => {
  const user = await createTestUser(server);

  const {items} = await user.fetchBody(endpoints.searchPlaces, {
    query: {...CENTER, q},
  });

  expect(items[0]).toMatchObject(expectedPlace);
});

async function findFirstPlaces(q: string) {
  return (await searchPlaces(server.database, {...CENTER, q, limit: 3})).items;
}

it.each([
  ['Mannerheimintie 20', 60.16946, 24.93857],
  ['Mannerheimintie 20, 00100 Helsinki', 60.16946, 24.93857],
  ['8 unioninkatu', 60.16433, 24.95121],
  ['8 unioninkatu helsinki', 60.16433, 24.95121],
])('locates %j within 80 m', async (q, lat, lng) => {
  const [place] = await findFirstPlaces(q);

  expect(getDistanceKm(place, {lat, lng})).toBeLessThan(0.08);
});

/** Applies `edit` at the match of `pattern` that `seed` selects. */
function editAt(name: string, pattern: RegExp, seed: number, edit: (match: string) => string) {
  const matches = [...name.matchAll(pattern)];
  const match = matches[seed % matches.length];
  return match
    ? name.slice(0, match.index) + edit(match[0]) + name.slice(match.index + match[0].length)
    : name;
}

it.each<[string, (name: string, seed: number) => string]>([
  ['no accents', name => name.normalize('NFD').replace(/\p{M}/gu, '')],
  [
    '"ae", "oe" and "ue"',
    name => name.replace(/[äöü]/gi, letter => `${letter.normalize('NFD')[0]}e`),
  ],
  ['"and" for "&"', name => name.replace('&', 'and')],
  ['"´" for an apostrophe', name => name.replace(/['’]/g, '´')],
  ['a space more', (name, seed) => editAt(name, /\p{L}(?=\p{L})/gu, seed, letter => `${letter} `)],
  ['a space fewer', (name, seed) => editAt(name, / /g, seed, () => '')],
  [
    'two letters swapped',
    (name, seed) =>
      name.length < 6 ? name : editAt(name, /[a-z]{2}/g, seed, pair => pair[1] + pair[0]),
  ],
])(
  'finds 98%% of the venues in the first three results with %s',
  async (_description, respellName) => {
    const venues = await server.database
      .selectFrom('places')
      .select('name')
      .where('id', 'like', 'osm:%')
      .where('placeType', 'not in', ['street', 'neighbourhood'])
      .orderBy('id')
      .execute();
    const seeds = fc.sample(fc.nat(), {seed: 18, numRuns: venues.length});
    const cases = venues
      .map(({name}, index) => ({name, q: respellName(name, seeds[index])}))
      .filter(({name, q}) => q !== name);

    const missedQueries = [];
    for (const {name, q} of cases) {
      // The branches of a chain differ in the case of their name.
      const foundNames = (await findFirstPlaces(q)).map(place => place.name.toLowerCase());
      if (!foundNames.includes(name.toLowerCase())) missedQueries.push(q);
    }

    expect(cases.length).toBeGreaterThan(10);
    expect(missedQueries.slice(Math.floor(0.02 * cases.length))).toEqual([]);
  },
);
