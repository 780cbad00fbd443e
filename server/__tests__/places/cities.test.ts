import {endpoints} from '@nowish/contract';
import {sql} from 'kysely';
import {loadPlaceIndex} from '../../src/modules/places/loadPlaceIndex';
import {upsertPlaces} from '../../src/modules/places/upsertPlaces';
import {createTestUser, setUpTestServer, type TestUser} from '../support';
import {fetchAllPages} from '../support/fetchAllPages';

const server = setUpTestServer({hasPlaceIndex: true});
let user: TestUser;

beforeAll(async () => {
  user = await createTestUser(server);
});

async function searchCities(query: object) {
  return (await user.fetchBody(endpoints.searchCities, {query})).items;
}

it('loads every GeoNames row once, however often it runs', async () => {
  await loadPlaceIndex(server.context.pool);

  const {rows} = await sql`
    select (select count(*) from cities) + (select count(*) from places where place_type = 'neighbourhood') as row_count
  `.execute(server.database);
  expect(rows).toEqual([{rowCount: '199568'}]);
});

describe('GET /cities', () => {
  it.each([
    ['sao paulo', 'São Paulo', 'BR'],
    ['MÜNCHEN', 'Munich', 'DE'],
    ['lodz', 'Łódź', 'PL'],
    ['東京', 'Tokyo', 'JP'],
    ['Lisboa', 'Lisbon', 'PT'],
    ['москва', 'Moscow', 'RU'],
    ['roma', 'Rome', 'IT'],
    ['porto', 'Porto', 'PT'],
    [' new  york ', 'New York City', 'US'],
    ['Porto, Portugal', 'Porto', 'PT'],
    ['janeiro', 'Rio de Janeiro', 'BR'],
    ['s', 'Shanghai', 'CN'],
    ['sa', 'São Paulo', 'BR'],
    ['york', 'York', 'GB'],
    ['porto portugal', 'Porto', 'PT'],
    ['Córdoba, España', 'Córdoba', 'ES'],
    ['london uk', 'London', 'GB'],
    ['London, ON', 'London', 'CA'],
    ['Frankfurt Deutschland', 'Frankfurt am Main', 'DE'],
    ['Porto, somewhere', 'Porto', 'PT'],
    ['St Tropez', 'Saint-Tropez', 'FR'],
    ['Ft Worth', 'Fort Worth', 'US'],
    ['Sto Domingo', 'Santo Domingo', 'DO'],
    ['Cd Juarez', 'Ciudad Juárez', 'MX'],
    ['Barcelna', 'Barcelona', 'ES'],
    ['Chicgao', 'Chicago', 'US'],
    ['Vaelncia, Spain', 'Valencia', 'ES'],
    ['Geneva', 'Genève', 'CH'],
    ['Panama City', 'Panamá', 'PA'],
  ])('returns for q=%j first %s, %s', async (q, name, countryCode) => {
    expect((await searchCities({q}))[0]).toMatchObject({name, countryCode});
  });

  it.each([
    ['Portland, Maine', 'Portland', 'Maine'],
    ['portland me', 'Portland', 'Maine'],
    ['Cambridge, MA', 'Cambridge', 'Massachusetts'],
    ['Springfield, MI, USA', 'Springfield', 'Michigan'],
    ['newcastle nsw', 'Newcastle', 'New South Wales'],
  ])('returns for q=%j first %s in %s', async (q, name, regionName) => {
    expect((await searchCities({q}))[0]).toMatchObject({name, regionName});
  });

  it('returns a prefix as typed before a larger city that matches across a space', async () => {
    const names = (await searchCities({q: 'porta', limit: 200})).map(({name}) => name);

    expect(names.indexOf('Portalegre')).toBeLessThan(names.indexOf('Port Arthur'));
  });

  it('returns the GeoNames id, region and time zone', async () => {
    expect(await searchCities({q: 'lisbon', countryCode: 'pt'})).toEqual([
      {
        id: '2267057',
        name: 'Lisbon',
        regionName: 'Lisbon',
        countryCode: 'PT',
        lat: 38.71667,
        lng: -9.13333,
        timeZone: 'Europe/Lisbon',
        utcOffsetMin: expect.any(Number),
      },
    ]);
  });

  it('orders cities of one name by population and names their regions', async () => {
    const cities = await searchCities({q: 'springfield', countryCode: 'US', limit: 3});

    expect(cities.map(({name, regionName}) => `${name}, ${regionName}`)).toEqual([
      'Springfield, Missouri',
      'Springfield, Massachusetts',
      'Springfield, Illinois',
    ]);
  });

  it('lists the cities of a country by population when q is absent', async () => {
    expect(await searchCities({countryCode: 'UY', limit: 2})).toMatchObject([
      {name: 'Montevideo'},
      {name: 'Salto'},
    ]);
  });

  it.each(['%', '_', '\\', 'l%n'])('treats q=%j as text', async q => {
    expect(await searchCities({q})).toEqual([]);
  });

  it.each(['s', undefined])('returns each city once across pages for q=%j', async q => {
    const expectedCities = await searchCities({q, countryCode: 'UY', limit: 200});

    const cities = await fetchAllPages(user, endpoints.searchCities, {
      q,
      countryCode: 'UY',
      limit: 9,
    });

    expect(cities.length).toBeGreaterThan(9);
    expect(cities).toEqual(expectedCities);
    expect(new Set(cities.map(({id}) => id)).size).toBe(cities.length);
  });
});

it('names and sorts countries in the request language', async () => {
  const {items} = await user.fetchBody(endpoints.listCountries, {
    headers: {'accept-language': 'es-UY'},
  });

  expect(items.length).toBeGreaterThan(240);
  expect(items.find(({code}) => code === 'US').alternateNames).toContain('USA');
  expect(items.slice(0, 3)).toMatchObject([
    {code: 'AF', name: 'Afganistán'},
    {code: 'AL', name: 'Albania'},
    {code: 'DE', name: 'Alemania'},
  ]);
});

it('returns a neighbourhood as a place and not as a city', async () => {
  const {items} = await user.fetchBody(endpoints.searchPlaces, {
    query: {lat: 52.52, lng: 13.4, q: 'kreuzberg'},
  });

  expect(items[0]).toMatchObject({name: 'Kreuzberg', placeType: 'neighbourhood'});
  expect(await searchCities({q: 'kreuzberg'})).not.toContainEqual(
    expect.objectContaining({regionName: expect.stringContaining('Berlin')}),
  );
});

it.each([
  ['sintra', 'Sintra'],
  ['Lisboa', 'Lisbon'],
  ['cascias', 'Cascais'],
])('finds for q=%j the nearby town %s as a place', async (q, name) => {
  const {items} = await user.fetchBody(endpoints.searchPlaces, {
    query: {lat: 38.71, lng: -9.14, q},
  });

  expect(items[0]).toMatchObject({name, placeType: 'town', areaName: 'Lisbon'});
});

describe('GET /reverse-geocode', () => {
  it.each([
    [41.16, -8.63, 'Porto', 'Europe/Lisbon'],
    [38.7, -9.42, 'Cascais', 'Europe/Lisbon'],
    [51.5, -0.14, 'London', 'Europe/London'],
    [42.317, -83.039, 'Windsor', 'America/Toronto'],
    [-4.27, 15.283, 'Brazzaville', 'Africa/Brazzaville'],
    [-30.9, -55.538, 'Rivera', 'America/Montevideo'],
    [32.72532, -114.6244, 'Yuma', 'America/Phoenix'],
    [-8.55861, 125.57361, 'Dili', 'Asia/Dili'],
    [65.848, 24.147, 'Tornio', 'Europe/Helsinki'],
  ])('attributes %d, %d to %s', async (lat, lng, name, timeZone) => {
    expect(await user.fetchBody(endpoints.reverseGeocode, {query: {lat, lng}})).toMatchObject({
      city: {name},
      timeZone,
    });
  });

  it('names the closest place, or the city in a town with no places', async () => {
    const query = {lat: -31.39, lng: -57.96};
    expect((await user.fetchBody(endpoints.reverseGeocode, {query})).nearestName).toBe('Salto');

    await upsertPlaces(server.database, [
      {id: 'test:1', name: 'Far Bar', placeType: 'bar', lat: -31.4, lng: -57.96},
      {id: 'test:2', name: 'Plaza Artigas', placeType: 'square', lat: -31.395, lng: -57.96},
    ]);

    expect((await user.fetchBody(endpoints.reverseGeocode, {query})).nearestName).toBe(
      'Plaza Artigas',
    );
  });

  it('returns only a time zone in the open ocean', async () => {
    expect(await user.fetchBody(endpoints.reverseGeocode, {query: {lat: 0, lng: -140}})).toEqual({
      nearestName: null,
      city: null,
      timeZone: 'Etc/GMT+9',
      utcOffsetMin: -540,
    });
  });
});
