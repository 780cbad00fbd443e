import type {BrowserContext} from '@playwright/test';
import path from 'node:path';
import {PREVIEW_PATH} from '../../dev/preview/urls';

/** Replaces a running dev server's unbundled preview, which loads slowly into a new context. */
export async function servePreviewBuild(context: BrowserContext) {
  if (!process.env.E2E_URL) return;
  await context.route(new RegExp(`${PREVIEW_PATH}(?!api/)`), route => {
    const fileName = new URL(route.request().url()).pathname.slice(PREVIEW_PATH.length);
    return route.fulfill({
      path: path.join(process.env.E2E_PREVIEW_DIRECTORY!, fileName || 'index.html'),
    });
  });
}
