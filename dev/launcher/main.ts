import path from 'node:path';
import {migrateDatabase} from '../../server/src/db/migrate';
import {seedDemoData} from '../demo/seedDemoData';
import {TEST_LOGINS} from '../demo/testLogins';
import {PREVIEW_PATH} from '../preview/urls';
import {CERTIFICATE_FILE_NAMES} from './certificate';
import {hasDisplay, openChromium} from './chromium';
import {getDatabaseName, getDatabaseUrl} from './databaseUrl';
import {claimDatabase} from './devDatabase';
import {createDevServer} from './devServer';
import {LaunchError} from './LaunchError';
import {getCertificateDirectory} from './paths';
import {findAvailablePort} from './port';
import {registerLivePreview} from './previewPages';
import {readDataDirectory, readHost, readPort, readSetting} from './settings';

function formatTestLogins(): string {
  const lines = TEST_LOGINS.map(({email, description}) => `  ${email.padEnd(22)}${description}`);
  return [
    'Test logins (one click in the preview, where the mailed codes also appear):',
    ...lines,
  ].join('\n');
}

function formatSummary(previewUrl: string, hasDemoData: boolean, dataDirectory: string): string {
  const caPath = path.join(getCertificateDirectory(dataDirectory), CERTIFICATE_FILE_NAMES.ca);
  return `
Nowish is running at ${previewUrl}

${hasDemoData ? formatTestLogins() : 'The database already has accounts, so no demo data or test logins were added.'}

The certificate was generated on this machine, and only the Chromium window that this command
opens trusts it. Another browser warns that the connection is not private: choose Advanced and
proceed, or trust ${caPath}.

Press Ctrl-C to stop.`;
}

/** Starts everything, and returns the function that stops it. */
async function launch(): Promise<() => Promise<void>> {
  const host = readHost();
  const dataDirectory = readDataDirectory();
  const databaseUrl = getDatabaseUrl();
  const port = await findAvailablePort(host, readPort());

  console.log(`Connecting to database ${getDatabaseName(databaseUrl)}…`);
  const hasDemoData = await claimDatabase(databaseUrl);
  console.log('Migrating (the first start also loads the city index)…');
  await migrateDatabase(databaseUrl);
  console.log('Preparing the certificate, the mail inbox and the map…');
  const server = await createDevServer({databaseUrl, host, port, dataDirectory});
  if (hasDemoData) {
    console.log('Renewing the demo data…');
    await seedDemoData(server.config, server.certificate.ca);
  }
  console.log('Starting the server and the preview…');
  await registerLivePreview(server.app, host, path.join(dataDirectory, 'vite'));
  await server.start();

  const previewUrl = server.config.publicUrl + PREVIEW_PATH;
  console.log(formatSummary(previewUrl, hasDemoData, dataDirectory));
  const browser =
    hasDisplay() && readSetting('BROWSER') !== 'none'
      ? openChromium(previewUrl, server.certificate.cert, path.join(dataDirectory, 'chromium'))
      : null;
  return async () => {
    browser?.kill();
    await server.close();
  };
}

// The listeners stay registered, because npm and the terminal each deliver the signal.
const stopSignal = new Promise<null>(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(null));
});

try {
  const stop = await Promise.race([launch(), stopSignal]);
  await stopSignal;
  await stop?.();
  console.log('\nStopped.');
  process.exit(0);
} catch (error) {
  console.error(error instanceof LaunchError ? `\n${error.message}\n` : error);
  process.exit(1);
}
