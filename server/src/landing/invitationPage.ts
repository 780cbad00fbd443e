import {
  getGroupShareUrl,
  getInvitationDeepLink,
  getInvitationUrl,
  getPhotoVariantUrl,
  getPlanShareUrl,
  getPlanStartMs,
  invitationTokenSchema,
  isolateText,
  type Invitation,
  type Plan,
} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {html, type Html} from '../html';
import {
  acceptInvitation,
  createCapacityAlertByLink,
  getInvitation,
} from '../modules/invitations/service';
import {renderAvatar, renderCardPage, renderLink, type PublicPage} from './components';
import {getCoverArtPath} from './coverArt';
import {
  ignoreNotFound,
  isSignedIn,
  parseForm,
  type MemberPageContext,
  type PageContext,
} from './pageContext';
import {confirmJoin} from './plan/joinConfirmation';
import {joinFormSchema} from './plan/planActions';
import {formatDate, formatTime} from './plan/planText';
import {renderPlanTicket} from './plan/planTicket';
import {renderAccountLinks, SAFETY_ACTIONS, type ReportTarget} from './safetyControls';
import {registerSessionPage} from './sessionPage';
import {renderSignInPage} from './signInPages';
import {renderResponseForm, renderTicketPage} from './ticket';

function renderFooter(context: PageContext, token: string, target: ReportTarget): Html {
  const {t, path} = context;
  if (isSignedIn(context))
    return renderAccountLinks(context, {reportTargets: [target], invitationToken: token});
  return html`<div class="links">
    ${renderLink(`${path}?step=signIn`, t('signInPage.alreadyJoined'), 'link')}
    ${renderLink(`${path}?step=report`, t('page.report.link'), 'link')}
  </div>`;
}

function renderPlanInvitation(context: PageContext, token: string, plan: Plan): PublicPage {
  const {t, config} = context;
  const startMs = getPlanStartMs(plan);
  // A messenger keeps its preview for days, so the date is absolute.
  const description = [
    `${formatDate(context, plan, startMs)}, ${formatTime(context, plan, startMs)}`,
    plan.status === 'cancelled' && t('planPage.status.cancelled'),
    plan.host && t('planPage.hostedBy', {name: isolateText(plan.host.displayName)}),
  ]
    .filter(Boolean)
    .join(' · ');
  const imageUrl = plan.coverUrl
    ? getPhotoVariantUrl(plan.coverUrl, 'medium')
    : config.publicUrl + getCoverArtPath(plan.category);
  const footer = renderFooter(context, token, [`plan:${plan.id}`, t('page.report.plan')]);
  return {
    ...renderPlanTicket(context, plan, {isInvited: true, footer}),
    linkPreview: {description, imageUrl},
  };
}

function renderGroupInvitation(
  context: PageContext,
  token: string,
  group: NonNullable<Invitation['group']>,
): PublicPage {
  const {t, config} = context;
  const title = group.name || t('groupPage.untitled');
  const description = t('groupPage.invitation', {count: group.memberCount});
  const page = renderTicketPage(context, {
    title,
    category: 'other',
    coverUrl: null,
    summary: html`${renderAvatar({id: title, displayName: title, photoUrl: null}, 'large square')}
      <p class="eyebrow"><b>${t('page.invited')}</b></p>
      <h1 dir="auto">${title}</h1>
      <p class="secondary">${description}</p>`,
    response: renderResponseForm(context, 'join', t('groupPage.join')),
    footer: renderFooter(context, token, ['group', t('page.report.group')]),
  });
  return {
    ...page,
    linkPreview: {description, imageUrl: config.publicUrl + getCoverArtPath('other')},
  };
}

/** Someone who has answered already is sent on to the page of the plan or group. */
async function renderInvitationPage(
  context: PageContext,
  token: string,
): Promise<PublicPage | string> {
  const {t, query, error} = context;
  const {plan, group} = (await getInvitation(context, token).catch(ignoreNotFound)) ?? {};
  if (
    !isSignedIn(context) &&
    (plan ?? group) &&
    (query.step === 'signIn' || query.step === 'report')
  )
    return renderSignInPage(context, query.step);
  if (group)
    return group.id ? getGroupShareUrl('', group.id) : renderGroupInvitation(context, token, group);
  if (!plan) {
    const links = isSignedIn(context) && renderAccountLinks(context, {});
    return {...renderCardPage(t('page.deadLinkTitle'), t('page.deadLinkBody'), links), status: 404};
  }
  const hasAnswered = plan.rsvpState === 'going' || plan.hasJoinRequest || plan.hasCapacityAlert;
  return hasAnswered && !error
    ? getPlanShareUrl('', plan.id)
    : renderPlanInvitation(context, token, plan);
}

async function joinByLink(context: MemberPageContext, token: string): Promise<string | null> {
  const {plan, group} = await acceptInvitation(context, token, parseForm(context, joinFormSchema));
  return plan ? confirmJoin(context, plan) : group && getGroupShareUrl('', group.id);
}

export function registerInvitationPage(app: FastifyInstance): void {
  registerSessionPage(app, {
    idSchema: invitationTokenSchema,
    getPath: token => getInvitationUrl('', token),
    getAppLink: getInvitationDeepLink,
    render: renderInvitationPage,
    assertAvailable: getInvitation,
    actions: {...SAFETY_ACTIONS, join: joinByLink, createAlert: createCapacityAlertByLink},
  });
}
