import {endpoints, getChatDeepLink} from '@nowish/contract';
import {
  expect,
  getButton,
  getMessage,
  openMessageOptions,
  pressButtons,
  sendMessage,
  test,
} from '../support';

let host, user, params, deepLink;

test.beforeEach(async ({createUser, createPlan}) => {
  [host, user] = [await createUser({displayName: 'Sofi M'}), await createUser()];
  params = {planId: (await createPlan(host, {attendees: [user]})).id};
  deepLink = getChatDeepLink(params.planId);
});

function sendLines(count, prefix = 'Line') {
  return host.sendMessages(
    params.planId,
    ...Array.from({length: count}, (_, index) => `${prefix} ${index + 1}`),
  );
}

function markRead({sequenceNumber}) {
  return user.call(endpoints.updateChat, {params, body: {lastReadSequenceNumber: sequenceNumber}});
}

function waitUntilRead() {
  return expect
    .poll(async () => (await user.call(endpoints.listChats)).items[0].unreadCount)
    .toBe(0);
}

for (const unreadCount of [2, 30, 130]) {
  test(`a chat opens at the first of ${unreadCount} unread messages`, async ({createDevice}) => {
    await markRead((await sendLines(160)).at(-unreadCount - 1));

    const {page} = await createDevice({user, deepLink});

    await expect(getMessage(page, `${unreadCount} new messages`)).toBeInViewport();
    await expect(getMessage(page, `Line ${161 - unreadCount}`)).toBeInViewport();
    await sendMessage(page, 'Caught up');
    await expect(getMessage(page, 'Caught up')).toBeInViewport();
    await expect(getMessage(page, 'Line 160')).toBeInViewport();
    await pressButtons(page, 'Back');
    await waitUntilRead();
  });
}

for (const [messageCount, unreadCount] of [
  [7, 4],
  [12, 3],
  [60, 44],
  [60, 45],
  [160, 48],
]) {
  test(`the marker of ${unreadCount} unread messages of ${messageCount} is near the top at 200% text`, async ({
    createDevice,
  }) => {
    const texts = Array.from(
      {length: messageCount},
      (_, index) => `Line ${index + 1}${' and some more words'.repeat(index % 4)}`,
    );
    await markRead((await host.sendMessages(params.planId, ...texts)).at(-unreadCount - 1));

    const {page} = await createDevice({user, deepLink, fontScale: 2});

    // The read position is saved a second after the scroll, when an older page has also loaded.
    await page.waitForRequest(request => request.postData()?.includes('lastReadSequenceNumber'));
    const list = await page.getByRole('log').boundingBox();
    const marker = await getMessage(page, `${unreadCount} new messages`).boundingBox();
    expect(marker.y - list.y).toBeGreaterThan(40);
    expect(marker.y - list.y).toBeLessThan(100);
  });
}

/** Opens the chat from a link, and sends 20 messages before the chats list has loaded. */
async function sendLinesWhileOpening(device, visibleText) {
  const {page} = device;
  let releaseRequests;
  const isReleased = new Promise(resolve => (releaseRequests = resolve));
  await page.route(/\/chats(\?|$)/, route => isReleased.then(() => route.fallback()));
  await device.restart({deepLink});
  await expect(getMessage(page, visibleText)).toBeVisible();
  await sendLines(20, 'Live');
  releaseRequests();
}

test('a read chat follows the messages that arrive while it opens', async ({createDevice}) => {
  await markRead((await sendLines(30)).at(-1));
  const device = await createDevice({user});

  await sendLinesWhileOpening(device, 'Line 30');

  await waitUntilRead();
  await expect(getMessage(device.page, 'Live 20')).toBeInViewport();
  await expect(getMessage(device.page, /new message/)).toHaveCount(0);
});

test('an unread chat stays at its marker when messages arrive while it opens', async ({
  createDevice,
}) => {
  await markRead((await sendLines(60)).at(-31));
  const device = await createDevice({user});

  await sendLinesWhileOpening(device, 'Line 31');

  await expect(getButton(device.page, /^[34]\d new messages/)).toBeVisible();
  await expect(getMessage(device.page, '30 new messages')).toBeInViewport();
});

test('a read chat follows the messages that are sent before its first page is read', async ({
  createDevice,
}) => {
  await markRead((await sendLines(30)).at(-1));
  const {page} = await createDevice({user});
  await page.route(/\/messages\b/, route => sendLines(20, 'Live').then(() => route.fallback()), {
    times: 1,
  });

  await pressButtons(page, 'Chats', /Line 30/);

  await expect(getMessage(page, 'Live 20')).toBeInViewport();
  await waitUntilRead();
  await expect(getMessage(page, /new message/)).toHaveCount(0);
});

test('a chat that fits on the screen does not scroll up to its unread message', async ({
  createDevice,
}) => {
  await sendLines(1);
  const {page} = await createDevice({user});
  await pressButtons(page, 'Chats, 1 unread');
  const offsetsHandle = await page.evaluateHandle(() => {
    const offsets = [];
    addEventListener('scroll', ({target}) => offsets.push(target.scrollTop), {capture: true});
    return offsets;
  });

  await pressButtons(page, /Line 1, 1 unread/);
  // A long press outlasts the scroll to the unread message.
  await openMessageOptions(page, 'Line 1');

  const offsets = await offsetsHandle.jsonValue();
  expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
});

test('the first frame of a cached chat has a full screen of messages', async ({createDevice}) => {
  await markRead((await sendLines(40)).at(-1));
  const {page} = await createDevice({user});
  await pressButtons(page, 'Chats', /Line 40/);
  await expect(getMessage(page, 'Line 40')).toBeInViewport();
  await pressButtons(page, 'Back');
  await expect(page.locator('[role=log]')).toHaveCount(0);
  const firstFrame = await page.evaluateHandle(() => ({
    lines: new Promise(resolve =>
      requestAnimationFrame(function checkFrame() {
        const lines = document.querySelector('[role=log]')?.textContent.match(/Line \d+/g);
        if (lines) resolve(lines);
        else requestAnimationFrame(checkFrame);
      }),
    ),
  }));

  await pressButtons(page, /Line 40/);

  const lines = await firstFrame.evaluate(frame => frame.lines);
  expect(lines).toEqual(expect.arrayContaining(['Line 30', 'Line 40']));
});

test('a cached chat scrolls to the messages that arrived while it was closed', async ({
  createDevice,
}) => {
  await markRead((await sendLines(30)).at(-1));
  const {page} = await createDevice({user});
  await pressButtons(page, 'Chats', /Line 30/);
  await expect(getMessage(page, 'Line 30')).toBeInViewport();
  await pressButtons(page, 'Back');
  await sendLines(40, 'Unread');

  await pressButtons(page, /Unread 40, 40 unread/);

  await expect(getButton(page, /^[23]\d new messages/)).toBeVisible();
  await expect(getMessage(page, '40 new messages')).toBeInViewport();
});

test('a quote and the pin scroll to a message that is not loaded', async ({createDevice}) => {
  const messages = await sendLines(160);
  const [reply] = await host.sendMessages(params.planId, {
    text: 'As I said',
    replyToMessageId: messages[9].id,
  });
  await markRead(reply);
  await host.call(endpoints.pinMessage, {params, body: {messageId: messages[119].id}});
  const {page} = await createDevice({user, deepLink});

  await pressButtons(page, 'Sofi M Line 10');
  await expect(getMessage(page, 'Line 11')).toBeInViewport();
  await expect(getMessage(page, 'Line 10')).toBeInViewport();

  await pressButtons(page, /^Pinned by/);
  await expect(getMessage(page, 'Line 120')).toBeInViewport();

  await pressButtons(page, 'Go to the latest message');
  await expect(getMessage(page, 'As I said')).toBeInViewport();
});

test('the chat follows a burst of messages, live and after a reconnection', async ({
  createDevice,
}) => {
  await markRead((await sendLines(30)).at(-1));
  const device = await createDevice({user, deepLink});
  await expect(getMessage(device.page, 'Line 30')).toBeInViewport();

  for (const prefix of [
    'Burst',
    'A burst of messages that each take more than one line of the screen',
  ]) {
    await sendLines(8, prefix);
    await expect(getMessage(device.page, `${prefix} 8`)).toBeInViewport();
  }
  await device.setOffline(true);
  await sendLines(20, 'Missed');
  await device.setOffline(false);

  await expect(getMessage(device.page, 'Missed 20')).toBeInViewport();
});

test('older messages load after a reconnection at the top of the list', async ({createDevice}) => {
  await markRead((await sendLines(70)).at(-1));
  const device = await createDevice({user, deepLink});
  const {page} = device;
  await getMessage(page, 'Line 70').hover();
  await device.setOffline(true);
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(getMessage(page, 'Line 22')).toBeInViewport({timeout: 1000});
  }).toPass();

  await device.setOffline(false);

  await expect(getMessage(page, 'Line 20')).toBeAttached();
});
