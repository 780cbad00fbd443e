import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import {faFutbol} from '@fortawesome/free-solid-svg-icons/faFutbol';
import {faMartiniGlass} from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faShieldHeart} from '@fortawesome/free-solid-svg-icons/faShieldHeart';
import type {LegalDocument} from '@nowish/contract';
import {html} from '../html';
import {renderStoreLinks, type PublicPage} from './components';
import {MAP_SVG, renderIcon} from './graphics';
import type {PageContext} from './pageContext';

const EXAMPLE_ICONS = {coffee: faMugHot, sports: faFutbol, nightlife: faMartiniGlass};
const FEATURE_ICONS = {post: faBolt, chat: faComments, privacy: faShieldHeart};

export function renderHomePage(context: PageContext): PublicPage {
  const {t} = context;
  const title = t('landing.tagline');
  const examples = Object.entries(EXAMPLE_ICONS).map(
    ([category, icon]) =>
      html`<div class="example ${category}">
        <span class="tile">${renderIcon(icon)}</span>
        <div>
          <b>${t(`landing.examples.${category}.pitch`)}</b>
          <small>${t(`landing.examples.${category}.status`)}</small>
        </div>
      </div>`,
  );
  const features = Object.entries(FEATURE_ICONS).map(
    ([feature, icon]) =>
      html`<section>
        <span class="tile" aria-hidden="true">${renderIcon(icon)}</span>
        <h2>${t(`landing.features.${feature}.title`)}</h2>
        <p class="secondary">${t(`landing.features.${feature}.body`)}</p>
      </section>`,
  );
  const content = html`<div class="hero">
      <div class="hero-text">
        <h1>${title}</h1>
        <p class="secondary">${t('landing.description')}</p>
        ${renderStoreLinks(context, 'button')}
      </div>
      <div class="illustration" aria-hidden="true">${MAP_SVG}${examples}</div>
    </div>
    <div class="features">${features}</div>`;
  return {title, content, layout: 'wide'};
}

export function renderLegalPage({title, sections}: LegalDocument): PublicPage {
  const renderedSections = sections.map(
    ({heading, paragraphs}) =>
      html`<section>
        <h2>${heading}</h2>
        ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
      </section>`,
  );
  const content = html`<article class="card padded document">
    <h1>${title}</h1>
    ${renderedSections}
  </article>`;
  return {title, content, layout: 'wide'};
}
