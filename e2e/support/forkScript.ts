import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Runs a script of `processes/` under tsx, as the server itself is run. */
export function forkScript(fileName: string, args: string[]) {
  const child = fork(new URL(`processes/${fileName}`, import.meta.url), args, {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  child.stdout?.on('data', chunk => process.stdout.write(chunk));
  return {child, exitCode: once(child, 'exit').then(([code]) => code)};
}
