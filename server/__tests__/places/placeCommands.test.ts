import {searchPlaces} from '../../src/modules/places/placeSearch';
import {runAdminCommand, setUpTestServer} from '../support';

const server = setUpTestServer();

async function findPlaces(q) {
  return (await searchPlaces(server.database, {lat: 60, lng: 25, q, limit: 5})).items;
}

it('adds a place to the search, and removes it by its name', async () => {
  await runAdminCommand(
    server,
    'add-place',
    ' North Quad ',
    '--at',
    '60,17 24,94',
    '--type',
    'square',
  );
  expect(await findPlaces('northquad')).toMatchObject([
    {name: 'North Quad', placeType: 'square', lat: 60.17, lng: 24.94},
  ]);

  expect(await runAdminCommand(server, 'remove-place', 'north quad')).toMatchObject({exitCode: 0});
  expect(await findPlaces('northquad')).toEqual([]);
});

it('rejects a position that is not coordinates', async () => {
  expect(
    await runAdminCommand(server, 'add-place', 'North Quad', '--at', 'the lawn'),
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--at must be coordinates'),
  });
});
