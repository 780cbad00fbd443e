import {randomUUID} from 'node:crypto';
import {DAY_MS, endpoints, HOUR_MS, LANGUAGES} from '@nowish/contract';
import sharp from 'sharp';
import {generateEmail} from '../auth/authFlow';
import {createTestPlan, createTestUser, runJob, setUpTestServer} from '../support';
import {signInBrowser, TestBrowser} from './TestBrowser';

const server = setUpTestServer();

async function openInvitation(options = {}) {
  const host = await createTestUser(server, {displayName: 'Sofi M'});
  const attendee = await createTestUser(server, {displayName: 'Tom W'});
  const plan = await createTestPlan(host, {
    attendees: options.audience ? [] : [attendee],
    ...options,
  });
  const params = {planId: plan.id};
  const {url} = await host.fetchBody(endpoints.createPlanLink, {params});
  const browser = new TestBrowser(server);
  const page = await browser.open(url);
  const visitor = {displayName: 'Emma L', email: generateEmail()};
  const getPlan = () => host.fetchBody(endpoints.getPlan, {params});
  return {host, attendee, plan, params, url, browser, page, visitor, getPlan};
}

describe('signed out', () => {
  it('shows the plan and its town, and neither the place nor other attendees', async () => {
    const {page, plan} = await openInvitation({details: '$150 each', minimumCount: 4});

    for (const text of [
      plan.pitch,
      'Hosted by Sofi M',
      '$150 each',
      '2 more needed',
      'Join Sofi and 1 other',
      '18 or older',
    ])
      expect(page.text).toContain(text);
    expect(page.body).not.toMatch(/Corner Café|Tom W|34\.90|56\.19/);
    expect(page.body).toContain('<meta name="robots" content="noindex" />');
    expect(page.headers['referrer-policy']).toBe('same-origin');
    expect(page.headers['set-cookie']).toBeUndefined();
  });

  it('has Open Graph tags with the pitch, the local time and an image for a plan without a cover', async () => {
    const {page, plan} = await openInvitation();
    const getTag = name => new RegExp(`"og:${name}" content="(.*?)"`).exec(page.body)[1];
    const time = new Date(plan.startAt).toLocaleTimeString('en-GB', {
      timeZone: plan.timeZone,
      timeStyle: 'short',
    });

    const {bytes} = await server.guest.sendRequest('GET', getTag('image'));

    expect(getTag('title')).toBe(plan.pitch);
    expect(getTag('description')).toContain(time);
    expect(await sharp(bytes).metadata()).toMatchObject({format: 'png', width: 1200, height: 630});
  });

  it('opens a link with trailing punctuation, in each language', async () => {
    const {url, plan} = await openInvitation();

    for (const [index, suffix] of ['/', '.', ')', ').', '/)', '%E2%80%A6'].entries()) {
      const language = LANGUAGES[index % LANGUAGES.length];
      const {body, text} = await new TestBrowser(server, {'accept-language': language}).open(
        url + suffix,
      );
      expect(text).toContain(plan.pitch);
      expect(text).not.toMatch(/\{\{|undefined|Page\.|page\.\w/);
      expect(body).toContain(`<html lang="${language}">`);
    }
  });

  it('says that a plan was cancelled or has ended, and hides it 24 hours after the end', async () => {
    const [cancelled, ended] = [await openInvitation(), await openInvitation()];
    await cancelled.host.fetchBody(endpoints.cancelPlan, {params: cancelled.params});
    server.clock.advance(3 * HOUR_MS);

    expect((await ended.browser.open(cancelled.url)).text).toContain('This plan was cancelled');
    expect((await ended.browser.open(ended.url)).text).toContain('This plan has ended');
    expect(ended.browser.page.body).not.toContain('<form');
    server.clock.advance(DAY_MS);
    expect((await ended.browser.open(ended.url)).status).toBe(404);
  });

  it('keeps the input beside its error, and mails no code for it or for a reset link', async () => {
    const {browser, visitor, host, params} = await openInvitation();

    const {status, text} = await browser.submitForm('requestCode', {...visitor, displayName: 'E'});
    expect({status, text}).toEqual({status: 400, text: expect.stringContaining('Your name needs')});
    expect(browser.getForm('requestCode').values).toMatchObject({...visitor, displayName: 'E'});

    await host.fetchBody(endpoints.resetPlanLink, {params});
    expect((await browser.submitForm('requestCode', visitor)).status).toBe(404);
    expect(server.inbox.listMail({to: visitor.email})).toEqual([]);
  });
});

describe('joining', () => {
  it('creates the account, takes the seats and mails one confirmation', async () => {
    const {browser, visitor, plan, getPlan} = await openInvitation({
      audience: 'invite',
      maxGuestCount: 2,
    });

    const {url, text} = await browser.signIn({...visitor, guestCount: '2'});
    await runJob(server, 'send-join-confirmation');

    expect(url).toContain(`/p/${plan.id}`);
    expect(text).toMatch(/You’re in, Emma!.*Corner Café.*Directions.*Add to calendar.*\+2 guests/);
    expect((await getPlan()).goingCount).toBe(4);
    const [, confirmation, ...otherMails] = server.inbox.listMail({to: visitor.email});
    expect(confirmation.text).toContain(`/p/${plan.id}`);
    expect(otherMails).toEqual([]);
  });

  it('signs in to an existing account without renaming it or dropping its guests', async () => {
    const {browser, attendee, params, getPlan} = await openInvitation({maxGuestCount: 1});
    await attendee.fetchBody(endpoints.joinPlan, {params, body: {guestCount: 1}});

    const {text} = await browser.signIn({
      displayName: 'Other Name',
      email: attendee.email,
      guestCount: '',
    });

    expect(text).toContain('You’re in, Tom!');
    expect((await getPlan()).goingCount).toBe(3);
  });

  it('takes one tap with a session, and changes nothing on GET', async () => {
    const {url, getPlan} = await openInvitation();
    const browser = await signInBrowser(server, await createTestUser(server));

    await browser.open(url);
    expect((await getPlan()).goingCount).toBe(2);

    expect((await browser.submitForm('join')).text).toContain('You’re in');
    expect((await browser.open(url)).text).toContain('You’re in');
  });

  it('sends one code and makes one session after double taps, for that browser only', async () => {
    const {browser, visitor, getPlan} = await openInvitation();
    const firstForm = browser.getForm('requestCode');
    await Promise.all([browser.postForm(firstForm, visitor), browser.postForm(firstForm, visitor)]);
    const mails = server.inbox.listMail({to: visitor.email});
    const codeForm = browser.getForm('verifyCode');
    const values = {code: mails[0].subject.slice(0, 6)};

    const pages = await Promise.all([
      browser.postForm(codeForm, values),
      browser.postForm(codeForm, values),
    ]);

    expect(mails).toHaveLength(1);
    for (const {text} of pages) expect(text).toContain('You’re in');
    const {attendees} = await getPlan();
    const sessions = server.database
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', attendees[2].id);
    expect(await sessions.execute()).toHaveLength(1);
    expect((await new TestBrowser(server).postForm(codeForm, values)).text).toContain(
      'already used',
    );

    await browser.submitForm('leave');
    await browser.postForm(codeForm, values);
    expect((await getPlan()).goingCount).toBe(2);
  });

  it('says why the code form is missing in a browser that rejects cookies', async () => {
    const {browser, visitor} = await openInvitation();
    jest.spyOn(browser.cookies, 'set').mockReturnThis();

    expect((await browser.submitForm('requestCode', visitor)).text).toContain('blocks cookies');
  });

  it('reopens at the code form, and names a code from the earlier mail', async () => {
    const {browser, visitor, url} = await openInvitation();
    const earlierCode = await browser.requestCode(visitor);
    expect((await browser.open(url)).text).toContain(visitor.email);
    server.clock.advance(1000);
    const code = await browser.requestCode({email: visitor.email});

    expect((await browser.submitForm('verifyCode', {code: earlierCode})).text).toContain(
      'earlier email',
    );
    expect((await browser.submitForm('verifyCode', {code})).text).toContain('You’re in, Emma!');
  });

  it('says that the plan filled up during sign-in, and then sets a capacity alert', async () => {
    const {browser, visitor, params} = await openInvitation({capacity: 3});
    const code = await browser.requestCode(visitor);
    await (await createTestUser(server)).fetchBody(endpoints.joinPlan, {params});

    const {status, text} = await browser.submitForm('verifyCode', {code});

    expect({status, text}).toEqual({status: 409, text: expect.stringContaining('just filled up')});
    expect((await browser.submitForm('createAlert')).text).toContain(
      'We’ll tell you if a spot opens',
    );
    expect((await browser.submitForm('deleteAlert')).text).toContain('Tell me if a spot opens');
  });

  it('takes no seat for a visitor who asked for an alert, if one opens during sign-in', async () => {
    const {browser, visitor, attendee, params, getPlan} = await openInvitation({capacity: 2});
    const code = await browser.requestCode(visitor);
    await attendee.fetchBody(endpoints.leavePlan, {params});

    const {text} = await browser.submitForm('verifyCode', {code});

    expect(text).toContain('Join Sofi');
    expect((await getPlan()).goingCount).toBe(1);
  });

  it('asks with a note, and shows the place only after the approval', async () => {
    const {browser, visitor, host, plan, url} = await openInvitation({audience: 'approval'});

    const waitingPage = await browser.signIn({...visitor, note: 'New in town'});
    expect(waitingPage.text).toContain('Waiting for the host');
    expect(waitingPage.body).not.toContain('Corner Café');
    expect((await browser.open(`/p/${plan.id}/calendar.ics`)).body).not.toContain('Corner Café');

    await browser.open(url);
    await browser.submitForm('withdraw');
    await browser.submitForm('join', {note: 'Still keen'});
    const hostBrowser = await signInBrowser(server, host);
    expect((await hostBrowser.open(url)).text).toContain('Still keen');
    await hostBrowser.submitForm('approve');
    expect((await browser.open(url)).text).toContain('Corner Café');
  });
});

it('offers Join to a requester who has since joined the group of the plan', async () => {
  const owner = await createTestUser(server);
  const {id: groupId} = await owner.fetchBody(endpoints.createGroup, {
    body: {clientId: randomUUID(), name: 'Regulars'},
  });
  const {id: planId} = await createTestPlan(owner, {groupId, audience: 'approval'});
  const browser = await signInBrowser(server, await createTestUser(server));
  await browser.open(`/p/${planId}`);
  expect((await browser.submitForm('join')).text).toContain('Waiting for the host');
  await browser.open((await owner.fetchBody(endpoints.createGroupLink, {params: {groupId}})).url);
  await browser.submitForm('join');

  await browser.open(`/p/${planId}`);

  expect((await browser.submitForm('join')).text).toContain('You’re in');
});

it('lets a link holder report an invite-only plan without joining', async () => {
  const {browser, url, visitor, plan, getPlan} = await openInvitation({audience: 'invite'});
  await browser.open(`${url}?step=report`);
  expect((await browser.signIn({email: visitor.email})).text).toContain('no Nowish profile');
  await browser.submitForm('verifyCode', {displayName: visitor.displayName});

  const {text} = await browser.submitForm('report', {target: `plan:${plan.id}`, reason: 'A scam'});

  expect(text).toContain('moderators will look');
  expect((await getPlan()).goingCount).toBe(1);
  const reports = server.database
    .selectFrom('reports')
    .select('id')
    .where('targetId', '=', plan.id);
  expect(await reports.execute()).toHaveLength(1);
});

it('joins a group, whose page lists its plans, mutes and leaves', async () => {
  const owner = await createTestUser(server);
  const body = {clientId: randomUUID(), name: 'Thursday football'};
  const params = {groupId: (await owner.fetchBody(endpoints.createGroup, {body})).id};
  const plan = await createTestPlan(owner, {...params, audience: 'invite'});
  const browser = new TestBrowser(server);
  expect((await browser.open(`/g/${params.groupId}`)).body).not.toContain(body.name);
  const invitation = await browser.open(
    (await owner.fetchBody(endpoints.createGroupLink, {params})).url,
  );
  expect(invitation.text).toContain(body.name);
  expect(invitation.body).not.toContain(plan.pitch);

  const {url, text} = await browser.signIn({displayName: 'Emma L', email: generateEmail()});

  expect(text).toContain(plan.pitch);
  expect((await browser.submitForm('mute')).text).toContain('Unmute');
  await browser.open(`/p/${plan.id}`);
  expect((await browser.submitForm('join')).text).toContain('You’re in');
  await browser.open(url);
  expect((await browser.submitForm('leave')).text).toContain('You’ve left this group');
  expect((await owner.fetchBody(endpoints.getGroup, {params})).memberCount).toBe(1);
});
