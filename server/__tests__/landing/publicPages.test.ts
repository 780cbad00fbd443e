import {hash, randomUUID} from 'node:crypto';
import {endpoints, LEGAL_DOCUMENT_IDS} from '@nowish/contract';
import escapeHtml from 'escape-html';
import {extractSignInCode} from '../../../dev/launcher/mailInbox';
import {createTestPlan, createTestUser, setUpTestServer, startTestInstance} from '../support';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = setUpTestServer({
  environment: {
    OPERATOR_NAME: 'Plans <b>&</b> Co',
    SUPPORT_EMAIL: 'help@example.com',
    APP_STORE_URL: 'https://apple.example.com/app/id1',
    PLAY_STORE_URL: 'https://play.example.com/details?id=app.nowish&hl="en"',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  },
});

async function fetchPage(path: string, instance = server) {
  return (await instance.guest.sendRequest('GET', path)).body as string;
}

function removeIds(page: string) {
  return page.replace(/[\da-f-]{36}/g, '');
}

function submitForm(path: string, values: Record<string, string>) {
  return server.guest.sendRequest('POST', path, {
    headers: {'content-type': 'application/x-www-form-urlencoded'},
    body: new URLSearchParams(values).toString(),
  });
}

it.each([
  '/',
  '/terms',
  '/privacy',
  '/safety',
  '/delete-account',
  '/p/00000000-0000-4000-8000-000000000000',
])(
  'serves %s in the request language, under a policy that allows only its stylesheet',
  async path => {
    const {status, headers, body} = await server.guest.sendRequest('GET', path, {
      headers: {'accept-language': 'pt-BR,en;q=0.8'},
    });

    const stylesheetHash = hash('sha256', /<style>(.*)<\/style>/s.exec(body)[1], 'base64');
    expect(status).toBe(200);
    expect(headers['content-security-policy']).toContain(
      `default-src 'none'; style-src 'sha256-${stylesheetHash}';`,
    );
    expect(body).toContain('<html lang="pt">');
    expect(body).not.toMatch(/\{\{|\$<|undefined|&lt;(a|p|div)\b/);
  },
);

it.each(LEGAL_DOCUMENT_IDS)(
  'serves the same %s text as a page and through the API',
  async documentId => {
    const {sections} = await server.guest.fetchBody(endpoints.getLegalDocument, {
      params: {documentId},
    });
    const paragraphs = sections.flatMap(section => section.paragraphs);

    const page = await fetchPage(`/${documentId}`);

    expect(paragraphs.join()).toContain('help@example.com');
    for (const paragraph of paragraphs) expect(page).toContain(escapeHtml(paragraph));
  },
);

it('escapes configured values in pages, and returns them unchanged from the API', async () => {
  expect(await fetchPage('/terms')).toContain('Plans &lt;b&gt;&amp;&lt;/b&gt; Co');
  expect(await fetchPage('/')).toContain('details?id=app.nowish&amp;hl=&quot;en&quot;"');
  expect(await server.guest.fetchBody(endpoints.getOperator)).toEqual({
    name: 'Plans <b>&</b> Co',
    supportEmail: 'help@example.com',
  });
});

describe('GET /p/:planId', () => {
  it('links to the app and the stores, and is the same whether or not the plan exists', async () => {
    const plan = await createTestPlan(await createTestUser(server));
    const unknownId = randomUUID();

    const page = await fetchPage(`/p/${plan.id}`);

    expect(page).toContain(`href="nowish://plans/${plan.id}"`);
    expect(page).toContain('href="https://apple.example.com/app/id1"');
    expect(removeIds(page)).toBe(removeIds(await fetchPage(`/p/${unknownId}`)));
  });

  it('returns a 404 page for a malformed id', async () => {
    const {status, body} = await server.guest.sendRequest('GET', '/p/%22%3E%3Cscript%3E');

    expect(status).toBe(404);
    expect(body).toContain('This is no longer available');
    expect(body).not.toContain('<script>');
  });
});

describe('association files', () => {
  it('name the configured apps', async () => {
    expect(await fetchPage('/.well-known/apple-app-site-association')).toEqual({
      applinks: {
        details: [
          {
            appIDs: ['ABCDE12345.app.nowish'],
            components: [{'/': '/p/*'}, {'/': '/i/*'}, {'/': '/g/*'}],
          },
        ],
      },
    });
    expect(await fetchPage('/.well-known/assetlinks.json')).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.nowish',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  it('name no app, and pages link to no store, without configuration', async () => {
    const instance = await startTestInstance(server, {
      environment: {
        APPLE_TEAM_ID: '',
        ANDROID_CERT_FINGERPRINTS: '',
        APP_STORE_URL: '',
        PLAY_STORE_URL: '',
      },
    });
    try {
      expect(await fetchPage('/.well-known/apple-app-site-association', instance)).toEqual({
        applinks: {details: []},
      });
      expect(await fetchPage('/.well-known/assetlinks.json', instance)).toEqual([]);
      expect(await fetchPage('/', instance)).not.toContain('Get it on');
    } finally {
      await instance.close();
    }
  });
});

describe('account deletion page', () => {
  const getLatestCode = () => extractSignInCode(server.inbox.listMail().at(-1));

  async function requestCode(email: string) {
    const {body} = await submitForm('/delete-account', {email});
    const challengeId = /name="challengeId" value="(.+?)"/.exec(body)[1];
    return {challengeId, code: getLatestCode(), page: removeIds(body.replaceAll(email, ''))};
  }

  it('deletes the account after the correct code only, and confirms each repetition', async () => {
    const user = await createTestUser(server, {email: 'ava@example.com'});
    const {challengeId, code} = await requestCode(' Ava@Example.com ');
    const submitCode = (value: string) =>
      submitForm('/delete-account/confirm', {challengeId, code: value});

    expect(await submitCode(code === '000000' ? '000001' : '000000')).toMatchObject({
      status: 400,
      body: expect.stringContaining(challengeId),
    });
    expect((await user.call(endpoints.getCurrentUser)).status).toBe(200);

    const responses = await Promise.all(
      [code, `${code.slice(0, 3)} ${code.slice(3)}`].map(submitCode),
    );
    responses.push(await submitCode(code));

    for (const {body} of responses) expect(body).toContain('Your account is deleted');
    expect((await user.call(endpoints.getCurrentUser)).status).toBe(401);
  });

  it('shows the address, mails one code for a reloaded form, and states the wait at the limit', async () => {
    const values = {email: 'reload@example.com', clientId: randomUUID()};
    await submitForm('/delete-account', values);

    expect((await submitForm('/delete-account', values)).body).toContain(`>${values.email}<`);
    expect(server.inbox.listMail({to: values.email})).toHaveLength(1);

    for (let count = 1; count < 10; count += 1) await requestCode(values.email);
    expect((await submitForm('/delete-account', {email: values.email})).body).toContain(
      'in 60 minutes',
    );
  });

  it('reveals that an address has no account only after its code is verified', async () => {
    const existingAccount = await requestCode((await createTestUser(server)).email);
    const {page, ...verification} = await requestCode('unknown@example.com');

    expect(page).toBe(existingAccount.page);
    expect((await submitForm('/delete-account/confirm', verification)).body).toContain(
      'no account to delete',
    );
  });

  it('rejects a sign-in code', async () => {
    const {email} = await createTestUser(server);
    const {challengeId} = await server.guest.fetchBody(endpoints.startAuth, {
      body: {email, intent: 'signIn'},
    });

    const {status} = await submitForm('/delete-account/confirm', {
      challengeId,
      code: getLatestCode(),
    });

    expect(status).toBe(400);
  });

  it('shows an invalid address again, escaped, beside its error', async () => {
    const {status, body} = await submitForm('/delete-account', {email: '"><script>'});

    expect(status).toBe(400);
    expect(body).toContain('value="&quot;&gt;&lt;script&gt;"');
    expect(body).toContain('Enter a valid email address');
  });
});
