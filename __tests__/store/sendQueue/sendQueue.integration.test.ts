import {randomUUID} from 'node:crypto';
import {endpoints} from '@nowish/contract';
import {
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {createTestImage} from '../../../server/__tests__/support/testPhoto';
import {ApiError} from '../../../server/src/errors';
import {pickCompressedPhoto} from '../../../src/store/photos/requests';
import {storePhoto} from '../../../src/store/sendQueue/requests';
import {
  selectMessageDraft,
  selectPendingMessages,
  selectQueuedMessages,
  selectStallReason,
} from '../../../src/store/sendQueue/selectors';
import {messageDraftChanged, queuedMessageRemoved} from '../../../src/store/sendQueue/slice';
import {selectSessionPhase} from '../../../src/store/session/selectors';
import {signOutRequested} from '../../../src/store/session/slice';
import {
  getMessageTexts,
  openChat,
  submitMessage,
  waitForEmptyQueue,
} from '../../support/chatActions';
import {setUpTestApps} from '../../support/testApp';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);
let host, user, planId, app;

beforeEach(async () => {
  [host, user] = await createTestUsers(server, 2);
  planId = (await createTestPlan(host, {attendees: [user]})).id;
  app = await startTestApp({user});
});

async function fetchUserMessages() {
  const {items} = await host.fetchBody(endpoints.listMessages, {params: {planId}});
  return items.filter(({messageType}) => messageType === 'user');
}

async function attachPhoto(content) {
  app.platform.photoGateway.queuePhoto({width: 64, height: 48, content});
  const {result: selection} = await app.runRequest(pickCompressedPhoto, 'gallery');
  const {result: photo} = await app.runRequest(storePhoto, selection.photo);
  app.store.dispatch(messageDraftChanged({planId, photo}));
}

it.each([false, true])(
  'stores one copy when the acknowledgement is lost and the app restarts (plan cancelled: %s)',
  async isCancelled => {
    app.proxy.isDroppingServerFrames = true;
    await submitMessage(app, planId, 'On my way');
    await waitUntil(async () => (await fetchUserMessages()).length === 1);
    expect(app.select(selectPendingMessages)).toHaveLength(1);
    app.stop();
    if (isCancelled) await host.fetchBody(endpoints.cancelPlan, {params: {planId}});

    app.proxy.isDroppingServerFrames = false;
    await app.start();
    await waitForEmptyQueue(app);
    await openChat(app, planId);

    expect(await fetchUserMessages()).toHaveLength(1);
    expect(getMessageTexts(app, planId)).toEqual(['On my way']);
  },
);

it('sends a photo and a later text in order after a restart, then deletes the stored photo', async () => {
  app.setOnline(false);
  await attachPhoto(await createTestImage().jpeg().toBuffer());
  await submitMessage(app, planId, 'The table');
  await submitMessage(app, planId, 'At the back');

  await app.start();
  app.setOnline(true);
  await waitForEmptyQueue(app);

  expect(await fetchUserMessages()).toMatchObject([
    {text: 'The table', photoSize: {width: 64, height: 48}},
    {text: 'At the back'},
  ]);
  expect(await app.platform.fileGateway.listStoredFiles()).toEqual([]);
});

it('marks a permanently rejected message with its reason and sends the next one', async () => {
  await attachPhoto(await createTestImage().gif().toBuffer());
  await submitMessage(app, planId, 'Rejected');
  await submitMessage(app, planId, 'Accepted');

  await app.waitForState(state => selectPendingMessages(state).length === 0);

  expect(app.select(selectQueuedMessages)).toMatchObject([
    {text: 'Rejected', rejectionReason: 'Photos need to be JPEG, PNG or HEIC'},
  ]);
  expect(await fetchUserMessages()).toMatchObject([{text: 'Accepted'}]);
});

describe('a photo whose upload keeps failing', () => {
  let writePhoto, clientId;

  beforeEach(async () => {
    writePhoto = jest
      .spyOn(server.context.mediaStore, 'writePhoto')
      .mockRejectedValue(new ApiError('INTERNAL_ERROR'));
    await attachPhoto(await createTestImage().jpeg().toBuffer());
    await submitMessage(app, planId, 'Photo');
    await submitMessage(app, planId, 'Text');
    [{clientId}] = app.select(selectQueuedMessages);
    await app.waitForState(state => selectStallReason(state, clientId));
  });
  afterEach(() => writePhoto.mockRestore());

  it('lets later messages pass, and is sent once uploads work', async () => {
    await app.waitForState(state => selectQueuedMessages(state).length === 1);
    writePhoto.mockRestore();
    await waitForEmptyQueue(app);

    expect(await fetchUserMessages()).toMatchObject([{text: 'Text'}, {text: 'Photo'}]);
  });

  it('can be deleted', async () => {
    app.store.dispatch(queuedMessageRemoved(clientId));
    writePhoto.mockRestore();
    await waitForEmptyQueue(app);

    expect(await fetchUserMessages()).toMatchObject([{text: 'Text'}]);
    expect(await app.platform.fileGateway.listStoredFiles()).toEqual([]);
  });
});

it('retains a queued message and a draft as unsent after a removal that happened offline', async () => {
  await openChat(app, planId);
  app.setOnline(false);
  await submitMessage(app, planId, 'Queued');
  app.store.dispatch(messageDraftChanged({planId, text: 'Draft'}));
  await host.fetchBody(endpoints.removeAttendee, {params: {planId, userId: user.id}});

  app.setOnline(true);

  await app.waitForState(
    state => selectQueuedMessages(state).filter(message => message.rejectionReason).length === 2,
  );
  expect(app.select(selectQueuedMessages)).toMatchObject([{text: 'Queued'}, {text: 'Draft'}]);
});

it('sends a queue and restores a draft that were stored without replyToMessageId', async () => {
  await waitUntil(() => app.platform.keyValueStore.items.get('state.session')?.includes(user.id));
  app.stop();
  const message = {
    clientId: randomUUID(),
    planId,
    text: 'Queued',
    photo: null,
    photoUrl: null,
    queuedAtMs: 0,
    rejectionReason: null,
  };
  const data = {draftsByPlanId: {[planId]: {text: 'Draft', photo: null}}, messages: [message]};
  app.platform.keyValueStore.items.set('state.sendQueue', JSON.stringify({version: 1, data}));

  await app.start();
  await waitForEmptyQueue(app);

  expect(await fetchUserMessages()).toMatchObject([{text: 'Queued'}]);
  expect(app.select(selectMessageDraft, planId).text).toBe('Draft');
});

it('lowers the JPEG quality of a picked photo until it is under 1,000,000 bytes', async () => {
  app.platform.photoGateway.queuePhoto({width: 4000, height: 4000, bytesPerPixel: 1});

  const {result} = await app.runRequest(pickCompressedPhoto, 'camera');

  expect(result.photo).toMatchObject({width: 1600, height: 1600});
  expect(result.photo.byteCount).toBeLessThan(1_000_000);
});

it('gives the next account no draft, queued message or photo of the previous one', async () => {
  app.setOnline(false);
  await attachPhoto(await createTestImage().jpeg().toBuffer());
  await submitMessage(app, planId, 'Queued');
  app.store.dispatch(messageDraftChanged({planId, text: 'Draft'}));
  app.store.dispatch(signOutRequested());
  await app.waitForState(state => selectSessionPhase(state) === 'guest');

  app.setOnline(true);
  await app.signIn(host);
  await openChat(app, planId);

  expect(app.select(selectMessageDraft, planId).text).toBe('');
  expect(app.select(selectQueuedMessages)).toEqual([]);
  expect(await app.platform.fileGateway.listStoredFiles()).toEqual([]);
  expect(await fetchUserMessages()).toEqual([]);
});
