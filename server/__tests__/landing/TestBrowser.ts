import {randomUUID} from 'node:crypto';
import {extractSignInCode} from '../../../dev/launcher/mailInbox';
import type {TestServer} from '../support';

const ENTITIES = {'&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'"};

function decodeEntities(text: string) {
  return text.replace(/&[#\w]+;/g, entity => ENTITIES[entity] ?? ' ');
}

/** A browser without scripts: it keeps cookies, follows redirects and submits the page's forms. */
export class TestBrowser {
  readonly cookies = new Map<string, string>();
  page = {status: 0, url: '', headers: {} as Record<string, unknown>, body: '', text: ''};

  constructor(
    private readonly server: TestServer,
    private readonly headers = {},
  ) {}

  open(url: string) {
    return this.navigate('GET', url);
  }

  /** Returns the first form with `intent`, as a browser would submit it unchanged. */
  getForm(intent: string) {
    const [markup, action] =
      [...this.page.body.matchAll(/<form[^>]*action="(.*?)".*?<\/form>/gs)].find(([form]) =>
        form.includes(`name="intent" value="${intent}"`),
      ) ?? [];
    if (!markup) throw new Error(`No form with intent ${intent} in: ${this.page.text}`);
    const inputs = markup.matchAll(/<input[^>]*name="(\w+)"[^>]*value="([^"]*)"/g);
    const values = Array.from(inputs, ([, name, value]) => [name, decodeEntities(value)]);
    return {action: decodeEntities(action), values: Object.fromEntries(values)};
  }

  postForm({action, values}, changes = {}, headers = {origin: this.server.url} as object) {
    return this.navigate('POST', action, {
      headers: {'content-type': 'application/x-www-form-urlencoded', ...headers},
      body: new URLSearchParams({...values, ...changes}).toString(),
    });
  }

  submitForm(intent: string, values = {}) {
    return this.postForm(this.getForm(intent), values);
  }

  /** Submits the page's first sign-in form, and returns the mailed code. */
  async requestCode(values: Record<string, string>) {
    const afterId = this.server.inbox.getLatestId();
    await this.submitForm('requestCode', values);
    const mails = this.server.inbox.listMail({to: values.email, afterId});
    return extractSignInCode(mails.find(({subject}) => /\d{6}/.test(subject)));
  }

  async signIn(values: Record<string, string>) {
    return this.submitForm('verifyCode', {code: await this.requestCode(values)});
  }

  private async navigate(
    method,
    url,
    {headers = {}, body = undefined} = {},
  ): Promise<typeof this.page> {
    const cookie = Array.from(this.cookies, entry => entry.join('=')).join('; ');
    const response = await this.server.guest.sendRequest(method, url, {
      headers: {...this.headers, ...headers, cookie},
      body,
    });
    for (const header of [response.headers['set-cookie'] ?? []].flat()) {
      const [name, value] = header.split(/[=;]/);
      if (value) this.cookies.set(name, value);
      else this.cookies.delete(name);
    }
    if (response.headers.location) return this.navigate('GET', response.headers.location);
    const markup = response.body as string;
    const main = /<main>.*<\/main>/s.exec(markup)?.[0] ?? '';
    const text = decodeEntities(main.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));
    return (this.page = {
      status: response.status,
      url,
      headers: response.headers,
      body: markup,
      text,
    });
  }
}

export async function signInBrowser(server: TestServer, {email}: {email: string}) {
  const browser = new TestBrowser(server);
  await browser.open(`/p/${randomUUID()}`);
  await browser.signIn({email});
  return browser;
}
