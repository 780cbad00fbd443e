import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faDiamondTurnRight} from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {
  CATEGORY_EMOJI,
  getGroupShareUrl,
  getPlanStartMs,
  isArrivalWindowOpen,
  isGroupOfferPeriod,
  isolateText,
  isPlanLive,
  LIMITS,
  type JoinRequest,
  type PlanDetail,
} from '@nowish/contract';
import {html, type Html, type HtmlValue} from '../../html';
import {
  getFirstName,
  renderAvatar,
  renderLink,
  renderOmittedCount,
  renderPerson,
  renderRow,
} from '../components';
import {
  renderActionForm,
  renderButton,
  renderClientIdField,
  renderField,
  renderForm,
  renderHiddenFields,
} from '../forms';
import {renderIcon} from '../graphics';
import type {MemberPageContext} from '../pageContext';
import {
  formatCountdown,
  formatDay,
  formatPitch,
  formatSpots,
  formatTimeRange,
  renderPlanPills,
} from './planText';
import {renderGuestSelect} from './planTicket';
import {renderUserText} from './userText';

const SMALL_BUTTON = 'button outlined small';

function renderBanner(context: MemberPageContext, plan: PlanDetail): Html {
  const {t, userId, displayName, now} = context;
  const isLive = isPlanLive(plan, now.getTime());
  const greeting = plan.hostId === userId ? 'planPage.hosting' : 'planPage.joined';
  const title = isLive
    ? t(greeting, {name: getFirstName(displayName)})
    : t(`planPage.states.${plan.status}.title`);
  return html`<div class="banner ${!isLive && 'muted'}">
    <span aria-hidden="true">${isLive ? '🎉' : CATEGORY_EMOJI[plan.category]}</span>
    <div>
      <p class="banner-title">${title}</p>
      <h1 dir="auto">${formatPitch(context, plan)}</h1>
    </div>
  </div>`;
}

export function renderPlanCard(context: MemberPageContext, plan: PlanDetail): Html {
  const {t, path, query, now} = context;
  const {place, groupId} = plan;
  const isLive = isPlanLive(plan, now.getTime());
  // A phone opens this URL in its maps app, also from a messenger's browser, which blocks `geo:`.
  const directionsUrl = `https://www.google.com/maps/dir/?api=1&destination=${place.lat.toFixed(6)},${place.lng.toFixed(6)}`;
  return html`<section class="card divided">
    ${renderBanner(context, plan)}
    ${
      place.name &&
      renderRow(
        faLocationDot,
        place.name,
        place.isApproximate && t('planPage.approximatePlace'),
        isLive &&
          renderLink(
            directionsUrl,
            [renderIcon(faDiamondTurnRight), t('planPage.directions')],
            SMALL_BUTTON,
          ),
      )
    }
    ${renderRow(
      faClock,
      formatTimeRange(context, plan),
      `${formatDay(context, plan, getPlanStartMs(plan))} · ${formatCountdown(context, plan)}`,
      isLive &&
        renderLink(
          `${path}/calendar.ics`,
          [renderIcon(faCalendarPlus), t('planPage.addToCalendar')],
          SMALL_BUTTON,
        ),
    )}
    ${
      groupId &&
      renderRow(
        faUserGroup,
        plan.groupName || t('groupPage.untitled'),
        undefined,
        renderLink(getGroupShareUrl('', groupId), t('planPage.openGroup'), SMALL_BUTTON),
      )
    }
    ${plan.details && renderUserText(plan.details, 'row')}
    ${query.notice === 'mailed' && html`<p class="footnote">${renderIcon(faEnvelope)} ${t('planPage.mailed')}</p>`}
  </section>`;
}

export function renderAttendees(context: MemberPageContext, plan: PlanDetail): Html {
  const {t, now} = context;
  const people = plan.attendees.map(attendee => {
    const status = isArrivalWindowOpen(plan, now.getTime()) && plan.arrivalStatuses[attendee.id];
    return renderPerson(
      context,
      attendee,
      attendee.id === plan.hostId && t('planPage.host'),
      attendee.guestCount > 0 && t('planPage.guests.option', {count: attendee.guestCount}),
      status && html`<span class="${status}">${t(`planPage.arrival.${status}`)}</span>`,
    );
  });
  const listedCount = plan.attendees.reduce((count, {guestCount}) => count + 1 + guestCount, 0);
  const guestSelect =
    plan.rsvpState === 'going' &&
    isPlanLive(plan, now.getTime()) &&
    renderGuestSelect(context, plan, '0');
  return html`<section class="card attendees">
    <div class="card-title">
      <h2>${t('planPage.going', {count: plan.goingCount})}</h2>
      <small>${formatSpots(context, plan)}</small>
      ${plan.rsvpState === 'going' && renderPlanPills(context, plan)}
    </div>
    <ul class="people">
      ${people}${people.length >= LIMITS.attendeeCount.detail && renderOmittedCount(context, plan.goingCount - listedCount)}
    </ul>
    ${guestSelect && renderForm(context, 'changeGuests', guestSelect, renderButton(t('planPage.guests.save'), 'button outlined'))}
  </section>`;
}

export function renderJoinRequests(context: MemberPageContext, requests: JoinRequest[]): HtmlValue {
  const {t} = context;
  const rows = requests.map(
    ({user, note, guestCount}) =>
      html`<div class="row">
        ${renderAvatar(user)}
        <div class="row-text">
          <b
            >${isolateText(user.displayName)}
            ${guestCount > 0 && t('planPage.guests.option', {count: guestCount})}</b
          >
          <small dir="auto">${note}</small>
        </div>
        <div class="pills">
          ${renderActionForm(context, {intent: 'decline', userId: user.id}, renderButton(t('planPage.decline'), SMALL_BUTTON))}
          ${renderActionForm(context, {intent: 'approve', userId: user.id}, renderButton(t('planPage.approve'), 'button small'))}
        </div>
      </div>`,
  );
  return (
    rows.length > 0 &&
    html`<section class="card divided">
      <div class="card-title"><h2>${t('planPage.requests')}</h2></div>
      ${rows}
    </section>`
  );
}

export function renderGroupOffer(context: MemberPageContext, plan: PlanDetail): HtmlValue {
  const {t, now} = context;
  if (!plan.groupOffer || !isGroupOfferPeriod(plan, now.getTime())) return null;
  const {groupId, groupName, isAccepted} = plan.groupOffer;
  const button = renderButton(t('planPage.groupOffer.accept'));

  function renderResponse(): Html {
    if (!groupId) {
      const nameField = renderField(context, {
        name: 'name',
        label: t('planPage.groupOffer.nameLabel'),
        attributes: html`required`,
      });
      return renderForm(context, 'createGroup', renderClientIdField(), nameField, button);
    }
    return isAccepted
      ? renderLink(getGroupShareUrl('', groupId), t('planPage.openGroup'), 'button outlined')
      : renderForm(context, 'joinGroup', renderHiddenFields({groupId}), button);
  }

  return html`<section class="card padded">
    <div class="state">
      <h2 dir="auto">${groupName || t('planPage.groupOffer.title')}</h2>
      <p class="secondary">${t('planPage.groupOffer.body')}</p>
    </div>
    ${renderResponse()}
  </section>`;
}
