import {
  endpoints,
  getChatDeepLink,
  getPlanDeepLink,
  RESYNC_SCOPES,
  SECOND_MS,
  type Endpoint,
} from '@nowish/contract';
import type {Page, Request} from '@playwright/test';
import {createRequire} from 'node:module';
import {copyPlan} from './benchmarks/seed';
import {
  expect,
  getButton,
  getCard,
  getComposer,
  getRadio,
  openTab,
  PITCH,
  pressButtons,
  test,
  type Device,
} from './support';

// Node.js finds no named exports in a CommonJS module that is written in TypeScript.
const {SimulatedUser}: typeof import('../benchmarks/simulation/SimulatedUser') = createRequire(
  import.meta.url,
)('../benchmarks/simulation/SimulatedUser');

// Longer than the coalescing of events plus the delay of a read position.
const SETTLING_MS = 2.5 * SECOND_MS;
const JOIN_REQUEST = 'POST /plans/:planId/join';

function getRouteName(request: Request) {
  const path = new URL(request.url()).pathname;
  const candidates = Object.values<Endpoint>(endpoints).filter(
    ({method}) => method === request.method(),
  );
  const endpoint =
    candidates.find(candidate => candidate.path === path) ??
    candidates.find(candidate =>
      new RegExp(`^${candidate.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
    );
  return `${request.method()} ${endpoint?.path ?? path}`;
}

/**
 * Returns a function that resolves with the app's traffic since its previous call, once that has
 * `minRequestCount` requests and nothing has been added for `SETTLING_MS`.
 */
function recordTraffic(page: Page) {
  const requests: Request[] = [];
  const eventNames: string[] = [];
  page.on('request', request => {
    const isApiRequest = request.resourceType() === 'xhr' && !request.url().includes('/preview/');
    if (isApiRequest) requests.push(request);
  });
  page.on('websocket', socket =>
    socket.on('framesent', ({payload}) => {
      eventNames.push(...(/(?<=^42\d*\[")\w+/.exec(String(payload)) ?? []));
    }),
  );
  return async function takeTraffic(minRequestCount = 0) {
    await expect.poll(() => requests.length).toBeGreaterThanOrEqual(minRequestCount);
    for (let callCount = -1; callCount < requests.length + eventNames.length;) {
      callCount = requests.length + eventNames.length;
      await page.waitForTimeout(SETTLING_MS);
    }
    const takenRequests = requests.splice(0);
    const sizes = await Promise.all(takenRequests.map(request => request.sizes()));
    return {
      requests: takenRequests.map(getRouteName).sort(),
      eventNames: [...new Set(eventNames.splice(0))].sort(),
      byteCount: sizes.reduce(
        (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
        0,
      ),
    };
  };
}

/** Restarts the app once its first launch is complete, and records from there. */
async function relaunch(device: Device) {
  const takeTraffic = recordTraffic(device.page);
  await expect(device.page.getByRole('tab', {name: 'Feed'})).toBeVisible();
  await takeTraffic(1);
  await device.restart();
  await expect(device.page.getByRole('tab', {name: 'Feed'})).toBeVisible();
  return takeTraffic;
}

test('a launch with 5,000 live plans makes at most 7 requests and downloads under 300 KB', async ({
  server,
  city,
  host,
  member,
  createPlan,
  createDevice,
}) => {
  await copyPlan(server, await createPlan(host, {attendees: [member]}), city, 4999);
  await server.queryDatabase(
    `update plans set start_at = date_trunc('minute', start_at + interval '6 days' * random()),
      capacity = nullif(floor(random() * 3) * 6, 0), version = 2 + floor(random() * 9)
    where host_id = $1`,
    [host.id],
  );
  const takeTraffic = await relaunch(await createDevice({user: member}));

  const {requests, byteCount} = await takeTraffic(1);

  test.info().annotations.push({
    type: 'launch',
    description: `${requests.length} requests, ${byteCount} bytes`,
  });
  expect(requests).toContain('GET /plans/pins');
  expect(requests.length, requests.join()).toBeLessThanOrEqual(7);
  expect(byteCount).toBeGreaterThan(100_000);
  expect(byteCount).toBeLessThan(300_000);
});

test('a nearby change, a filter and a message in a closed chat cause no request, and a join one', async ({
  host,
  member,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(host);
  const device = await createDevice({user: member});
  const {page} = device;
  const takeTraffic = await relaunch(device);
  await openTab(page, 'Feed');
  await expect(getCard(page, PITCH)).toBeVisible();
  await takeTraffic();
  const [editedPitch, newPitch] = ['Espresso by the river instead', 'Five-a-side in the park'];

  await host.call(endpoints.updatePlan, {params: {planId: plan.id}, body: {pitch: editedPitch}});
  await createPlan(host, {pitch: newPitch, category: 'other'});
  for (const pitch of [editedPitch, newPitch]) await expect(getCard(page, pitch)).toBeVisible();
  expect.soft((await takeTraffic()).requests, 'nearby changes').toEqual([]);

  await getRadio(page, 'Coffee').click();
  await expect(getCard(page, newPitch)).toBeHidden();
  await getButton(page, /^Filters/).click();
  await getRadio(page, 'Now').click();
  await page.keyboard.press('Escape');
  expect.soft((await takeTraffic()).requests, 'filters').toEqual([]);

  await getButton(getCard(page, editedPitch), /^Join/).click();
  expect.soft((await takeTraffic(1)).requests, 'a join').toEqual([JOIN_REQUEST]);

  await host.sendMessages(plan.id, 'See you there');
  // The other unread message announces the edit.
  await expect(getButton(page, 'Chats, 2 unread')).toBeVisible();
  expect.soft((await takeTraffic()).requests, 'a message in a closed chat').toEqual([]);
});

test("the benchmarks' simulated user makes the same requests and emits the same events as the app", async ({
  server,
  city,
  host,
  member,
  createUser,
  createPlan,
  createDevice,
}) => {
  const twin = await createUser();
  const ownPlan = await createPlan(host, {attendees: [member, twin]});
  const otherPlan = await createPlan(host);
  const device = await createDevice({user: member});
  const {page} = device;
  const takeTraffic = await relaunch(device);
  const position = {lat: city.lat, lng: city.lng};
  const {accessToken} = await server.signIn(twin.email);
  const user = new SimulatedUser(
    {url: server.url, ca: server.certificate.ca},
    {userId: twin.id, accessToken, position},
  );

  // The simulated user always has cards on screen, and so changes its plan subscription at other times.
  const ignoredEventNames = ['subscribe_plans'];
  const isCompared = (name: string) => !ignoredEventNames.includes(name);

  async function expectEqualTraffic(stepName: string, requestCount: number) {
    const {requests, eventNames} = await takeTraffic(requestCount);
    expect.soft(requests, stepName).toHaveLength(requestCount);
    const {operationCounts, errorCounts} = user.connection.takeStatistics();
    const names = Object.entries(operationCounts).flatMap(([name, count]) =>
      Array<string>(count).fill(name),
    );
    expect.soft(errorCounts, stepName).toEqual({});
    expect
      .soft(names.filter(name => !name.startsWith('socket ')).sort(), stepName)
      .toEqual(requests);
    expect
      .soft(
        Object.keys(operationCounts)
          .flatMap(name => /(?<=^socket ).*/.exec(name) ?? [])
          .filter(isCompared)
          .sort(),
        stepName,
      )
      .toEqual(eventNames.filter(isCompared));
  }

  await expectEqualTraffic('a launch', 5);

  await device.dragElement(page.getByRole('group', {name: 'Map of nearby plans'}), {x: 120, y: 0});
  await user.searchArea({...position, lng: position.lng - 0.02});
  await expectEqualTraffic('a search', 2);

  await host.sendMessages(ownPlan.id, 'First');
  await expectEqualTraffic('a message in a closed chat', 0);

  await server.queryDatabase('select publish_event($1)', [
    {
      type: 'user_event',
      userIds: [member.id, twin.id],
      name: 'resync',
      payload: {scopes: RESYNC_SCOPES, maxDelayMs: SECOND_MS},
    },
  ]);
  await expectEqualTraffic('a resync', 4);

  await device.openDeepLink(getPlanDeepLink(otherPlan.id));
  await expect(getButton(page, 'Join')).toBeEnabled();
  await takeTraffic();
  await getButton(page, 'Join').click();
  await user.setAttendance(otherPlan.id, true);
  await expectEqualTraffic('a join', 1);

  await device.openDeepLink(getChatDeepLink(otherPlan.id));
  await user.openChat(otherPlan.id);
  await takeTraffic(1);
  user.connection.takeStatistics();
  // A message in an open chat causes a notification only if that precedes the read position.
  ignoredEventNames.push('notification_ack');
  await (await createUser()).call(endpoints.joinPlan, {params: {planId: otherPlan.id}});
  await expectEqualTraffic("another user's join", 0);

  await host.sendMessages(otherPlan.id, 'Second');
  await expectEqualTraffic('a message in an open chat', 1);

  await getComposer(page).fill('Third');
  await pressButtons(page, 'Send');
  await user.sendMessage(otherPlan.id);
  await expectEqualTraffic('a sent message and a received one', 1);
  await user.connection.close();
});
