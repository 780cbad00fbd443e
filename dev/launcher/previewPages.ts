import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import path from 'node:path';
import {build, createServer, type InlineConfig} from 'vite';
import {PREVIEW_PATH} from '../preview/urls';
import {DEV_DIRECTORY, PROJECT_DIRECTORY} from './paths';

const ASSET_DIRECTORIES = ['assets', 'node_modules'].map(name =>
  path.join(PROJECT_DIRECTORY, name),
);
const VITE_CONFIG: InlineConfig = {
  configFile: path.join(DEV_DIRECTORY, 'vite.config.ts'),
  base: PREVIEW_PATH,
  logLevel: 'warn',
  clearScreen: false,
};

/** Serves the preview from its sources, with hot reloading. */
export async function registerLivePreview(
  app: FastifyInstance,
  host: string,
  cacheDirectory: string,
): Promise<void> {
  const vite = await createServer({
    ...VITE_CONFIG,
    appType: 'mpa',
    cacheDir: cacheDirectory,
    server: {
      middlewareMode: true,
      ws: {server: app.server},
      allowedHosts: [host],
      // By default Vite serves the whole project, signing keys included. Imported files stay allowed.
      fs: {allow: ['.', cacheDirectory, ...ASSET_DIRECTORIES]},
    },
  });
  app.addHook('preClose', () => vite.close());
  app.get(PREVIEW_PATH.slice(0, -1), (_request, reply) => reply.redirect(PREVIEW_PATH));
  app.get(`${PREVIEW_PATH}*`, (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  await build({...VITE_CONFIG, build: {outDir: outputDirectory}});
}

export async function registerBuiltPreview(
  app: FastifyInstance,
  outputDirectory: string,
): Promise<void> {
  await app.register(fastifyStatic, {root: outputDirectory, prefix: PREVIEW_PATH});
}
