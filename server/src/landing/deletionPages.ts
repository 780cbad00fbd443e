import {html} from '../html';
import {DELETION_PATH} from '../modules/legal/documents';
import {renderCardPage, renderLink, type PublicPage} from './components';
import {
  renderButton,
  renderClientIdField,
  renderEmailField,
  renderForm,
  renderHiddenFields,
} from './forms';
import type {PageContext} from './pageContext';
import {renderCodeAlternatives, renderCodeField, renderCodeIntro} from './signInPages';

export const DELETION_CONFIRMATION_PATH = `${DELETION_PATH}/confirm`;

export function renderDeletionPage(context: PageContext): PublicPage {
  const {t} = context;
  return renderCardPage(
    t('deletion.title'),
    t('deletion.intro'),
    html`<ul class="bullets">
      <li>${t('deletion.plansEffect')}</li>
      <li>${t('deletion.profileEffect')}</li>
      <li>${t('deletion.erasureEffect')}</li>
    </ul>`,
    renderForm(
      context,
      'requestCode',
      renderClientIdField(),
      renderEmailField(context),
      renderButton(t('deletion.sendCode')),
    ),
  );
}

export function renderDeletionCodePage(context: PageContext): PublicPage {
  const {t, values} = context;
  return renderCardPage(
    t('signInPage.codeTitle'),
    renderCodeIntro(context),
    renderForm(
      {...context, path: DELETION_CONFIRMATION_PATH},
      'deleteAccount',
      renderHiddenFields({challengeId: values.challengeId, email: values.email}),
      renderCodeField(context),
      renderButton(t('deletion.confirm'), 'button destructive'),
      html`<p class="footnote">${t('deletion.warning')}</p>`,
    ),
    renderCodeAlternatives(context, DELETION_PATH),
  );
}

export function renderDeletedPage({t}: PageContext): PublicPage {
  return renderCardPage(t('deletion.doneTitle'), t('deletion.doneBody'));
}

export function renderNoAccountPage({t}: PageContext): PublicPage {
  const link = renderLink(DELETION_PATH, t('deletion.tryAnotherEmail'), 'button outlined');
  return renderCardPage(t('deletion.noAccountTitle'), t('deletion.noAccountBody'), link);
}
