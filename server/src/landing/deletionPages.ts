import {LIMITS} from '@nowish/contract';
import html from 'html-template-tag';
import type {Translator} from '../i18n';
import {renderCardPage, renderLink, renderSubmitButton, type PublicPage} from './components';
import {DELETION_CONFIRMATION_PATH, DELETION_PATH} from './paths';

interface Field {
  label: string;
  name: string;
  value: string;
  inputMode: 'email' | 'numeric';
  autocomplete: string;
  error: string | undefined;
}

function renderField({label, name, value, inputMode, autocomplete, error}: Field): string {
  return html`<label for="field">${label}</label>
    <input
      id="field"
      name="${name}"
      value="${value}"
      inputmode="${inputMode}"
      autocomplete="${autocomplete}"
      autocapitalize="none"
      spellcheck="false"
      maxlength="${String(LIMITS.emailMaxLength)}"
      required
      $${error ? 'aria-invalid="true" aria-describedby="error" autofocus' : ''} />
    $${error ? html`<p id="error" class="error" role="alert">${error}</p>` : ''}`;
}

export function renderEmailPage(t: Translator, email = '', error?: string): PublicPage {
  const field = renderField({
    label: t('deletion.emailLabel'),
    name: 'email',
    value: email,
    inputMode: 'email',
    autocomplete: 'email',
    error,
  });
  return renderCardPage(
    t('deletion.title'),
    t('deletion.intro'),
    html`<ul>
        <li>${t('deletion.plansEffect')}</li>
        <li>${t('deletion.profileEffect')}</li>
        <li>${t('deletion.erasureEffect')}</li>
      </ul>
      <form method="post" action="$${DELETION_PATH}">
        $${field}$${renderSubmitButton(t('deletion.sendCode'))}
      </form>`,
  );
}

export function renderCodePage(
  t: Translator,
  challengeId: string,
  code = '',
  error?: string,
): PublicPage {
  const field = renderField({
    label: t('deletion.codeLabel'),
    name: 'code',
    value: code,
    inputMode: 'numeric',
    autocomplete: 'one-time-code',
    error,
  });
  return renderCardPage(
    t('deletion.codeTitle'),
    t('deletion.codeIntro'),
    html`<form method="post" action="$${DELETION_CONFIRMATION_PATH}">
      <input type="hidden" name="challengeId" value="${challengeId}" />
      $${field}$${renderSubmitButton(t('deletion.confirm'), 'button destructive')}
    </form>`,
    renderLink(DELETION_PATH, t('deletion.restart'), 'button outlined'),
  );
}

export function renderDeletedPage(t: Translator): PublicPage {
  return renderCardPage(t('deletion.doneTitle'), t('deletion.doneBody'));
}

export function renderNoAccountPage(t: Translator): PublicPage {
  const link = renderLink(DELETION_PATH, t('deletion.tryAnotherEmail'), 'button outlined');
  return renderCardPage(t('deletion.noAccountTitle'), t('deletion.noAccountBody'), link);
}
