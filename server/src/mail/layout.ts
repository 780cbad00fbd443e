import type {Language} from '@nowish/contract';
import {html, type Html} from '../html';
import {getTranslator} from '../i18n';

export interface MailLink {
  label: string;
  url: string;
}

/** Every string is plain text, which the HTML layout escapes. */
export interface MailContent {
  language: Language;
  heading: string;
  paragraphs: string[];
  code?: string;
  action?: MailLink;
  footnote?: string;
  unsubscribe?: MailLink;
}

function renderLink({label, url}: MailLink, style: string): Html {
  return html`<a href="${url}" style="${style}">${label}</a>`;
}

function renderCode(code: string): Html {
  return html`<p
    style="margin:24px 0 0;padding:16px;border-radius:12px;background:#E9F9F0;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">
    ${code}
  </p>`;
}

function renderButton(link: MailLink): Html {
  return renderLink(
    link,
    'display:inline-block;margin-top:24px;padding:14px 24px;border-radius:12px;' +
      'background:#2ECC71;color:#1B1F23;font-weight:700;text-decoration:none',
  );
}

export function renderMailHtml(content: MailContent): string {
  const {language, heading, paragraphs, code, action, footnote, unsubscribe} = content;
  const t = getTranslator(language);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body
        style="margin:0;padding:24px 16px;background:#F6F8FA;color:#1B1F23;font:16px/1.5 -apple-system,Roboto,Helvetica,Arial,sans-serif">
        <div style="max-width:480px;margin:0 auto;overflow-wrap:anywhere">
          <p style="margin:0 0 16px;color:#1C7D45;font-size:24px;font-weight:800">
            ${t('mail.brand')}
          </p>
          <div style="padding:24px;border-radius:16px;background:#FFFFFF">
            <h1 style="margin:0;font-size:22px;line-height:1.3">${heading}</h1>
            ${paragraphs.map(paragraph => html`<p style="margin:12px 0 0">${paragraph}</p>`)}
            ${code ? renderCode(code) : ''} ${action ? renderButton(action) : ''}
          </div>
          <p style="margin:16px 0 0;color:#666E78;font-size:13px">
            ${footnote ?? t('mail.tagline')}
            ${unsubscribe ? renderLink(unsubscribe, 'color:#666E78') : ''}
          </p>
        </div>
      </body>
    </html>`.markup;
}

export function renderMailText(content: MailContent): string {
  const {language, heading, paragraphs, code, action, footnote, unsubscribe} = content;
  const formatLink = (link?: MailLink): string | undefined => link && `${link.label}\n${link.url}`;
  return [
    heading,
    ...paragraphs,
    code,
    formatLink(action),
    footnote,
    formatLink(unsubscribe),
    getTranslator(language)('mail.brand'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
