import type {IconDefinition} from '@fortawesome/free-solid-svg-icons';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {
  getColorIndex,
  getInitials,
  getPhotoVariantUrl,
  isolateText,
  type UserSummary,
} from '@nowish/contract';
import {html, type Html, type HtmlValue} from '../html';
import {renderIcon} from './graphics';
import type {PageContext} from './pageContext';
import {AVATAR_COLORS} from './stylesheet';

export interface PublicPage {
  title: string;
  content: Html;
  /** `column`, the default, has a phone's width. With `cover`, the header lies over a picture. */
  layout?: 'wide' | 'column' | 'cover';
  status?: number;
  /** The deep link behind "Open in Nowish". */
  appLink?: string;
  /** What a messenger shows for the page's link. */
  linkPreview?: {description: string; imageUrl: string};
  /** Adds the script that keeps the page's `data-live` regions current. */
  isLive?: boolean;
}

export function renderLink(url: string, label: HtmlValue, className = ''): Html {
  return html`<a class="${className}" href="${url}">${label}</a>`;
}

export function renderCardPage(
  title: string,
  body: HtmlValue,
  ...children: HtmlValue[]
): PublicPage {
  const content = html`<div class="card padded">
    <h1>${title}</h1>
    <p class="secondary">${body}</p>
    ${children}
  </div>`;
  return {title, content};
}

/** The text of a failed form that the page can no longer show, so that it can be copied. */
export function renderUnsentText({values}: PageContext): HtmlValue {
  const text = values.text ?? values.reason ?? values.note;
  return text && html`<q dir="auto">${text}</q>`;
}

export function renderStoreLinks({config, t}: PageContext, className: string): HtmlValue {
  const {appStoreUrl, playStoreUrl} = config;
  return (
    (appStoreUrl ?? playStoreUrl) &&
    html`<div class="actions">
      ${appStoreUrl && renderLink(appStoreUrl, t('landing.appStore'), className)}
      ${playStoreUrl && renderLink(playStoreUrl, t('landing.playStore'), className)}
    </div>`
  );
}

export function getFirstName(displayName: string): string {
  return isolateText(displayName.split(' ')[0] ?? '');
}

/** Decorative. The initials stay behind the photo, so they show while it loads or if it fails. */
export function renderAvatar(user: UserSummary | null, className = ''): Html {
  const color = user ? getColorIndex(user.id, AVATAR_COLORS.length) : 'none';
  const photo =
    user?.photoUrl &&
    html`<img src="${getPhotoVariantUrl(user.photoUrl, 'small')}" alt="" loading="lazy" />`;
  const content = user ? [getInitials(user.displayName, 2), photo] : renderIcon(faUser);
  return html`<div class="avatar color-${color} ${className}" aria-hidden="true">${content}</div>`;
}

export function renderPerson(
  {t, userId}: PageContext,
  user: UserSummary,
  ...labels: HtmlValue[]
): Html {
  return html`<li>
    ${renderAvatar(user)}
    <b dir="auto">${user.id === userId ? t('page.you') : user.displayName}</b>
    ${labels.map(label => label && html`<small>${label}</small>`)}
  </li>`;
}

/** The last item of a list of people, for those whom it omits. */
export function renderOmittedCount({t}: PageContext, count: number): HtmlValue {
  return count > 0 && html`<li>${renderAvatar(null)}<b>${t('chatPage.others', {count})}</b></li>`;
}

export function renderRow(
  icon: IconDefinition,
  title: HtmlValue,
  subtitle?: HtmlValue,
  trailing?: HtmlValue,
): Html {
  return html`<div class="row">
    <span class="tile">${renderIcon(icon)}</span>
    <div class="row-text">
      <b><bdi>${title}</bdi></b
      >${subtitle && html`<small>${subtitle}</small>`}
    </div>
    ${trailing}
  </div>`;
}

export function renderLegalNotice({t}: PageContext): Html {
  const parts = t('page.legalNotice')
    .split(/(<\w+>.*?<\/\w+>)/)
    .map(part => {
      const [, documentId, label] = /^<(\w+)>(.*)<\//.exec(part) ?? [];
      return documentId ? renderLink(`/${documentId}`, label) : part;
    });
  return html`<p class="footnote">${parts}</p>`;
}
