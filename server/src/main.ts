import {createServer} from './app';
import {runCommand} from './cli/runCommand';
import {loadConfig} from './config';
import {createDependencies} from './dependencies';

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay registered, because npm and a terminal can each deliver the same signal.
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

runCommand(async () => {
  const server = await createServer(createDependencies(loadConfig(process.env)));
  const shutdownSignal = waitForShutdownSignal();
  await server.start();
  server.context.logger.info({signal: await shutdownSignal}, 'Shutting down');
  await server.close();
});
