import {
  ATTENDANCE_OUTCOMES,
  getChatReadOnlyReason,
  getPhotoVariantUrl,
  isolateText,
  REACTION_EMOJIS,
  summarizeAttendance,
  type AttendanceEvent,
  type Message,
  type PlanDetail,
  type Quote,
  type SystemEvent,
  type UserSummary,
} from '@nowish/contract';
import {html, type Html, type HtmlValue} from '../../html';
import {renderAvatar, renderLink} from '../components';
import {renderActionForm, renderButton} from '../forms';
import type {FormValues, MemberPageContext} from '../pageContext';
import {formatStart, formatTime} from './planText';
import {renderUserText} from './userText';

const MAX_LISTED_NAME_COUNT = 3;

/** Returns the URL of the shown part of the chat, with one message selected or being answered. */
export function getChatUrl(
  {path, query}: MemberPageContext,
  selection: Record<string, string> = {},
): string {
  return `${path}?${new URLSearchParams({...(query.before && {before: query.before}), ...selection}).toString()}`;
}

/** The redirect after the action inherits the fragment, so the page returns to `message`. */
function renderMessageForm(
  context: MemberPageContext,
  {id, sequenceNumber}: Message,
  values: FormValues & {intent: string},
  buttons: HtmlValue,
): Html {
  const path = `${getChatUrl(context)}#m${sequenceNumber}`;
  return renderActionForm({...context, path}, {messageId: id, ...values}, buttons);
}

function getUserName({t, userId}: MemberPageContext, user: UserSummary | null): string {
  if (!user) return t('chatPage.deletedUser');
  return user.id === userId ? t('page.you') : isolateText(user.displayName);
}

export function renderAttendanceLines(
  context: MemberPageContext,
  events: AttendanceEvent[],
): HtmlValue {
  const {t, language, userId} = context;
  const summary = summarizeAttendance(events);
  return ATTENDANCE_OUTCOMES.filter(outcome => summary[outcome].length > 0).map(outcome => {
    const users = summary[outcome];
    const names = users
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map(user => (user ? isolateText(user.displayName) : t('chatPage.deletedUser')));
    if (users.length > names.length)
      names.push(t('chatPage.others', {count: users.length - names.length}));
    const text = users.every(user => user?.id === userId)
      ? t(`chatPage.ownAttendance.${outcome}`)
      : t(`chatPage.attendance.${outcome}`, {
          names: new Intl.ListFormat(language).format(names),
          count: users.length,
        });
    return html`<li class="line">${text}</li>`;
  });
}

export function renderSystemLine(
  context: MemberPageContext,
  plan: PlanDetail,
  event: SystemEvent,
): Html {
  const text = context.t(`chatPage.events.${event.type}`, {
    start: event.type === 'time_changed' && formatStart(context, {...plan, ...event.params}),
    placeName: event.type === 'place_changed' && isolateText(event.params.placeName),
  });
  return html`<li class="line">${text}</li>`;
}

export function renderQuote(context: MemberPageContext, quote: Omit<Quote, 'id'>): Html {
  const {t} = context;
  if (quote.sequenceNumber === null) return html`<small>${t('chatPage.quoteUnavailable')}</small>`;
  return html`<b>${getUserName(context, quote.sender)}</b>
    <small dir="auto">${quote.text || t('chatPage.photo')}</small>`;
}

/** Each button posts the state that it leads to, so a repeated submission changes nothing more. */
function renderReactions(
  context: MemberPageContext,
  message: Message,
  isSelected: boolean,
  isReadOnly: boolean,
): HtmlValue {
  const buttons = REACTION_EMOJIS.flatMap(emoji => {
    const {count, isOwn = false} =
      message.reactions.find(reaction => reaction.emoji === emoji) ?? {};
    if (!count && (!isSelected || isReadOnly)) return [];
    return html`<button
      class="reaction"
      name="emoji"
      value="${!isOwn && emoji}"
      aria-pressed="${String(isOwn)}"
      ${isReadOnly && 'disabled'}>
      ${emoji} ${count}
    </button>`;
  });
  return buttons.length > 0 && renderMessageForm(context, message, {intent: 'react'}, buttons);
}

function renderMessageOptions(
  context: MemberPageContext,
  plan: PlanDetail,
  message: Message,
  isReadOnly: boolean,
): Html {
  const {t, userId} = context;
  const {id: messageId, senderId, sequenceNumber} = message;
  const isHost = plan.hostId === userId;
  const isPinned = plan.pinnedMessage?.id === messageId;
  const replyUrl = `${getChatUrl(context, {reply: String(sequenceNumber)})}#composer`;
  return html`<div class="options">
    ${!isReadOnly && html`<a class="chip" href="${replyUrl}" data-inline>${t('chatPage.reply')}</a>`}
    ${
      isHost &&
      !isReadOnly &&
      renderMessageForm(
        context,
        message,
        {intent: 'pin', messageId: isPinned ? undefined : messageId},
        renderButton(t(isPinned ? 'chatPage.unpin' : 'chatPage.pin'), 'chip'),
      )
    }
    ${senderId !== userId && renderLink('#report', t('page.report.link'), 'chip')}
    ${
      (isHost || senderId === userId) &&
      html`<details>
        <summary class="chip">${t('chatPage.delete')}</summary>
        <small>${t('chatPage.deleteWarning')}</small>
        ${renderMessageForm(context, message, {intent: 'deleteMessage'}, renderButton(t('chatPage.confirmDelete'), 'button destructive small'))}
      </details>`
    }
  </div>`;
}

function renderBubble(
  context: MemberPageContext,
  message: Message,
  firstSequenceNumber: number,
): Html {
  const {t, path} = context;
  const {messageType, replyTo, photoUrl, photoSize, text} = message;
  if (messageType === 'removed')
    return html`<div class="bubble removed">${t('chatPage.removed')}</div>`;
  const quotedNumber = replyTo?.sequenceNumber ?? message.sequenceNumber;
  const quotedPageUrl =
    quotedNumber < firstSequenceNumber ? `${path}?before=${quotedNumber + 1}` : '';
  return html`<div class="bubble">
    ${replyTo && renderLink(`${quotedPageUrl}#m${quotedNumber}`, renderQuote(context, replyTo), 'quote')}
    ${
      photoUrl &&
      renderLink(
        photoUrl,
        html`<img
          src="${getPhotoVariantUrl(photoUrl, 'medium')}"
          alt="${t('chatPage.photo')}"
          width="${photoSize?.width}"
          height="${photoSize?.height}"
          loading="lazy" />`,
      )
    }
    ${text && renderUserText(text)}
  </div>`;
}

export function renderMessage(
  context: MemberPageContext,
  plan: PlanDetail,
  message: Message,
  {isFirstOfRun, firstSequenceNumber}: {isFirstOfRun: boolean; firstSequenceNumber: number},
): Html {
  const {t, userId, query, now} = context;
  const number = String(message.sequenceNumber);
  const isOwn = message.senderId === userId;
  const hasOptions = message.messageType === 'user';
  const isSelected = hasOptions && query.message === number;
  const isReadOnly = getChatReadOnlyReason(plan, now.getTime()) !== null;
  const optionsUrl = `${getChatUrl(context, isSelected ? {} : {message: number})}#m${number}`;
  return html`<li id="m${number}" class="message ${isOwn && 'own'} ${isSelected && 'selected'}">
    ${
      isFirstOfRun &&
      hasOptions && [
        html`<small class="sender"
          ><b>${getUserName(context, message.sender)}</b> ·
          ${formatTime(context, plan, Date.parse(message.sentAt))}</small
        >`,
        !isOwn && renderAvatar(message.sender, 'small'),
      ]
    }
    <div class="bubble-row">
      ${renderBubble(context, message, firstSequenceNumber)}
      ${hasOptions && html`<a class="more" href="${optionsUrl}" aria-label="${t('chatPage.options')}" data-inline>•••</a>`}
    </div>
    ${renderReactions(context, message, isSelected, isReadOnly)}
    ${isSelected && renderMessageOptions(context, plan, message, isReadOnly)}
  </li>`;
}
