import {randomUUID} from 'node:crypto';
import {endpoints, MINUTE_MS} from '@nowish/contract';
import {RATE_LIMITS} from '../../src/http/rateLimiter';
import {applyOperatorAction} from '../../src/modules/moderation/operatorActions';
import {
  createTestPlan,
  createTestUser,
  MONTEVIDEO,
  setUpTestServer,
  type TestUser,
} from '../support';
import {fetchAllPages} from '../support/fetchAllPages';
import {uploadTestPhoto} from '../support/testPhoto';
import {blockUser, createReport, postMessage, resolveReport} from './moderationRequests';

const server = setUpTestServer();
let moderator: TestUser;
let reporter: TestUser;
let author: TestUser;
let planId: string;

beforeEach(async () => {
  await server.database.deleteFrom('reports').execute();
  await server.database.deleteFrom('moderationLog').execute();
  moderator = await createTestUser(server, {displayName: 'Mona', isModerator: true});
  reporter = await createTestUser(server, {displayName: 'Rita'});
  author = await createTestUser(server, {displayName: 'Axel', bio: 'Original bio'});
  planId = (await createTestPlan(author, {pitch: 'Original pitch', attendees: [reporter]})).id;
});

const listReports = () => fetchAllPages(moderator, endpoints.listReports, {limit: 1});
const listEvidence = async (reportId: string) =>
  (await moderator.fetchBody(endpoints.listReportEvidence, {params: {reportId}})).items;
// The first message is the line of the reporter's join.
const listMessages = () =>
  reporter.fetchBody(endpoints.listMessages, {params: {planId}, query: {afterSequenceNumber: 1}});
const getAuthorProfile = () => reporter.call(endpoints.getProfile, {params: {userId: author.id}});
const getPhotoStatus = async (url: string) => (await server.guest.sendRequest('GET', url)).status;

describe('POST /reports', () => {
  it('stores the profile and the shared messages of a user who blocked the reporter first', async () => {
    await postMessage(author, planId, 'First');
    await postMessage(reporter, planId, 'Reply');
    await postMessage(author, planId, 'Second');
    await postMessage(author, (await createTestPlan(author)).id, 'In another plan');
    await blockUser(author, reporter);

    const id = await createReport(reporter, 'user', author.id);
    await author.fetchBody(endpoints.updateCurrentUser, {
      body: {displayName: 'Renamed', bio: null},
    });

    expect(await listReports()).toMatchObject([
      {
        id,
        targetType: 'user',
        targetId: author.id,
        reason: 'Harassment',
        reporter: {id: reporter.id, displayName: 'Rita'},
        targetUser: {id: author.id, displayName: 'Renamed'},
        createdAt: server.clock.getTimestamp(),
        isTargetUserSuspended: false,
      },
    ]);
    expect(await listEvidence(id)).toMatchObject([
      {contentType: 'displayName', text: 'Axel'},
      {contentType: 'bio', text: 'Original bio'},
      ...Array(2)
        .fill([{contentType: 'pitch'}, {contentType: 'placeName'}])
        .flat(),
      {contentType: 'message', text: 'First'},
      {contentType: 'message', text: 'Second'},
    ]);
  });

  it('keeps the pitch and the cover of an edited plan viewable by moderators only', async () => {
    const coverUrl = await uploadTestPhoto(author);
    await author.fetchBody(endpoints.updatePlan, {params: {planId}, body: {coverUrl}});
    await createReport(await createTestUser(server), 'plan', planId);
    await author.fetchBody(endpoints.updatePlan, {
      params: {planId},
      body: {pitch: 'An edited pitch', coverUrl: null},
    });

    const [{snapshot}] = await listReports();

    expect(snapshot[0].text).toBe('Original pitch');
    expect(await getPhotoStatus(coverUrl)).toBe(404);
    expect(await getPhotoStatus(snapshot[0].photoUrl)).toBe(200);
    await applyOperatorAction(
      server.database,
      'revoke_moderator',
      moderator.email,
      server.clock.now(),
    );
    expect(await getPhotoStatus(snapshot[0].photoUrl)).toBe(404);
  });

  it('adds each new reason to the open report of a target, and lists reports oldest first', async () => {
    const firstId = await createReport(reporter, 'plan', planId);
    server.clock.advance(MINUTE_MS);

    expect(await createReport(reporter, 'plan', planId)).toBe(firstId);
    expect(await createReport(reporter, 'plan', planId, 'Spam')).toBe(firstId);
    const secondId = await createReport(moderator, 'plan', planId);
    expect(await listReports()).toMatchObject([
      {id: firstId, reason: 'Harassment\n\nSpam'},
      {id: secondId},
    ]);
  });

  it('truncates many reasons in the queue, and not in the report itself', async () => {
    const reasons = [...'abcdefghijklm'].map(letter => letter.repeat(1000));
    for (const reason of reasons) await createReport(reporter, 'plan', planId, reason);

    const [{id: reportId, reason}] = await listReports();

    expect(reason).toBe(reasons.join('\n\n').slice(0, 12_000));
    expect((await moderator.fetchBody(endpoints.getReport, {params: {reportId}})).reason).toBe(
      reasons.join('\n\n'),
    );
  });

  it('returns 429 above the daily quota', async () => {
    for (let count = 1; count < RATE_LIMITS.report.points; count++)
      await server.context.rateLimiter.consume('report', reporter.id);

    await createReport(reporter, 'plan', planId);

    await expect(createReport(reporter, 'user', author.id)).rejects.toThrow('RATE_LIMITED');
  });

  it('adds later content to the snapshot when a report is repeated with the same reason', async () => {
    await postMessage(author, planId, 'First');
    await createReport(reporter, 'user', author.id);
    await postMessage(author, planId, 'Second', await uploadTestPhoto(author));

    const evidence = await listEvidence(await createReport(reporter, 'user', author.id));

    expect(evidence.map(entry => entry.text)).toEqual([
      'Axel',
      'Original bio',
      'Original pitch',
      'Corner Café',
      'First',
      'Second',
    ]);
    expect(await getPhotoStatus(evidence.at(-1).photoUrl)).toBe(200);
  });

  it('accepts a message only from someone who could read it', async () => {
    const earlierMessage = await postMessage(author, planId, 'Before the block');
    await blockUser(author, reporter);
    server.clock.advance(MINUTE_MS);
    const laterMessage = await postMessage(author, planId, 'After the block');

    await createReport(reporter, 'message', earlierMessage.id);

    await expect(createReport(reporter, 'message', laterMessage.id)).rejects.toThrow('NOT_FOUND');
    await expect(createReport(moderator, 'message', earlierMessage.id)).rejects.toThrow(
      'NOT_FOUND',
    );
  });

  it.each(['user', 'plan', 'message'] as const)(
    'returns 404 for an unknown %s',
    async targetType => {
      await expect(createReport(reporter, targetType, randomUUID())).rejects.toThrow('NOT_FOUND');
    },
  );

  it('returns 400 for own content and for a reason outside its limits', async () => {
    await expect(createReport(author, 'plan', planId)).rejects.toThrow('VALIDATION_FAILED');
    await expect(createReport(reporter, 'plan', planId, ' ')).rejects.toThrow('VALIDATION_FAILED');
    await expect(createReport(reporter, 'plan', planId, 'x'.repeat(1001))).rejects.toThrow(
      'VALIDATION_FAILED',
    );
  });
});

describe('POST /moderation/reports/:reportId/resolve', () => {
  it('applies and logs one of several concurrent dismissals, and changes no content', async () => {
    const reportId = await createReport(reporter, 'plan', planId);
    const otherReportId = await createReport(moderator, 'plan', planId, 'Spam');

    const responses = await Promise.all(
      [1, 2, 3].map(() => resolveReport(moderator, reportId, 'dismiss')),
    );

    expect(responses.map(({status}) => status)).toEqual([204, 204, 204]);
    const otherModerator = await createTestUser(server, {isModerator: true});
    expect((await resolveReport(otherModerator, reportId, 'dismiss')).error?.code).toBe(
      'REPORT_RESOLVED',
    );
    expect(await listReports()).toMatchObject([{id: otherReportId}]);
    expect((await getAuthorProfile()).body.upcomingPlans).toMatchObject([
      {pitch: 'Original pitch'},
    ]);
    expect(await fetchAllPages(moderator, endpoints.listModerationLog)).toEqual([
      {
        id: expect.any(String),
        action: 'dismiss',
        moderator: {id: moderator.id, displayName: 'Mona'},
        targetType: 'plan',
        targetUser: {id: author.id, displayName: 'Axel'},
        removedCounts: {},
        report: {id: reportId, reason: 'Harassment', excerpt: 'Original pitch'},
        createdAt: server.clock.getTimestamp(),
      },
    ]);
  });

  it('removes a message with its photo', async () => {
    const message = await postMessage(author, planId, 'Abuse', await uploadTestPhoto(author));
    const pageBefore = await listMessages();

    await resolveReport(
      moderator,
      await createReport(reporter, 'message', message.id),
      'remove_content',
    );

    const pageAfter = await listMessages();
    expect(pageAfter.items).toMatchObject([{messageType: 'removed', text: null, photoUrl: null}]);
    expect(await getPhotoStatus(pageBefore.items[0].photoUrl)).toBe(404);
  });

  it('cancels and clears a plan, and resolves its other reports', async () => {
    await author.fetchBody(endpoints.updatePlan, {
      params: {planId},
      body: {place: {name: 'Abusive name', ...MONTEVIDEO}},
    });
    await createReport(moderator, 'plan', planId, 'Spam');

    await resolveReport(moderator, await createReport(reporter, 'plan', planId), 'remove_content');

    expect(await reporter.fetchBody(endpoints.getPlan, {params: {planId}})).toMatchObject({
      status: 'cancelled',
      pitch: '',
      place: {name: ''},
    });
    expect(JSON.stringify(await listMessages())).not.toContain('Abusive name');
    expect(await listReports()).toEqual([]);
  });

  it('resets a profile, and keeps the other reports of that user in the queue', async () => {
    const otherReportId = await createReport(moderator, 'user', author.id, 'Followed me home');

    await resolveReport(
      moderator,
      await createReport(reporter, 'user', author.id),
      'remove_content',
    );

    expect((await getAuthorProfile()).body).toMatchObject({
      displayName: 'Nowish member',
      bio: null,
    });
    expect(await listReports()).toMatchObject([{id: otherReportId}]);
  });

  it('suspends the author: ends sessions and sockets, removes the message and cancels plans', async () => {
    const message = await postMessage(author, planId, 'Abuse');
    const socket = await author.connectSocket();
    const disconnectReason = new Promise(resolve => socket.once('disconnect', resolve));

    await resolveReport(moderator, await createReport(reporter, 'message', message.id), 'suspend');

    expect(await disconnectReason).toBe('io server disconnect');
    expect((await author.call(endpoints.getCurrentUser)).status).toBe(401);
    expect((await getAuthorProfile()).status).toBe(404);
    expect((await listMessages()).items).toMatchObject([
      {messageType: 'removed'},
      {systemEvent: {type: 'plan_cancelled'}},
    ]);
  });

  it('restores the profile when an operator lifts the suspension, and logs both actions', async () => {
    await resolveReport(moderator, await createReport(reporter, 'user', author.id), 'suspend');

    await applyOperatorAction(server.database, 'lift_suspension', author.email, server.clock.now());

    expect((await getAuthorProfile()).body).toMatchObject({
      displayName: 'Axel',
      bio: 'Original bio',
    });
    expect((await author.createDevice().call(endpoints.getCurrentUser)).status).toBe(200);
    expect(await fetchAllPages(moderator, endpoints.listModerationLog, {limit: 1})).toMatchObject([
      {action: 'lift_suspension', moderator: null},
      {action: 'suspend', moderator: {id: moderator.id}},
    ]);
  });

  it('withholds a report from the moderator whom it concerns, and from members', async () => {
    const reportId = await createReport(reporter, 'user', moderator.id);

    expect(await listReports()).toEqual([]);
    expect((await resolveReport(moderator, reportId, 'dismiss')).status).toBe(404);
    expect((await resolveReport(reporter, reportId, 'suspend')).error?.code).toBe('NOT_MODERATOR');

    await resolveReport(await createTestUser(server, {isModerator: true}), reportId, 'dismiss');
    await expect(listEvidence(reportId)).rejects.toThrow('NOT_FOUND');
    expect(await fetchAllPages(moderator, endpoints.listModerationLog)).toMatchObject([
      {report: null},
    ]);
  });
});
