import {splitLinks} from '@nowish/contract';
import {html, type Html} from '../../html';

export function renderUserText(text: string, className = ''): Html {
  const segments = splitLinks(text).map(({text: label, url}) =>
    url ? html`<a href="${url}" target="_blank" rel="nofollow ugc noopener">${label}</a>` : label,
  );
  return html`<p class="${className}" dir="auto"><span class="lines">${segments}</span></p>`;
}
