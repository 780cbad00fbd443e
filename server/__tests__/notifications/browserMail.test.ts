import {endpoints, HOUR_MS, MINUTE_MS} from '@nowish/contract';
import {sendJoinConfirmationMail} from '../../src/modules/notifications/joinConfirmationMail';
import {createTestChat} from '../chat/chatFixture';
import {getUserParams, requestJoin} from '../plans/planRequests';
import {createTestPlan, runJob, setUpTestServer} from '../support';
import {convertToBrowserSessions} from './notificationRequests';

const server = setUpTestServer({hasWorkers: true});
let chat: Awaited<ReturnType<typeof createTestChat>>;

beforeEach(async () => {
  chat = await createTestChat(server, {startAt: server.clock.getTimestamp(2 * HOUR_MS)});
  await convertToBrowserSessions(chat.attendee);
});

it('mails an account with no app session at once, with a link to the chat', async () => {
  const {host, attendee, otherAttendee, plan, hostSocket, params} = chat;
  const {id: messageId} = await hostSocket.sendText(plan, 'We are down to 7');

  await host.fetchBody(endpoints.pinMessage, {params, body: {messageId}});

  const {subject, text} = await server.inbox.waitForMail({to: attendee.email});
  expect(subject).toBe(`Pinned: ${plan.pitch}`);
  expect(text).toContain(`Open the chat\nhttps://nowish.test/p/${plan.id}/chat\n`);
  expect(text).toContain('you aren’t signed in to the Nowish app');
  expect(server.inbox.listMail({to: otherAttendee.email})).toEqual([]);
});

it('mails one reminder an hour before the start, only to an account with no app session', async () => {
  const mailCounts = [];
  for (const durationMs of [HOUR_MS - 1, 1, 45 * MINUTE_MS, 5 * MINUTE_MS]) {
    server.clock.advance(durationMs);
    await runJob(server, 'write-reminders');
    await runJob(server, 'send-notification-mail');
    if (durationMs === 1) await server.inbox.waitForMail({to: chat.attendee.email});
    mailCounts.push(server.inbox.listMail({to: chat.attendee.email}).length);
  }

  expect(mailCounts).toEqual([0, 1, 1, 1]);
  expect(server.inbox.listMail({to: chat.attendee.email})[0].text).toMatch(
    /Still going[^]+Corner Café/,
  );
  expect(server.inbox.listMail({to: chat.otherAttendee.email})).toEqual([]);
});

it('attaches the calendar file to the mail of an approval', async () => {
  const plan = await createTestPlan(chat.host, {audience: 'approval'});
  await requestJoin(chat.attendee, plan);
  const sendMail = jest.spyOn(server.context.mailer, 'sendMail');

  await chat.host.fetchBody(endpoints.approveJoinRequest, getUserParams(plan, chat.attendee));

  await server.inbox.waitForMail({to: chat.attendee.email});
  const [mail] = sendMail.mock.calls.find(([{to}]) => to === chat.attendee.email)!;
  expect(mail.attachments).toMatchObject([
    {filename: 'plan.ics', content: expect.stringContaining(`UID:${plan.id}`)},
  ]);
});

describe('sendJoinConfirmationMail', () => {
  const confirmJoin = (context = server.context) =>
    sendJoinConfirmationMail(context, {
      ...chat.params,
      userId: chat.attendee.id,
      calendarFile: 'BEGIN:VCALENDAR',
    });

  it('sends one mail with the place and the calendar file, also after a failure and a double tap', async () => {
    const sendMail = jest
      .fn(server.context.mailer.sendMail)
      .mockRejectedValueOnce(new Error('421'));
    const context = {...server.context, mailer: {sendMail}};
    await expect(confirmJoin(context)).rejects.toThrow('421');

    await Promise.all([confirmJoin(context), confirmJoin(context)]);

    expect(server.inbox.listMail({to: chat.attendee.email})).toMatchObject([
      {subject: `You’re going: ${chat.plan.pitch}`, text: expect.stringContaining('Corner Café')},
    ]);
    expect(sendMail.mock.lastCall![0].attachments).toMatchObject([{content: 'BEGIN:VCALENDAR'}]);
  });

  it.each([
    ['has left', () => chat.attendee.fetchBody(endpoints.leavePlan, {params: chat.params})],
    [
      'has mail turned off',
      () =>
        chat.attendee.fetchBody(endpoints.updateCurrentUser, {
          body: {notificationSettings: {email: false}},
        }),
    ],
  ])('sends nothing to a user who %s', async (_name, applyChange) => {
    await applyChange();
    await confirmJoin();
    expect(server.inbox.listMail({to: chat.attendee.email})).toEqual([]);
  });
});
