import fc from 'fast-check';
import {addAreaNames} from '../../src/modules/places/areaLabels';
import {upsertPlaces} from '../../src/modules/places/upsertPlaces';
import {setUpTestServer} from '../support';
import {countRowsRead} from '../support/countRowsRead';

const server = setUpTestServer({hasPlaceIndex: true});
const ZURICH = {lat: 47.37, lng: 8.54};
const FIJI = {lat: -16.8, lng: 180};
const SAHARA = {lat: 23, lng: 10};

function samplePoints(center: typeof ZURICH, spreadDegrees: number, pointCount: number) {
  const offset = fc
    .noBias(fc.integer({min: -1e6, max: 1e6}))
    .map(value => value * spreadDegrees * 1e-6);
  return fc
    .sample(fc.tuple(offset, offset), {seed: pointCount, numRuns: pointCount})
    .map(([lat, lng]) => ({
      lat: center.lat + lat,
      lng: ((center.lng + lng + 540) % 360) - 180,
    }));
}

const DISTRICT_POINTS = samplePoints(ZURICH, 0.1, 300);

beforeAll(() =>
  upsertPlaces(
    server.database,
    DISTRICT_POINTS.map((point, index) => ({
      ...point,
      id: `test:${index}`,
      name: `District ${index}`,
      placeType: 'neighbourhood',
    })),
  ),
);

it.each([
  [ZURICH, 0.01],
  [ZURICH, 0.15],
  [ZURICH, 0.8],
  [FIJI, 0.5],
  [SAHARA, 0.8],
])(
  'labels a page around %j with a spread of %d° as it labels each place',
  async (center, spread) => {
    const places = samplePoints(center, spread, 48).map((point, index) => ({
      ...point,
      placeType: (['cafe', 'neighbourhood', 'town'] as const)[index % 3],
    }));
    const expectedPlaces = [];
    for (const place of places)
      expectedPlaces.push(...(await addAreaNames(server.database, [place])));

    expect(await addAreaNames(server.database, places)).toEqual(expectedPlaces);
  },
);

it('labels a venue with its district, a district with its town and a town with its region', async () => {
  const places = await addAreaNames(server.database, [
    {...DISTRICT_POINTS[7], placeType: 'cafe'},
    {lat: 38.71667, lng: -9.13333, placeType: 'neighbourhood'},
    {lat: 42.36, lng: -71.06, placeType: 'town'},
    {...SAHARA, placeType: 'cafe'},
  ]);

  expect(places.map(({areaName}) => areaName)).toEqual([
    'District 7',
    'Lisbon',
    'Massachusetts',
    null,
  ]);
});

it('reads under 100 cities for 200 places in one town', async () => {
  const places = samplePoints(ZURICH, 0.005, 200).map(point => ({
    ...point,
    placeType: 'cafe' as const,
  }));

  const rowCount = await countRowsRead(server, ['cities'], database =>
    addAreaNames(database, places),
  );

  expect(rowCount).toBeLessThan(100);
});
