import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {endpoints, MINUTE_MS} from '@nowish/contract';
import {createTemporaryDatabase} from '../../dev/launcher/databaseUrl';
import {
  MONTEVIDEO,
  setUpTestServer,
  startTestInstance,
  TestUser,
  type TestServer,
} from '../../server/__tests__/support';
import {createDatabase} from '../../server/src/db/database';
import {createMigrator} from '../../server/src/db/migrator';
import {createPool} from '../../server/src/db/pool';
import {migrateDatabase} from '../../server/src/migrateDatabase';
import {selectMessageDraft, selectQueuedMessages} from '../../src/store/sendQueue/selectors';
import {selectSessionPhase} from '../../src/store/session/selectors';
import {getMessageTexts, waitForEmptyQueue} from '../support/chatActions';
import {setUpTestApps} from '../support/testApp';
// The rows, photos, responses and device storage that the server and the app of 79349da wrote.
import release from './release1.json';

const deployment = setUpTestServer({environment: {SECRET_KEY: release.secretKey}});

describe('after an upgrade from release 1', () => {
  const server = {} as TestServer;
  const startTestApp = setUpTestApps(server);
  const getPlanId = (pitchPrefix: string) =>
    release.tables.plans.find(({pitch}) => pitch.startsWith(pitchPrefix))!.id;
  const params = {planId: getPlanId('Live')};

  function getUser(localPart: string) {
    const {id, email} = release.tables.users.find(user => user.email.startsWith(localPart))!;
    return new TestUser(server, id, email);
  }

  async function restoreDatabase() {
    // The global teardown drops every database with this prefix.
    const databaseUrl = await createTemporaryDatabase(process.env.TEST_DATABASE_PREFIX!);
    const pool = createPool(databaseUrl);
    const migrator = createMigrator(createDatabase(pool));
    expect((await migrator.migrateTo('012_drop_rsvp_user_index')).error).toBeUndefined();
    // Users and photos refer to each other, so one statement inserts every row.
    const inserts = Object.entries(release.tables).map(([tableName, rows], index) => {
      const columnNames = [...new Set(rows.flatMap(Object.keys))].join();
      return `new_${tableName} as (
        insert into ${tableName} (${columnNames})
        select ${columnNames} from json_populate_recordset(null::${tableName}, $${index + 1})
      )`;
    });
    const parameters = Object.values(release.tables).map(rows => JSON.stringify(rows));
    await pool.query(`with ${inserts.join()} select`, parameters);
    await pool.end();
    return databaseUrl;
  }

  beforeAll(async () => {
    deployment.clock.setTime(release.now);
    for (const [fileName, content] of Object.entries(release.mediaFiles)) {
      const filePath = path.join(deployment.environment.MEDIA_DIRECTORY, fileName);
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(filePath, content, 'base64');
    }
    const environment = {DATABASE_URL: await restoreDatabase()};
    await migrateDatabase(environment.DATABASE_URL);
    Object.assign(server, await startTestInstance(deployment, {environment}));
  }, 5 * MINUTE_MS);

  afterAll(() => server.close());

  it.each(release.responses.filter(({url}) => url !== '/me/notifications'))(
    'answers GET $url for $email with every field and value of the release',
    async ({email, url, body}) => {
      expect((await getUser(email).sendRequest('GET', url)).body).toMatchObject(body);
    },
  );

  it('lists the stored notifications, without the chat rows', async () => {
    const {items} = release.responses.find(({url}) => url === '/me/notifications')!.body;

    expect(await getUser('member').fetchBody(endpoints.listNotifications)).toMatchObject({
      items: items.filter(({type}) => type !== 'chat_message').map(({body, ...item}) => item),
      unreadCount: 2,
    });
  });

  it('lists every stored plan as public', async () => {
    const {items} = await getUser('member').fetchBody(endpoints.listOwnPlans);

    expect(items.map(({id, audience}) => ({id, audience}))).toEqual(
      ['Cancelled', 'Live', 'Ended'].map(prefix => ({id: getPlanId(prefix), audience: 'public'})),
    );
  });

  it('corrects the time zone of a live plan near a border', async () => {
    const plan = await getUser('host').fetchBody(endpoints.getPlan, {
      params: {planId: getPlanId('Border')},
    });

    expect(release.tables.plans.map(row => row.time_zone)).not.toContain('America/Phoenix');
    expect(plan.timeZone).toBe('America/Phoenix');
  });

  it('serves each photo under the URL that the release gave out', async () => {
    const urls = new Set(JSON.stringify(release.responses).match(/\/media\/[^"]+/g));
    const statuses = [];
    for (const url of urls) statuses.push((await server.guest.sendRequest('GET', url)).status);

    expect(statuses).toEqual([200, 200, 200]);
  });

  it('keeps a removal, a block and a capacity alert', async () => {
    expect((await getUser('removed').call(endpoints.getPlan, {params})).status).toBe(404);
    expect((await getUser('blocked').call(endpoints.getPlan, {params})).status).toBe(404);
    expect(await getUser('moderator').fetchBody(endpoints.getPlan, {params})).toMatchObject({
      hasCapacityAlert: true,
    });
  });

  it('keeps every reason and the evidence of the open reports', async () => {
    const {items} = await getUser('moderator').fetchBody(endpoints.listReports);

    expect(items).toMatchObject([
      {targetType: 'user', reason: 'The first reason\n\nThe second reason'},
      {targetType: 'message', reason: 'The photo is rude', snapshot: [{text: 'At the back'}]},
    ]);
  });

  it('finds an imported venue and a member by the rebuilt search terms', async () => {
    const member = getUser('member');

    const places = await member.fetchBody(endpoints.searchPlaces, {
      query: {...MONTEVIDEO, q: 'Kaemp'},
    });
    const people = await member.fetchBody(endpoints.searchPeople, {query: {q: 'mueller'}});

    expect(places.items[0]).toMatchObject({id: 'osm:node/1', name: 'Kämp Brasserie & Bar'});
    expect(people.items).toMatchObject([{displayName: 'Jürgen Müller'}]);
  });

  it('opens the storage of a phone while offline, then sends its queued messages', async () => {
    const app = await startTestApp();
    const {tokenStore, keyValueStore, fileGateway} = app.platform;
    app.stop();
    app.setOnline(false);
    tokenStore.tokens = release.device.tokens;
    keyValueStore.items.clear();
    for (const [key, json] of Object.entries(release.device.storage))
      keyValueStore.items.set(key, json);
    for (const [uri, content] of Object.entries(release.device.files))
      fileGateway.files.set(uri, Buffer.from(content, 'base64'));

    await app.start();

    expect(app.select(selectSessionPhase)).toBe('member');
    expect(app.store.getState()).toMatchObject({
      preferences: {theme: 'dark'},
      explore: {filters: {category: 'coffee'}},
      location: {recentCities: [{name: 'Montevideo'}]},
      plans: {byId: {[params.planId]: {pitch: 'Live plan at the corner', audience: 'public'}}},
      planForm: {drafts: {new: {changes: {pitch: 'Half a pitch', capacity: 6}}}},
      formDrafts: {byKey: {profile: {values: {bio: 'Half a bio'}}}},
    });
    expect(getMessageTexts(app, params.planId)).toEqual(['At the back']);
    expect(app.select(selectMessageDraft, params.planId).text).toBe('Half a message');
    expect(app.select(selectQueuedMessages)).toHaveLength(2);

    app.setOnline(true);
    await waitForEmptyQueue(app);

    const {items} = await getUser('host').fetchBody(endpoints.listMessages, {params});
    expect(items.slice(-2)).toMatchObject([
      {text: 'Queued photo', photoSize: {width: 64, height: 48}},
      {text: 'Queued text'},
    ]);
  });
});
