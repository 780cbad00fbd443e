import {hash} from 'node:crypto';
import {LEGAL_DOCUMENT_IDS} from '@nowish/contract';
import type {FastifyReply} from 'fastify';
import html from 'html-template-tag';
import {createRequestContext} from '../http/registerEndpoint';
import {getTranslator} from '../i18n';
import {escapeHtml, renderLink, type PublicPage} from './components';
import {LOGO_SVG} from './graphics';
import {DELETION_PATH} from './paths';
import {STYLESHEET} from './stylesheet';

const LOGO_URL = `data:image/svg+xml;base64,${Buffer.from(LOGO_SVG).toString('base64')}`;
const STYLE_ELEMENT = `<style>${STYLESHEET}</style>`;
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLESHEET, 'base64')}'`,
  'img-src data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Sends `page` in the shared layout, in the language of the request. Pages can run no script. */
export function sendPage(reply: FastifyReply, {title, content}: PublicPage): FastifyReply {
  const {config, language} = createRequestContext(reply.request);
  const t = getTranslator(language);
  const footerLinks = [
    ...LEGAL_DOCUMENT_IDS.map(id => renderLink(`/${id}`, t(`legal.${id}.title`))),
    renderLink(DELETION_PATH, t('deletion.title')),
    renderLink(`mailto:${config.supportEmail}`, t('landing.support')),
  ];
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Nowish</title>
        <meta name="description" content="$${escapeHtml(t('landing.description'))}" />
        <meta property="og:site_name" content="Nowish" />
        <meta property="og:title" content="$${escapeHtml(title)}" />
        <link rel="icon" href="$${LOGO_URL}" />
        $${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <a class="brand" href="/"
            ><img src="$${LOGO_URL}" alt="" width="44" height="44" />Nowish</a
          >
        </header>
        <main>$${content}</main>
        <footer><nav>${footerLinks}</nav></footer>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .header('vary', 'accept-language')
    .header('cache-control', 'private, no-cache')
    .send(document);
}
