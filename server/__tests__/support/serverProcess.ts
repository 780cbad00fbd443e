import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {TestClient} from './TestClient';
import type {TestServer} from './testServer';
import {waitUntil} from './utils';

export const SERVER_DIRECTORY = path.join(__dirname, '../..');
const START_TIMEOUT_MS = 50_000;

interface ProcessOptions {
  /** Overrides environment variables. */
  environment?: Record<string, string>;
  command?: string[];
  directory?: string;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry point on the database, media directory and inbox of `server`. */
export function spawnServer(server: TestServer, options: ProcessOptions = {}) {
  const {command = [process.execPath, '--import', 'tsx', 'src/main.ts']} = options;
  const child = spawn(command[0], command.slice(1), {
    cwd: options.directory ?? SERVER_DIRECTORY,
    env: {...process.env, ...server.environment, ...options.environment},
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    child,
    output,
    exitCode,
    waitForUrl: () =>
      waitUntil(() => {
        if (child.exitCode !== null) throw new Error(`The server exited: ${output.stderr}`);
        return /https:\/\/127\.0\.0\.1:\d+/.exec(output.stdout)?.[0];
      }, START_TIMEOUT_MS),
    /** Resolves with the exit code. */
    stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Waits until the process listens. Pass `instance` to `createDevice` for a client of it. */
export async function startServerProcess(server: TestServer, options?: ProcessOptions) {
  const serverProcess = spawnServer(server, options);
  const url = await serverProcess.waitForUrl().catch(async error => {
    await serverProcess.stopProcess('SIGKILL');
    throw error;
  });
  const instance: TestServer = {...server, url};
  instance.guest = new TestClient(instance);
  return {...serverProcess, instance};
}

/** Runs an operator command with the settings of `server`, until it exits. */
export async function runAdminCommand(server: TestServer, ...args: string[]) {
  const {output, exitCode} = spawnServer(server, {
    command: [process.execPath, '--import', 'tsx', 'src/cli/admin.ts', ...args],
  });
  return {exitCode: await exitCode, ...output};
}
