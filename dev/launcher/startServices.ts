import path from 'node:path';
import {migrateDatabase} from '../../server/src/migrateDatabase';
import {seedDemoData} from '../demo/seedDemoData';
import {TEST_LOGINS} from '../demo/testLogins';
import {PREVIEW_PATH} from '../preview/urls';
import {CERTIFICATE_FILE_NAMES} from './certificate';
import {hasDisplay, openChromium} from './chromium';
import {createDevServer, type DevServerOptions} from './devServer';
import {getCertificateDirectory} from './paths';
import {registerLivePreview} from './previewPages';
import {readSetting} from './settings';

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

/** Starts the server, the preview and the browser, and returns the function that stops them. */
export async function startServices(
  options: DevServerOptions,
  hasDemoData: boolean,
): Promise<() => Promise<void>> {
  const {databaseUrl, host, dataDirectory} = options;
  console.log('Migrating (the first start also loads the city index)…');
  await migrateDatabase(databaseUrl);
  console.log('Preparing the certificate, the mail inbox and the map…');
  const server = await createDevServer(options);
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
