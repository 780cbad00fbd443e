import type {IconDefinition} from '@fortawesome/free-solid-svg-icons';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {
  CATEGORY_EMOJI,
  getGroupShareUrl,
  getGuestLimit,
  hasRemainingCapacity,
  isApprovalRequired,
  isAwaitingApproval,
  isolateText,
  isPlanLive,
  type Plan,
} from '@nowish/contract';
import {html, type Html, type HtmlValue} from '../../html';
import {getFirstName, renderAvatar, renderLink, type PublicPage} from '../components';
import {renderActionForm, renderButton, renderField, renderSelect} from '../forms';
import {renderIcon} from '../graphics';
import {isSignedIn, type PageContext} from '../pageContext';
import {renderResponseForm, renderTicketPage} from '../ticket';
import {formatCountdown, formatPitch, formatSpots, formatStart, renderPlanPills} from './planText';
import {renderUserText} from './userText';

/** `noneValue` is empty where choosing no guests must keep those that the person already brings. */
export function renderGuestSelect(context: PageContext, plan: Plan, noneValue = ''): HtmlValue {
  const {t, values, userId = ''} = context;
  const guestLimit = Math.max(getGuestLimit(plan, userId), plan.guestCount);
  const options = Array.from({length: guestLimit}, (_, index): [string, string] => [
    String(index + 1),
    t('planPage.guests.option', {count: index + 1}),
  ]);
  return (
    guestLimit > 0 &&
    renderSelect(
      {name: 'guestCount', label: t('planPage.guests.label')},
      [[noneValue, t('planPage.guests.none')], ...options],
      values.guestCount ?? String(plan.guestCount),
    )
  );
}

function renderFact(icon: IconDefinition, title: string, subtitle: HtmlValue): Html {
  return html`<li>${renderIcon(icon)}<b dir="auto">${title}</b><small>${subtitle}</small></li>`;
}

function renderSummary(context: PageContext, plan: Plan, isInvited: boolean): Html {
  const {t, now} = context;
  const isLive = isPlanLive(plan, now.getTime());
  const isPlaceHidden = !isSignedIn(context) || plan.accessLevel === 'summary';
  const placeHint = isApprovalRequired(plan)
    ? 'planPage.placeAfterApproval'
    : 'planPage.placeAfterJoin';
  return html`${renderAvatar(plan.host, 'large')}
    <p class="eyebrow">
      ${isInvited && isLive && html`<b>${t('page.invited')}</b> ·`}
      ${plan.host && t('planPage.hostedBy', {name: isolateText(plan.host.displayName)})}
    </p>
    <h1 dir="auto">
      ${formatPitch(context, plan)}&nbsp;<span aria-hidden="true"
        >${CATEGORY_EMOJI[plan.category]}</span
      >
    </h1>
    <ul class="facts">
      ${renderFact(faClock, formatStart(context, plan), formatCountdown(context, plan))}
      ${plan.place.name && renderFact(faLocationDot, plan.place.name, isPlaceHidden && isLive && t(placeHint))}
      ${renderFact(faUserGroup, t('planPage.going', {count: plan.goingCount}), formatSpots(context, plan))}
    </ul>
    <p class="pills">${renderPlanPills(context, plan)}</p>
    ${plan.details && renderUserText(plan.details, 'details')}
    ${plan.groupId && renderLink(getGroupShareUrl('', plan.groupId), [renderIcon(faUserGroup), plan.groupName || t('groupPage.untitled')], 'button outlined small')}`;
}

function renderState(
  {t}: PageContext,
  state: 'ended' | 'cancelled' | 'waiting' | 'full' | 'alertOn',
): Html {
  return html`<div class="state">
    <h2>${t(`planPage.states.${state}.title`)}</h2>
    <p class="secondary">${t(`planPage.states.${state}.body`)}</p>
  </div>`;
}

function getJoinLabel({t}: PageContext, {host, goingCount}: Plan): string {
  const name = getFirstName(host?.displayName ?? '');
  return goingCount > 1
    ? t('planPage.joinOthers', {name, count: goingCount - 1})
    : t('planPage.joinHost', {name});
}

function renderResponse(context: PageContext, plan: Plan): HtmlValue {
  const {t} = context;
  const renderUndoButton = (intent: string, label: string): Html =>
    renderActionForm(context, {intent}, renderButton(label, 'button outlined'));

  if (plan.status === 'ended' || plan.status === 'cancelled')
    return renderState(context, plan.status);
  // A requester who has been invited since can join directly.
  if (isAwaitingApproval(plan))
    return [renderState(context, 'waiting'), renderUndoButton('withdraw', t('planPage.withdraw'))];
  const isFull = !hasRemainingCapacity(plan);
  if (isApprovalRequired(plan)) {
    const note = renderField(context, {name: 'note', label: t('planPage.noteLabel')});
    return [
      isFull && renderState(context, 'full'),
      renderResponseForm(context, 'join', t('planPage.ask'), [
        renderGuestSelect(context, plan),
        note,
      ]),
    ];
  }
  if (!isFull)
    return renderResponseForm(
      context,
      'join',
      getJoinLabel(context, plan),
      renderGuestSelect(context, plan),
    );
  return plan.hasCapacityAlert
    ? [renderState(context, 'alertOn'), renderUndoButton('deleteAlert', t('planPage.deleteAlert'))]
    : [
        renderState(context, 'full'),
        renderResponseForm(context, 'createAlert', t('planPage.createAlert')),
      ];
}

/** The plan as someone who is not going sees it. */
export function renderPlanTicket(
  context: PageContext,
  plan: Plan,
  {isInvited, footer}: {isInvited: boolean; footer: HtmlValue},
): PublicPage {
  return renderTicketPage(context, {
    title: formatPitch(context, plan),
    category: plan.category,
    coverUrl: plan.coverUrl,
    summary: renderSummary(context, plan, isInvited),
    response: renderResponse(context, plan),
    footer,
    isClosed: !isPlanLive(plan, context.now.getTime()),
  });
}
