import html from 'html-template-tag';
import type {Config} from '../config';
import type {Translator} from '../i18n';

// The `html` tag escapes `${value}`. It inserts `$${value}` and arrays unchanged, so both are used
// only for rendered HTML. In a URL attribute it accepts only `$${escapeHtml(url)}`.

export interface PublicPage {
  /** Plain text. */
  title: string;
  /** HTML in which every value is already escaped. */
  content: string;
}

export function escapeHtml(text: string): string {
  return html`${text}`;
}

export function renderLink(url: string, label: string, className = ''): string {
  return html`<a class="${className}" href="$${escapeHtml(url)}">${label}</a>`;
}

export function renderSubmitButton(label: string, className = 'button'): string {
  return html`<button class="${className}" type="submit">${label}</button>`;
}

/** `title` and `body` are plain text. `children` are HTML. */
export function renderCardPage(title: string, body: string, ...children: string[]): PublicPage {
  const content = html`<div class="card">
    <h1>${title}</h1>
    <p class="secondary">${body}</p>
    ${children}
  </div>`;
  return {title, content};
}

/** Returns an empty string when no store URL is configured. */
export function renderStoreLinks(
  {appStoreUrl, playStoreUrl}: Config,
  t: Translator,
  className: string,
): string {
  const links = [
    ...(appStoreUrl ? [renderLink(appStoreUrl, t('landing.appStore'), className)] : []),
    ...(playStoreUrl ? [renderLink(playStoreUrl, t('landing.playStore'), className)] : []),
  ];
  return links.length > 0 ? html`<div class="actions">${links}</div>` : '';
}
