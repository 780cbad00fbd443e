import {hash} from 'node:crypto';
import {LEGAL_DOCUMENT_IDS} from '@nowish/contract';
import type {FastifyReply} from 'fastify';
import {html, Html, type HtmlValue} from '../html';
import {DELETION_PATH} from '../modules/legal/documents';
import {renderLink, renderUnsentText, type PublicPage} from './components';
import {getCoverArtPath} from './coverArt';
import {renderAlert} from './forms';
import {LOGO_SVG} from './graphics';
import {LIVE_SCRIPT} from './liveScript';
import type {PageContext} from './pageContext';
import {PLAN_STYLESHEET} from './plan/stylesheet';
import {BASE_STYLESHEET} from './stylesheet';

const NOTICES = [
  'reported',
  'blocked',
  'left',
  'leftGroup',
  'invitationsStopped',
  'signInInterrupted',
];
const STYLESHEET = BASE_STYLESHEET + PLAN_STYLESHEET;
const STYLE_ELEMENT = new Html(`<style>${STYLESHEET}</style>`);
const SCRIPT_ELEMENT = new Html(`<script type="module">${LIVE_SCRIPT}</script>`);
const LOGO_URL = `data:image/svg+xml;base64,${Buffer.from(LOGO_SVG.markup).toString('base64')}`;
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLESHEET, 'base64')}'`,
  `script-src 'sha256-${hash('sha256', LIVE_SCRIPT, 'base64')}'`,
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

function renderHead({config, t}: PageContext, {title, layout, linkPreview}: PublicPage): Html {
  const description = linkPreview?.description ?? t('landing.description');
  const imageUrl = linkPreview?.imageUrl ?? config.publicUrl + getCoverArtPath('other');
  return html`<meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title} · Nowish</title>
    ${layout !== 'wide' && html`<meta name="robots" content="noindex" />`}
    <meta name="description" content="${description}" />
    <meta property="og:site_name" content="Nowish" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${imageUrl}" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="${LOGO_URL}" />
    ${STYLE_ELEMENT}`;
}

/** The result of the last action, or an error for which the page no longer has a form. */
function renderNotice(context: PageContext, {content}: PublicPage): HtmlValue {
  const {t, query, error} = context;
  if (error && !content.markup.includes('role="alert"'))
    return renderAlert([
      Object.values(error.fields ?? {})[0] ?? error.message,
      renderUnsentText(context),
    ]);
  const notice = NOTICES.find(name => name === query.notice);
  return notice && html`<p class="notice" role="status">${t(`page.notices.${notice}`)}</p>`;
}

export function sendPage(
  reply: FastifyReply,
  context: PageContext,
  page: PublicPage,
): FastifyReply {
  const {config, language, t, error} = context;
  const {content, layout = 'column', status, appLink, isLive} = page;
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        ${renderHead(context, page)}
      </head>
      <body class="layout-${layout}">
        <header>
          <a class="brand" href="/">${LOGO_SVG}Nowish</a>
          ${appLink && renderLink(appLink, t('page.openInApp'), 'button outlined small')}
        </header>
        <main>
          <div id="notice" data-live="action">${renderNotice(context, page)}</div>
          ${content}
        </main>
        <footer>
          <nav>
            ${LEGAL_DOCUMENT_IDS.map(id => renderLink(`/${id}`, t(`legal.${id}.title`)))}
            ${renderLink(DELETION_PATH, t('deletion.title'))}
            ${renderLink(`mailto:${config.supportEmail}`, t('landing.support'))}
          </nav>
        </footer>
        ${isLive && SCRIPT_ELEMENT}
      </body>
    </html>`;
  if (status && !error) reply.code(status);
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy': `${CONTENT_SECURITY_POLICY}; img-src data: ${config.publicUrl}/`,
      // With `no-referrer`, a browser would post the page's own forms with `Origin: null`.
      'referrer-policy': 'same-origin',
      'cache-control': context.userId ? 'no-store' : 'private, no-cache',
      vary: 'accept-language, cookie',
    })
    .send(document.markup);
}
