import {DAY_MS, endpoints, MINUTE_MS} from '@nowish/contract';
import {connectRecorder} from '../realtime/SocketRecorder';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  runJob,
  setUpTestServer,
  type TestUser,
} from '../support';
import {fetchAllPages} from '../support/fetchAllPages';
import {uploadTestPhoto} from '../support/testPhoto';
import {
  blockUser,
  createGroupWithMembers,
  createReport,
  fetchLinkToken,
  postMessage,
  resolveReport,
} from './moderationRequests';

const server = setUpTestServer();
let moderator: TestUser;
let reporter: TestUser;
let author: TestUser;

beforeEach(async () => {
  await server.database.deleteFrom('reports').execute();
  moderator = await createTestUser(server, {isModerator: true});
  reporter = await createTestUser(server);
  author = await createTestUser(server, {displayName: 'Axel'});
});

async function listEvidence(reportId: string, query = {}) {
  return moderator.fetchBody(endpoints.listReportEvidence, {params: {reportId}, query});
}

const listEvidenceTexts = async (reportId: string) =>
  (await listEvidence(reportId)).items.map(({text}) => text);
const listNotificationTypes = async (user: TestUser) =>
  (await fetchAllPages(user, endpoints.listNotifications)).map(({type}) => type);

/** Gives the reporter one text of each kind by the author. */
async function createAuthorContent() {
  const hostedPlan = await createTestPlan(author, {
    pitch: 'An abusive pitch',
    details: 'Abusive details',
    attendees: [reporter],
  });
  const group = await createGroupWithMembers(author, [reporter], 'Abusive name');
  const params = {planId: (await createTestPlan(reporter, {audience: 'approval'})).id};
  await author.fetchBody(endpoints.createJoinRequest, {params, body: {note: 'Abusive note'}});
  await postMessage(author, hostedPlan.id, 'Abusive message');
  const readContent = async () =>
    JSON.stringify([
      (await reporter.call(endpoints.getPlan, {params: {planId: hostedPlan.id}})).body,
      (await reporter.call(endpoints.listMessages, {params: {planId: hostedPlan.id}})).body,
      await reporter.fetchBody(endpoints.getGroup, {params: {groupId: group.id}}),
      await reporter.fetchBody(endpoints.listJoinRequests, {params}),
    ]).match(/abusive \w+/gi);
  return {hostedPlan, requestParams: params, readContent};
}

describe('capture', () => {
  it('has the plan of a host whom the reporter blocked without ever joining', async () => {
    const plan = await createTestPlan(author, {coverUrl: await uploadTestPhoto(author)});
    await blockUser(reporter, author);
    const expectedEntries = [
      {text: plan.pitch, photoUrl: expect.any(String)},
      {text: plan.place.name},
    ];

    expect((await listEvidence(await createReport(reporter, 'plan', plan.id))).items).toMatchObject(
      expectedEntries,
    );
    expect(
      (await listEvidence(await createReport(reporter, 'user', author.id))).items,
    ).toMatchObject([{text: 'Axel'}, ...expectedEntries]);
  });

  it('accepts a private plan from a removed attendee or with its link, and from no outsider', async () => {
    const [outsider] = await createTestUsers(server, 1);
    const {id: planId, pitch} = await createTestPlan(author, {attendees: [reporter]});
    await author.fetchBody(endpoints.updatePlan, {params: {planId}, body: {audience: 'invite'}});
    await author.fetchBody(endpoints.removeAttendee, {params: {planId, userId: reporter.id}});
    const invitationToken = await fetchLinkToken(author, {planId});

    expect(await listEvidenceTexts(await createReport(reporter, 'plan', planId))).toContain(pitch);
    await expect(createReport(outsider, 'plan', planId)).rejects.toThrow('NOT_FOUND');
    expect(await listEvidenceTexts(await createReport(outsider, 'user', author.id))).toEqual([
      'Axel',
    ]);
    const body = {targetType: 'plan', targetId: planId, reason: 'Spam', invitationToken};
    expect(
      await listEvidenceTexts((await outsider.fetchBody(endpoints.createReport, {body})).id),
    ).toEqual([pitch]);
  });

  it('accepts a group by its link alone, and from no outsider', async () => {
    const {id: groupId} = await createGroupWithMembers(author, [], 'Abusive name');
    const body = {
      targetType: 'group',
      reason: 'Spam',
      invitationToken: await fetchLinkToken(author, {groupId}),
    };

    await expect(createReport(reporter, 'group', groupId)).rejects.toThrow('NOT_FOUND');
    expect(
      await listEvidenceTexts((await reporter.fetchBody(endpoints.createReport, {body})).id),
    ).toEqual(['Abusive name']);
  });

  it.each(['blockUser', 'leaveGroup', 'removeGroupMember'])(
    'has the name and the private plan of a group after %s ended the membership',
    async endpointName => {
      const {id: groupId, name} = await createGroupWithMembers(author, [reporter]);
      const {pitch, place} = await createTestPlan(author, {groupId, audience: 'invite'});
      const [actor, target] =
        endpointName === 'removeGroupMember' ? [author, reporter] : [reporter, author];

      await actor.fetchBody(endpoints[endpointName], {params: {groupId, userId: target.id}});

      expect(await listEvidenceTexts(await createReport(reporter, 'group', groupId))).toEqual([
        name,
      ]);
      expect(await listEvidenceTexts(await createReport(reporter, 'user', author.id))).toEqual([
        'Axel',
        pitch,
        place.name,
        name,
      ]);
    },
  );

  it('has details, group names, the note of a withdrawn request and a deleted message', async () => {
    const {hostedPlan, requestParams} = await createAuthorContent();
    const {id: messageId, planId} = await postMessage(author, hostedPlan.id, 'Deleted message');
    await author.fetchBody(endpoints.deleteMessage, {params: {planId, messageId}});
    await author.fetchBody(endpoints.withdrawJoinRequest, {params: requestParams});

    expect(await listEvidenceTexts(await createReport(reporter, 'user', author.id))).toEqual([
      'Axel',
      'An abusive pitch',
      hostedPlan.place.name,
      'Abusive details',
      'Abusive name',
      'Abusive note',
      'Abusive message',
      'Deleted message',
    ]);
  });

  it('lists five entries in the queue, and the rest by page with their times', async () => {
    const plan = await createTestPlan(reporter, {attendees: [author]});
    const recorder = await connectRecorder(author);
    const messages = [];
    while (messages.length < 8) {
      server.clock.advance(MINUTE_MS);
      messages.push(await recorder.sendText(plan, 'The same text'));
    }
    const reportId = await createReport(reporter, 'user', author.id);

    const [report] = await fetchAllPages(moderator, endpoints.listReports);
    const firstPage = await listEvidence(reportId, {limit: 6});
    const lastPage = await listEvidence(reportId, {limit: 6, cursor: firstPage.nextCursor});

    expect(report).toMatchObject({
      snapshot: firstPage.items.slice(0, 5),
      evidenceEntryCount: 9,
      evidenceCounts: {profile: 1, message: 8},
    });
    expect([...firstPage.items, ...lastPage.items].map(({createdAt}) => createdAt)).toEqual([
      null,
      ...messages.map(({sentAt}) => sentAt),
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('removal', () => {
  it('removes every original of a user report, tells the author, and logs what and why', async () => {
    const {readContent} = await createAuthorContent();
    const reportId = await createReport(reporter, 'user', author.id);
    expect(await readContent()).toHaveLength(5);

    await resolveReport(moderator, reportId, 'remove_content');

    expect(await readContent()).toBeNull();
    expect(await listNotificationTypes(author)).toEqual(
      expect.arrayContaining([
        'profile_reset',
        'plan_removed',
        'message_removed',
        'group_name_reset',
      ]),
    );
    expect((await fetchAllPages(moderator, endpoints.listModerationLog))[0]).toMatchObject({
      removedCounts: {profile: 1, plan: 1, group: 1, joinNote: 1, message: 1},
      report: {id: reportId, reason: 'Harassment'},
    });
  });

  it('removes the evidence with a suspension, and marks the user in their other reports', async () => {
    const {readContent} = await createAuthorContent();
    await createReport(moderator, 'user', author.id);

    await resolveReport(moderator, await createReport(reporter, 'user', author.id), 'suspend');

    expect(await readContent()).toBeNull();
    expect(await fetchAllPages(moderator, endpoints.listReports)).toMatchObject([
      {isTargetUserSuspended: true},
    ]);
  });

  it('removes the content of an account that was deleted before the report was sent', async () => {
    const {readContent} = await createAuthorContent();
    await author.fetchBody(endpoints.deleteAccount);

    await resolveReport(
      moderator,
      await createReport(reporter, 'user', author.id),
      'remove_content',
    );

    // The reporter now owns the group.
    expect(await readContent()).toEqual(['Abusive name']);
  });

  it('removes the copy that a weekly series posted after the report, and ends the series', async () => {
    const plan = await createTestPlan(author, {isWeekly: true, attendees: [reporter]});
    const reportId = await createReport(reporter, 'plan', plan.id);
    server.clock.advance(DAY_MS);
    await runJob(server, 'post-weekly-plans');
    const [successor] = (
      await author.fetchBody(endpoints.listOwnPlans, {query: {period: 'upcoming'}})
    ).items;

    await resolveReport(moderator, reportId, 'remove_content');

    expect(
      await author.fetchBody(endpoints.getPlan, {params: {planId: successor.id}}),
    ).toMatchObject({previousPlanId: plan.id, pitch: '', status: 'cancelled', isWeekly: false});
  });

  it('keeps a successor that has other content', async () => {
    const {id: planId} = await createTestPlan(author);
    const reportId = await createReport(reporter, 'plan', planId);
    await author.fetchBody(endpoints.cancelPlan, {params: {planId}});
    const successor = await createTestPlan(author, {
      previousPlanId: planId,
      pitch: 'A polite pitch',
    });

    await resolveReport(moderator, reportId, 'remove_content');

    expect(
      await author.fetchBody(endpoints.getPlan, {params: {planId: successor.id}}),
    ).toMatchObject({pitch: 'A polite pitch', status: 'open'});
  });

  it('leaves the types of retainedSourceTypes in place', async () => {
    const {readContent} = await createAuthorContent();
    const params = {reportId: await createReport(reporter, 'user', author.id)};

    await moderator.fetchBody(endpoints.resolveReport, {
      params,
      body: {action: 'remove_content', retainedSourceTypes: ['plan', 'profile']},
    });

    expect(await readContent()).toEqual(['abusive pitch', 'Abusive details']);
    expect((await author.fetchBody(endpoints.getCurrentUser)).displayName).toBe('Axel');
  });
});
