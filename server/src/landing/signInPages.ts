import {html, type Html, type HtmlValue} from '../html';
import {
  renderCardPage,
  renderLegalNotice,
  renderLink,
  renderStoreLinks,
  type PublicPage,
} from './components';
import {
  renderActionForm,
  renderButton,
  renderClientIdField,
  renderEmailField,
  renderField,
  renderForm,
  renderHiddenFields,
  renderNameField,
} from './forms';
import type {FormValues, PageContext} from './pageContext';

/** `nextIntent` is the action that follows the sign-in. The others are input that must outlast it. */
function getCarriedValues({
  nextIntent,
  displayName,
  guestCount,
  note,
  text,
}: FormValues): FormValues {
  return {nextIntent, displayName, guestCount, note, text};
}

/** The first step. `children` are its fields and its button. */
export function renderCodeRequestForm(context: PageContext, ...children: HtmlValue[]): Html {
  const hint = html`<p class="footnote">${context.t('signInPage.hint')}</p>`;
  return renderForm(context, 'requestCode', renderClientIdField(), children, hint);
}

/** Shows nothing about the plan or group, so it does not reveal whether one exists. */
export function renderSignInPage(
  context: PageContext,
  subject: 'plan' | 'group' | 'signIn' | 'report',
  nextIntent = context.values.nextIntent,
): PublicPage {
  const {t, values} = context;
  return renderCardPage(
    t(`signInPage.title.${subject}`),
    t('signInPage.intro'),
    renderCodeRequestForm(
      context,
      renderHiddenFields({nextIntent, text: values.text}),
      renderEmailField(context),
      renderButton(t('signInPage.continue')),
    ),
    renderStoreLinks(context, 'button outlined'),
  );
}

export function renderCodeField(context: PageContext): Html {
  const {t, values, error} = context;
  const fieldContext =
    error?.code === 'CODE_INVALID' ? {...context, values: {...values, code: ''}} : context;
  return renderField(fieldContext, {
    name: 'code',
    label: t('signInPage.codeLabel'),
    attributes: html`inputmode="numeric" autocomplete="one-time-code" placeholder="••••••" required
    ${!error && 'autofocus'}`,
  });
}

export function renderCodeIntro({t, values}: PageContext): Html {
  return html`${t('signInPage.codeIntro')} <b class="address">${values.email}</b>`;
}

export function renderCodeAlternatives(context: PageContext, changeEmailUrl: string): Html {
  const {t, values} = context;
  return html`<div class="links">
    ${renderActionForm(
      context,
      {...getCarriedValues(values), email: values.email, intent: 'requestCode'},
      [renderClientIdField(), renderButton(t('signInPage.resend'), 'link')],
    )}
    ${renderLink(changeEmailUrl, t('signInPage.changeEmail'), 'link')}
  </div>`;
}

/** The second step. After a correct code for an address without a profile, it asks for the name. */
export function renderCodePage(context: PageContext): PublicPage {
  const {t, path, values, error} = context;
  const {email, challengeId, code} = values;
  const hiddenValues = {...getCarriedValues(values), email, challengeId};
  const hasNoProfile = error?.code === 'ACCOUNT_NOT_FOUND' || error?.code === 'PROFILE_INCOMPLETE';
  const isNameStep = hasNoProfile || error?.fields?.displayName !== undefined;
  const fields = isNameStep
    ? [renderHiddenFields({...hiddenValues, code, displayName: ''}), renderNameField(context)]
    : [renderHiddenFields(hiddenValues), renderCodeField(context)];
  const button = renderButton(t(isNameStep ? 'signInPage.createAccount' : 'signInPage.confirm'));
  const {title, content} = renderCardPage(
    t(isNameStep ? 'signInPage.nameTitle' : 'signInPage.codeTitle'),
    isNameStep
      ? html`<span role="alert">${t('signInPage.nameIntro', {email})}</span>`
      : renderCodeIntro(context),
    renderForm(
      hasNoProfile ? {...context, error: undefined} : context,
      'verifyCode',
      fields,
      button,
    ),
    renderCodeAlternatives(context, `${path}?step=email`),
  );
  return {title, content: html`${content}${renderLegalNotice(context)}`};
}
