import {getPhotoVariantUrl, isolateText, type Category} from '@nowish/contract';
import {html, type Html, type HtmlValue} from '../html';
import {renderLegalNotice, type PublicPage} from './components';
import {renderCoverArt} from './coverArt';
import {
  renderButton,
  renderEmailField,
  renderForm,
  renderHiddenFields,
  renderNameField,
} from './forms';
import {isSignedIn, type PageContext} from './pageContext';
import {renderCodeRequestForm} from './signInPages';

interface Ticket {
  title: string;
  category: Category;
  coverUrl: string | null;
  summary: Html;
  response: HtmlValue;
  footer: HtmlValue;
  /** The response has no form, so no terms apply. */
  isClosed?: boolean;
}

/** The page of a plan or group that the viewer has not joined: a cover, a summary and one form. */
export function renderTicketPage(
  context: PageContext,
  {title, category, coverUrl, summary, response, footer, isClosed}: Ticket,
): PublicPage {
  const content = html`<div class="cover">
      ${coverUrl ? html`<img src="${getPhotoVariantUrl(coverUrl, 'medium')}" alt="" />` : renderCoverArt(category)}
    </div>
    <article class="ticket">
      <div class="ticket-summary">${summary}</div>
      <div class="ticket-response">${response}</div>
    </article>
    ${!isSignedIn(context) && !isClosed && renderLegalNotice(context)} ${footer}`;
  return {title, content, layout: 'cover'};
}

/** One tap for a member. A visitor gives a name and an address, and the action follows the code. */
export function renderResponseForm(
  context: PageContext,
  intent: string,
  label: string,
  fields?: HtmlValue,
): Html {
  if (isSignedIn(context)) {
    const name = isolateText(context.displayName);
    const hint = html`<p class="footnote">${context.t('signInPage.signedInAs', {name})}</p>`;
    return renderForm(context, intent, fields, renderButton(label), hint);
  }
  return renderCodeRequestForm(
    context,
    renderHiddenFields({nextIntent: intent}),
    renderNameField(context),
    renderEmailField(context),
    fields,
    renderButton(label),
  );
}
