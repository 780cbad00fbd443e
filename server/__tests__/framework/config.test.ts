import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {loadConfig, loadDatabaseUrl, loadMailConfig} from '../../src/config';

function getInvalidVariableNames(environment: Record<string, string>) {
  try {
    loadConfig(environment);
    return [];
  } catch (error) {
    return (error as Error).message.match(/(?<=^ {2})\w+/gm);
  }
}

it('names every missing or empty required variable in one error', () => {
  expect(getInvalidVariableNames({SECRET_KEY: '', PORT: ''})).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'TLS_CERT_FILE',
    'TLS_KEY_FILE',
    'SECRET_KEY',
  ]);
});

it.each([
  ['DATABASE_URL', 'postgresql://nowish@/nowish', 'mysql://localhost/nowish'],
  ['PUBLIC_URL', 'https://localhost:8443/', 'http://nowish.test'],
  ['SMTP_URL', 'smtps://user:password@mail.test', 'mail.test:25'],
  ['MAIL_FROM', 'Nowish <hello@nowish.test>', 'Nowish'],
  ['SECRET_KEY', 'a'.repeat(32), 'a'.repeat(31)],
  ['DATABASE_URL', 'postgres://db.test:5432/nowish?user=a@b', 'postgres://a:25/abc@db.test/nowish'],
  ['DATABASE_LISTENER_URL', 'postgres://db.test/nowish', 'db.test'],
  ['SIGN_UP_EMAIL_DOMAINS', 'Example.edu, @españa.example', 'ava@example.edu'],
  ['PORT', '443', '65536'],
  ['LOG_LEVEL', 'warn', 'verbose'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, ::1', 'true'],
])('accepts %s=%s and rejects %s', (name, validValue, invalidValue) => {
  expect(getInvalidVariableNames({[name]: validValue})).not.toContain(name);
  expect(getInvalidVariableNames({[name]: invalidValue})).toContain(name);
});

it('rejects a TLS file that is not PEM', () => {
  expect(() => loadConfig({TLS_KEY_FILE: __filename})).toThrow(
    'TLS_KEY_FILE: must be the path of a readable PEM file',
  );
});

it('requires only DATABASE_URL for commands', () => {
  expect(loadDatabaseUrl({DATABASE_URL: 'postgres://ava@/nowish'})).toBe('postgres://ava@/nowish');
  expect(() => loadDatabaseUrl({})).toThrow('DATABASE_URL: is required');
});

it.each(['25/abc', 'abc/25', '25/abc==', 'a#b', '25?b', '100%'])(
  'asks to percent-encode the SMTP password %s',
  password => {
    const getSmtpUrl = (text: string) => `smtp://mailer:${text}@relay.example`;

    expect(() => loadConfig({SMTP_URL: getSmtpUrl(password)})).toThrow(
      /SMTP_URL: .*percent-encode/,
    );
    expect(
      getInvalidVariableNames({SMTP_URL: getSmtpUrl(encodeURIComponent(password))}),
    ).not.toContain('SMTP_URL');
  },
);

describe('ENV_FILE', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'nowish-env-'));
  const ENV_FILE = path.join(directory, '.env');
  const content =
    '\ufeffPUBLIC_URL=https://nowish.test\r\n   \n  # Mail\nSMTP_URL=smtp://mail.test\n\tMAIL_FROM=a@nowish.test';

  afterAll(() => rmSync(directory, {recursive: true}));

  it('reads settings after a BOM, a line of spaces, an indented comment and a tab', () => {
    writeFileSync(ENV_FILE, content);

    expect(loadMailConfig({ENV_FILE})).toEqual({
      publicUrl: 'https://nowish.test',
      smtpUrl: 'smtp://mail.test',
      mailFrom: 'a@nowish.test',
    });
    expect(loadMailConfig({ENV_FILE, MAIL_FROM: 'b@nowish.test'}).mailFrom).toBe('b@nowish.test');
  });

  it('asks for UTF-8 when the file is UTF-16', () => {
    writeFileSync(ENV_FILE, content, 'utf16le');

    expect(() => loadMailConfig({ENV_FILE})).toThrow('Save it as UTF-8');
  });
});
