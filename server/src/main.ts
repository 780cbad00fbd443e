import {SECOND_MS} from '@nowish/contract';
import {createServer} from './app';
import {runCommand} from './cli/runCommand';
import {loadConfig} from './config';
import {createDependencies} from './dependencies';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay registered, because npm and a terminal can each deliver the same signal.
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

runCommand(async () => {
  const server = await createServer(createDependencies(loadConfig(process.env)));
  const shutdownSignal = waitForShutdownSignal();
  await server.start();
  const {logger} = server.context;
  logger.info({signal: await shutdownSignal}, 'Shutting down');
  // A connection to a dependency that has stopped responding may never finish closing.
  setTimeout(() => {
    logger.fatal({timeoutMs: SHUTDOWN_TIMEOUT_MS}, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
});
