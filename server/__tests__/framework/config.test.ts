import {loadConfig, loadDatabaseUrl} from '../../src/config';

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
    'TLS_CERT_FILE',
    'TLS_KEY_FILE',
    'SMTP_URL',
    'MAIL_FROM',
    'SECRET_KEY',
  ]);
});

it.each([
  ['DATABASE_URL', 'postgresql://nowish@/nowish', 'mysql://localhost/nowish'],
  ['PUBLIC_URL', 'https://localhost:8443/', 'http://nowish.test'],
  ['SMTP_URL', 'smtps://user:password@mail.test', 'mail.test:25'],
  ['MAIL_FROM', 'Nowish <hello@nowish.test>', 'Nowish'],
  ['SECRET_KEY', 'a'.repeat(32), 'a'.repeat(31)],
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
  expect(loadDatabaseUrl({DATABASE_URL: 'postgres:///nowish'})).toBe('postgres:///nowish');
  expect(() => loadDatabaseUrl({})).toThrow('DATABASE_URL: is required');
});
