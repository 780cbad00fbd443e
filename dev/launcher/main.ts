import {getDatabaseName, getDatabaseUrl} from './databaseUrl';
import {claimDatabase} from './devDatabase';
import {LaunchError} from './LaunchError';
import {findAvailablePort} from './port';
import {readDataDirectory, readHost, readPort} from './settings';

async function launchDevServer(): Promise<() => Promise<void>> {
  const host = readHost();
  const dataDirectory = readDataDirectory();
  const databaseUrl = getDatabaseUrl();
  const port = await findAvailablePort(host, readPort());

  console.log(`Connecting to database ${getDatabaseName(databaseUrl)}…`);
  const hasDemoData = await claimDatabase(databaseUrl);
  // The server and Vite take seconds to load, so the checks above run first.
  const {startServices} = await import('./startServices');
  return startServices({databaseUrl, host, port, dataDirectory}, hasDemoData);
}

// The listeners stay registered, because npm and the terminal each deliver the signal.
const stopSignal = new Promise<null>(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(null));
});

try {
  const stop = await Promise.race([launchDevServer(), stopSignal]);
  await stopSignal;
  await stop?.();
  console.log('\nStopped.');
  process.exit(0);
} catch (error) {
  console.error(error instanceof LaunchError ? `\n${error.message}\n` : error);
  process.exit(1);
}
