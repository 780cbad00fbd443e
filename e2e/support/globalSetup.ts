import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
} from '../../dev/launcher/databaseUrl';
import {forkScript} from './forkScript';

/** Builds the preview and the template database that every worker's server starts from. */
export default async function setUpRun() {
  if (process.env.E2E_URL) return;
  const templateUrl = await createTemporaryDatabase('nowish_e2e');
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'nowish-e2e-'));
  const previewDirectory = path.join(runDirectory, 'preview');
  Object.assign(process.env, {
    E2E_TEMPLATE_NAME: getDatabaseName(templateUrl),
    E2E_RUN_DIRECTORY: runDirectory,
    E2E_PREVIEW_DIRECTORY: previewDirectory,
  });

  async function tearDownRun() {
    await dropDatabase(templateUrl);
    await rm(runDirectory, {recursive: true, force: true});
  }

  const exitCode = await forkScript('prepareRun.ts', [templateUrl, previewDirectory]).exitCode;
  if (exitCode === 0) return tearDownRun;
  await tearDownRun();
  throw new Error(`prepareRun.ts exited with code ${exitCode}`);
}
