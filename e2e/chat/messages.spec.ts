import {endpoints, getChatDeepLink, HOUR_MS} from '@nowish/contract';
import {
  expect,
  getButton,
  getComposer,
  getMessage,
  getVisibleText,
  openMessageOptions,
  pressButtons,
  pressSheetButton,
  sendMessage,
  test,
} from '../support';

test('acceptance check 6: a chat link shows Plan detail with Join to a non-member', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const host = await createUser();
  const plan = await createPlan(host);
  await host.sendMessages(plan.id, 'Door code is 4411');

  const {page} = await createDevice({user: await createUser(), deepLink: getChatDeepLink(plan.id)});

  await expect(page.getByRole('heading', {name: plan.pitch})).toBeVisible();
  await expect(page.getByText('Door code is 4411')).toHaveCount(0);
  await pressButtons(page, /^Join/, 'Open chat');
  await expect(getMessage(page, 'Door code is 4411')).toBeVisible();
});

test('acceptance check 10: a message sent offline shows "sending" and is delivered once, after a restart too', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [host, user] = [await createUser(), await createUser()];
  const plan = await createPlan(host, {attendees: [user]});
  const deepLink = getChatDeepLink(plan.id);
  await host.sendMessages(plan.id, 'Back patio');
  const hostDevice = await createDevice({user: host, deepLink});
  const device = await createDevice({user, deepLink});
  await expect(getMessage(device.page, 'Back patio')).toBeVisible();

  await device.setOffline(true);
  await expect(getVisibleText(device.page, /^Offline$/)).toBeVisible();
  await sendMessage(device.page, 'On my way');
  await expect(getMessage(device.page, 'sending')).toBeVisible();
  await getComposer(device.page).fill('Unfinished');
  await device.setBackground(true);
  await device.restart({deepLink, state: {isForeground: true}});
  await expect(getMessage(device.page, 'Back patio')).toBeVisible();
  await expect(getMessage(device.page, 'sending')).toBeVisible();
  await expect(getComposer(device.page)).toHaveValue('Unfinished');
  await device.setOffline(false);

  await expect(getMessage(device.page, 'sending')).toBeHidden();
  await expect(getMessage(device.page, 'On my way')).toHaveCount(1);
  await expect(getMessage(hostDevice.page, 'On my way')).toHaveCount(1);
  const {items} = await host.call(endpoints.listMessages, {params: {planId: plan.id}});
  expect(items.filter(({messageType}) => messageType === 'user')).toHaveLength(2);
});

test('a received message costs no request in a closed chat, and one in an open chat', async ({
  host,
  member,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(host, {attendees: [member]});
  const {page} = await createDevice({user: member, deepLink: getChatDeepLink(plan.id)});
  const fetchChat = async () => (await member.call(endpoints.listChats)).items[0];
  // A message in each direction outlasts the requests of the launch.
  await sendMessage(page, 'Hello');
  await expect.poll(fetchChat).toMatchObject({lastMessage: {text: 'Hello'}});
  await host.sendMessages(plan.id, 'Welcome');
  await expect.poll(fetchChat).toMatchObject({unreadCount: 0});
  const requestLines = [];
  page.on('request', request => {
    if (request.headers().authorization)
      requestLines.push(`${request.method()} ${new URL(request.url()).pathname}`);
  });

  await host.sendMessages(plan.id, 'While open');
  await expect(getMessage(page, 'While open')).toBeInViewport();
  await pressButtons(page, 'Back');
  await expect.poll(fetchChat).toMatchObject({unreadCount: 0});
  await host.sendMessages(plan.id, 'While closed');

  await expect(getButton(page, 'Chats, 1 unread')).toBeVisible();
  expect(requestLines).toEqual([`PATCH /me/chats/${plan.id}`]);
});

test('a removal closes the open chat', async ({createUser, createPlan, createDevice}) => {
  const [host, user] = [await createUser(), await createUser()];
  const plan = await createPlan(host, {attendees: [user]});
  const {page} = await createDevice({user, deepLink: getChatDeepLink(plan.id)});
  await expect(getMessage(page, 'You joined')).toBeVisible();

  await host.call(endpoints.removeAttendee, {params: {planId: plan.id, userId: user.id}});

  await expect(getComposer(page)).toBeHidden();
  await expect(getVisibleText(page, 'This plan is unavailable')).toBeVisible();
});

test('a message can be copied and reported, and its link opens', async ({
  createUser,
  createPlan,
  createDevice,
  server,
}) => {
  const [host, user] = [await createUser(), await createUser()];
  const plan = await createPlan(host, {attendees: [user]});
  const text = 'The <b>menu</b> is at example.com/menu.';
  await host.sendMessages(plan.id, text);
  const device = await createDevice({user, deepLink: getChatDeepLink(plan.id)});
  const {page} = device;

  await page.getByRole('link', {name: 'example.com/menu'}).click();
  await openMessageOptions(page, text);
  await pressSheetButton(page, 'Copy');
  await expect(page.getByRole('alert')).toContainText('Copied');
  expect((await device.getState()).handoffs).toEqual([
    {type: 'url', url: 'https://example.com/menu'},
    {type: 'copy', text},
  ]);

  await openMessageOptions(page, text);
  await pressSheetButton(page, 'Report message');
  await page.getByRole('radio', {name: 'Spam or scam'}).click();
  await pressSheetButton(page, 'Submit report');
  await expect
    .poll(() =>
      server.queryDatabase('select target_type from reports where reporter_id = $1', [user.id]),
    )
    .toEqual([{target_type: 'message'}]);
});

test('the position holds while older messages load and a new one arrives', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [host, user] = [await createUser(), await createUser()];
  const plan = await createPlan(host, {attendees: [user]});
  await host.sendMessages(plan.id, ...Array.from({length: 100}, (_, index) => `Line ${index + 1}`));
  await user.call(endpoints.updateChat, {
    params: {planId: plan.id},
    body: {lastReadSequenceNumber: 101},
  });
  const {page} = await createDevice({user, deepLink: getChatDeepLink(plan.id)});
  await expect(getMessage(page, 'Line 100')).toBeInViewport();
  const olderPageRoute = new Promise(resolve => page.route(/beforeSequenceNumber=52/, resolve));

  await page.getByRole('log').hover();
  await page.mouse.wheel(0, -5000);
  const anchor = getMessage(page, 'Line 53');
  await expect(getMessage(page, 'Line 52')).toBeInViewport();
  await anchor.hover();
  const {y: expectedY} = await anchor.boundingBox();
  await (await olderPageRoute).continue();
  await expect(getMessage(page, 'Line 50')).toBeAttached();
  await host.sendMessages(plan.id, 'Latest');

  await expect(getButton(page, '1 new message')).toBeVisible();
  expect(Math.abs((await anchor.boundingBox()).y - expectedY)).toBeLessThan(2);
  await pressButtons(page, '1 new message');
  await expect(getMessage(page, 'Latest')).toBeInViewport();

  await getComposer(page).focus();
  await host.sendMessages(plan.id, 'While typing');
  await expect(getMessage(page, 'While typing')).toBeInViewport();
  await expect(getComposer(page)).toBeFocused();
});

test('Chats shows unread counts, system lines and mute', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [host, user] = [await createUser({displayName: 'Mateo R'}), await createUser()];
  const plan = await createPlan(host, {attendees: [user]});
  const {page} = await createDevice({user});
  await host.sendMessages(plan.id, 'Who is in?', 'Table booked');

  await pressButtons(page, 'Chats, 2 unread', /Mateo R: Table booked, 2 unread/);
  await host.call(endpoints.updatePlan, {
    params: {planId: plan.id},
    body: {place: {...plan.place, name: 'Bar Luz'}},
  });
  await expect(getMessage(page, 'Mateo R changed the place to Bar Luz')).toBeVisible();
  await pressButtons(page, 'Chat options', 'Mute this chat', 'Back');

  await expect(getButton(page, /changed the place to Bar Luz, Muted$/)).toBeVisible();
  await expect
    .poll(async () => (await user.call(endpoints.listChats, {query: {}})).items)
    .toMatchObject([{unreadCount: 0, isMuted: true}]);
});

test('the chat is read-only 24 hours after the end, and says why', async ({
  createUser,
  createPlan,
  createDevice,
  server,
}) => {
  const host = await createUser();
  const plan = await createPlan(host, {startAt: server.getTimestamp(0), durationMin: 60});
  const {page} = await createDevice({user: host, deepLink: getChatDeepLink(plan.id)});
  await expect(getComposer(page)).toBeVisible();

  await server.advanceClock(26 * HOUR_MS);

  await expect(getVisibleText(page, 'Chats close 24 hours after the plan ends')).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
});
