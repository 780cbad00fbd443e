import {spawn, type ChildProcess} from 'node:child_process';
import which from 'which';
import {getSpkiFingerprint} from './certificate';
import {readSetting} from './settings';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const CHROMIUM_MISSING_MESSAGE =
  'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.';

export function findChromium(): string | null {
  const configuredPath = readSetting('CHROMIUM_PATH');
  for (const command of configuredPath ? [configuredPath] : CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, {nothrow: true});
    if (executablePath) return executablePath;
  }
  return null;
}

/** Returns the flags that trust `certificatePem`, and no other untrusted certificate. */
export function getChromiumFlags(certificatePem: string): string[] {
  return [
    `--ignore-certificate-errors-spki-list=${getSpkiFingerprint(certificatePem)}`,
    '--no-first-run',
    '--no-default-browser-check',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
  ];
}

export function hasDisplay(): boolean {
  return (
    process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY)
  );
}

/** Opens `url` in a separate profile, so that the developer's own browser is unaffected. */
export function openChromium(
  url: string,
  certificatePem: string,
  profileDirectory: string,
): ChildProcess | null {
  const executablePath = findChromium();
  if (!executablePath) {
    console.log(CHROMIUM_MISSING_MESSAGE);
    return null;
  }
  const flags = [
    ...getChromiumFlags(certificatePem),
    `--user-data-dir=${profileDirectory}`,
    '--window-size=1440,1000',
    // Hides the warning bar about the certificate flag.
    '--test-type',
    // Chromium rejects to start its sandbox as root.
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
  ];
  return spawn(executablePath, [...flags, url], {stdio: 'ignore'}).on('error', error =>
    console.log(`Cannot start ${executablePath}: ${error.message}`),
  );
}
