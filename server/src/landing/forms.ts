import {randomUUID} from 'node:crypto';
import type {IconDefinition} from '@fortawesome/free-solid-svg-icons';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {html, type Html, type HtmlValue} from '../html';
import {renderIcon} from './graphics';
import type {FormValues, PageContext} from './pageContext';

interface Field {
  name: string;
  label: string;
  icon?: IconDefinition;
  attributes?: Html;
  isMultiline?: boolean;
}

export function renderButton(label: HtmlValue, className = 'button'): Html {
  return html`<button class="${className}">${label}</button>`;
}

/** `autofocus` scrolls the message into view without a script. */
export function renderAlert(message: HtmlValue): Html {
  return html`<p class="notice danger" role="alert" tabindex="-1" autofocus>${message}</p>`;
}

export function renderHiddenFields(values: FormValues): HtmlValue {
  return Object.entries(values).map(
    ([name, value]) => value && html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

/** Identifies one rendering of a form, so that the server recognises its repeated submission. */
export function renderClientIdField(): HtmlValue {
  return renderHiddenFields({clientId: randomUUID()});
}

/** The form posts to its own page, where `intent` selects the action. It shows that action's error. */
export function renderForm(
  {path, values, error}: PageContext,
  intent: string,
  ...children: HtmlValue[]
): Html {
  const alert = values.intent === intent && error && !error.fields && renderAlert(error.message);
  return html`<form method="post" action="${path}">
    ${alert}${renderHiddenFields({intent})}${children}
  </form>`;
}

/** A form without visible fields. The page shows its error at the top. */
export function renderActionForm(
  {path}: PageContext,
  values: FormValues & {intent: string},
  buttons: HtmlValue,
): Html {
  return html`<form class="action" method="post" action="${path}">
    ${renderHiddenFields(values)}${buttons}
  </form>`;
}

export function renderField(
  {values, error}: PageContext,
  {name, label, icon, attributes, isMultiline}: Field,
): Html {
  const message = error?.fields?.[name];
  const common = html`id="${name}" name="${name}" ${attributes}
  ${message && html`aria-invalid="true" aria-describedby="${name}-error" autofocus`}`;
  const control = isMultiline
    ? html`<textarea ${common}>${values[name]}</textarea>`
    : html`<input ${common} value="${values[name]}" />`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <div class="control">${icon && renderIcon(icon)}${control}</div>
    ${message && html`<p id="${name}-error" class="error" role="alert">${message}</p>`}
  </div>`;
}

export function renderSelect(
  {name, label}: Field,
  options: [value: string, label: string][],
  selectedValue: string | undefined,
): Html {
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <select id="${name}" name="${name}">
      ${options.map(
        ([value, text]) =>
          html`<option value="${value}" ${value === selectedValue && 'selected'}>${text}</option>`,
      )}
    </select>
  </div>`;
}

export function renderNameField(context: PageContext): Html {
  return renderField(context, {
    name: 'displayName',
    label: context.t('signInPage.nameLabel'),
    icon: faUser,
    attributes: html`autocomplete="name" dir="auto" required`,
  });
}

/** With `type="email"`, a browser would reject forms of an address that the server corrects. */
export function renderEmailField(context: PageContext): Html {
  return renderField(context, {
    name: 'email',
    label: context.t('signInPage.emailLabel'),
    icon: faEnvelope,
    attributes: html`inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false"
    placeholder="${context.t('signInPage.emailPlaceholder')}" required`,
  });
}

/** A bottom sheet that a link to `#<intent>` opens without a script, and that an error reopens. */
export function renderSheet(
  context: PageContext,
  intent: string,
  title: string,
  ...children: HtmlValue[]
): Html {
  const {t, path, values, error} = context;
  const isOpen = error !== undefined && values.intent === intent;
  // No element has this id, so closing does not scroll.
  const closeUrl = isOpen ? path : '#closed';
  return html`<div
    id="${intent}"
    class="sheet ${isOpen && 'open'}"
    role="dialog"
    aria-label="${title}"
    tabindex="-1">
    <a class="backdrop" href="${closeUrl}" tabindex="-1" aria-hidden="true"></a>
    <div class="panel">
      <div class="panel-title">
        <h2>${title}</h2>
        <a href="${closeUrl}" aria-label="${t('page.close')}">${renderIcon(faXmark)}</a>
      </div>
      ${renderForm(context, intent, ...children)}
    </div>
  </div>`;
}
