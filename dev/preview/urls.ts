export const PREVIEW_PATH = '/preview/';
/** The dev server's own routes: the inbox, map tiles and the clock. */
export const PREVIEW_API_PATH = `${PREVIEW_PATH}api`;
