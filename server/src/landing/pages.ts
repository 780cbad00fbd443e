import {getPlanDeepLink, type LegalDocument} from '@nowish/contract';
import html from 'html-template-tag';
import type {Config} from '../config';
import type {Translator} from '../i18n';
import {renderCard, renderLink, renderStoreLinks} from './components';
import {MAP_SVG} from './graphics';
import type {PublicPage} from './layout';

const EXAMPLE_EMOJIS = {coffee: '☕', sports: '⚽', nightlife: '🍸'};
const FEATURE_EMOJIS = {post: '⚡', chat: '💬', privacy: '🔒'};

export function renderHomePage(config: Config, t: Translator): PublicPage {
  const title = t('landing.tagline');
  const examples = Object.entries(EXAMPLE_EMOJIS).map(
    ([category, emoji]) =>
      html`<div class="example ${category}">
        <span class="tile">${emoji}</span>
        <div>
          <b>${t(`landing.examples.${category}.pitch`)}</b>
          <small>${t(`landing.examples.${category}.status`)}</small>
        </div>
      </div>`,
  );
  const features = Object.entries(FEATURE_EMOJIS).map(
    ([feature, emoji]) =>
      html`<section>
        <span class="tile" aria-hidden="true">${emoji}</span>
        <h2>${t(`landing.features.${feature}.title`)}</h2>
        <p class="secondary">${t(`landing.features.${feature}.body`)}</p>
      </section>`,
  );
  const content = html`<div class="hero">
      <div class="hero-text">
        <h1>${title}</h1>
        <p class="secondary">${t('landing.description')}</p>
        $${renderStoreLinks(config, t, 'button')}
      </div>
      <div class="illustration" aria-hidden="true">$${MAP_SVG}${examples}</div>
    </div>
    <div class="features">${features}</div>`;
  return {title, content};
}

export function renderLegalPage({title, sections}: LegalDocument): PublicPage {
  const renderedSections = sections.map(
    ({heading, paragraphs}) =>
      html`<section>
        <h2>${heading}</h2>
        ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
      </section>`,
  );
  const content = html`<article class="card document">
    <h1>${title}</h1>
    ${renderedSections}
  </article>`;
  return {title, content};
}

/** Reads nothing about the plan, so the page does not reveal whether it exists. */
export function renderSharedPlanPage(config: Config, t: Translator, planId: string): PublicPage {
  const title = t('sharedPlan.title');
  const storeLinks = renderStoreLinks(config, t, 'button outlined');
  const content = renderCard(
    title,
    t('sharedPlan.body'),
    renderLink(getPlanDeepLink(planId), t('sharedPlan.open'), 'button'),
    storeLinks &&
      html`<p class="secondary">${t('sharedPlan.install')}</p>
        $${storeLinks}`,
  );
  return {title, content};
}
