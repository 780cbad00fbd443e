import {endpoints, MINUTE_MS} from '@nowish/contract';
import {createTestChat, removeAttendee} from '../chat/chatFixture';
import {TestBrowser} from '../landing/TestBrowser';
import {runJob, setUpTestServer} from '../support';
import {flushChatNotifications} from './notificationRequests';

const server = setUpTestServer();
const PLACE = {name: 'Secret Garden', lat: -34.9, lng: -56.2};
let chat: Awaited<ReturnType<typeof createTestChat>>;

beforeEach(async () => {
  chat = await createTestChat(server);
});

/** Sends the attendee's due mail, and returns its subject and the path of its link to the plan. */
async function receiveMail() {
  await flushChatNotifications(server);
  server.clock.advance(2 * MINUTE_MS);
  await runJob(server, 'send-notification-mail');
  const [{subject, text}] = server.inbox.listMail({to: chat.attendee.email});
  return {subject, path: /\/p\/\S+/.exec(text)?.[0]};
}

it.each<[string, () => Promise<unknown>, RegExp]>([
  [
    'Plan cancelled',
    () => chat.host.fetchBody(endpoints.cancelPlan, {params: chat.params}),
    /cancelled/i,
  ],
  ['New messages', () => chat.hostSocket.sendText(chat.plan, 'We moved inside'), /We moved inside/],
  [
    'Plan changed',
    () => chat.host.fetchBody(endpoints.updatePlan, {params: chat.params, body: {place: PLACE}}),
    /Secret Garden/,
  ],
])(
  'links "%s" to a page that shows it, only after signing in',
  async (expectedSubject, applyChange, expectedText) => {
    await applyChange();
    const {subject, path} = await receiveMail();
    const browser = new TestBrowser(server);

    const signedOutPage = await browser.open(path!);
    const page = await browser.signIn({email: chat.attendee.email});

    expect(subject).toContain(expectedSubject);
    expect(signedOutPage.text).not.toMatch(expectedText);
    expect(signedOutPage.text).not.toMatch(/invited/i);
    expect(page.text).toMatch(expectedText);
  },
);

it('has no link to the plan in the mail of a removal', async () => {
  await removeAttendee(chat.host, chat.plan, chat.attendee);
  expect(await receiveMail()).toEqual({subject: 'Plan no longer available', path: undefined});
});
