import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
} from '../../dev/launcher/databaseUrl';
import {buildPreview} from '../../dev/launcher/previewPages';
import {forkScript} from './forkScript';

async function prepareTemplate(templateUrl: string) {
  process.env.E2E_TEMPLATE_NAME = getDatabaseName(templateUrl);
  const exitCode = await forkScript('prepareDatabase.ts', [templateUrl]).exitCode;
  if (exitCode !== 0) throw new Error(`prepareDatabase.ts exited with code ${exitCode}`);
}

/** Builds the preview and the template database that every worker's server starts from. */
export default async function setUpRun() {
  const templateUrl = process.env.E2E_URL ? null : await createTemporaryDatabase('nowish_e2e');
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'nowish-e2e-'));
  process.env.E2E_RUN_DIRECTORY = runDirectory;
  process.env.E2E_PREVIEW_DIRECTORY = path.join(runDirectory, 'preview');

  async function tearDownRun() {
    if (templateUrl) await dropDatabase(templateUrl);
    await rm(runDirectory, {recursive: true, force: true});
  }

  const results = await Promise.allSettled([
    templateUrl && prepareTemplate(templateUrl),
    buildPreview(process.env.E2E_PREVIEW_DIRECTORY),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (!failure) return tearDownRun;
  await tearDownRun();
  throw failure.reason;
}
