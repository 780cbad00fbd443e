import type {BrowserContext} from '@playwright/test';
import path from 'node:path';
import {PREVIEW_PATH} from '../../dev/preview/urls';

/** Replaces a running dev server's unbundled preview, which loads slowly into a new context. */
export async function servePreviewBuild(context: BrowserContext) {
  if (!process.env.E2E_URL) return;
  // Chromium treats a fulfilled page as public, so its socket to the local server needs permission.
  await context.grantPermissions(['local-network-access'], {origin: process.env.E2E_URL});
  await context.route(new RegExp(`${PREVIEW_PATH}(?!api/)`), route => {
    const fileName = new URL(route.request().url()).pathname.slice(PREVIEW_PATH.length);
    return route.fulfill({
      path: path.join(process.env.E2E_PREVIEW_DIRECTORY!, fileName || 'index.html'),
    });
  });
}
