import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faThumbtack} from '@fortawesome/free-solid-svg-icons/faThumbtack';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {
  ARRIVAL_STATUSES,
  getChatReadOnlyReason,
  isArrivalWindowOpen,
  isAttendanceEvent,
  isolateText,
  MINUTE_MS,
  type Message,
  type MessagePage,
  type PlanDetail,
} from '@nowish/contract';
import {html, type Html, type HtmlValue} from '../../html';
import {renderLink} from '../components';
import {
  renderActionForm,
  renderAlert,
  renderButton,
  renderClientIdField,
  renderHiddenFields,
} from '../forms';
import {renderIcon} from '../graphics';
import type {MemberPageContext} from '../pageContext';
import {
  getChatUrl,
  renderAttendanceLines,
  renderMessage,
  renderQuote,
  renderSystemLine,
} from './chatMessages';
import {formatDay} from './planText';
import {renderUserText} from './userText';

/** Keeps the page under 100 KB when messages are long. */
const MAX_MESSAGE_LIST_BYTES = 30_000;
const MAX_RUN_GAP_MS = 5 * MINUTE_MS;

export interface Chat extends MessagePage {
  lastReadSequenceNumber: number;
}

/** The messages of others after the read position, and after the viewer's own last one. */
function getUnreadMessages({userId, query}: MemberPageContext, chat: Chat): Message[] {
  if (query.before) return [];
  // The script marks messages as read, and keeps the marker where it was when the page opened.
  const readPosition = query.read ? Number(query.read) : chat.lastReadSequenceNumber;
  return chat.items
    .slice(chat.items.findLastIndex(({senderId}) => senderId === userId) + 1)
    .filter(
      ({messageType, sequenceNumber}) => messageType === 'user' && sequenceNumber > readPosition,
    );
}

function renderRows(context: MemberPageContext, plan: PlanDetail, chat: Chat): HtmlValue {
  const {items} = chat;
  const unreadMessages = getUnreadMessages(context, chat);
  const firstSequenceNumber = items[0]?.sequenceNumber ?? 0;
  const days = items.map(({sentAt}) => formatDay(context, plan, Date.parse(sentAt)));
  const events = items.map(({systemEvent}) => systemEvent);

  function renderContent(message: Message, index: number): HtmlValue {
    const {systemEvent, senderId, sentAt} = message;
    if (isAttendanceEvent(systemEvent)) {
      // The last of consecutive joins and leaves stands for all of them.
      if (isAttendanceEvent(events[index + 1] ?? null)) return null;
      const startIndex =
        events.slice(0, index).findLastIndex(event => !isAttendanceEvent(event)) + 1;
      return renderAttendanceLines(
        context,
        events.slice(startIndex, index + 1).filter(isAttendanceEvent),
      );
    }
    if (systemEvent) return renderSystemLine(context, plan, systemEvent);
    const previous = items[index - 1];
    const isFirstOfRun =
      previous?.messageType !== 'user' ||
      previous.senderId !== senderId ||
      message === unreadMessages[0] ||
      Date.parse(sentAt) - Date.parse(previous.sentAt) > MAX_RUN_GAP_MS;
    return renderMessage(context, plan, message, {isFirstOfRun, firstSequenceNumber});
  }

  let shownDay: string | undefined;
  return items.map((message, index) => {
    const content = renderContent(message, index);
    if (!content) return null;
    const isNewDay = days[index] !== shownDay;
    shownDay = days[index];
    return [
      isNewDay && html`<li class="line day">${shownDay}</li>`,
      message === unreadMessages[0] &&
        html`<li id="unread" class="unread">
          ${context.t('chatPage.unread', {count: unreadMessages.length})}
        </li>`,
      content,
    ];
  });
}

function renderMessageList(context: MemberPageContext, plan: PlanDetail, chat: Chat): Html {
  const {t, path, query} = context;
  const {items, hasMore, latestSequenceNumber, lastReadSequenceNumber} = chat;
  const list = html`<ol>
    ${renderRows(context, plan, chat)}
  </ol>`;
  if (items.length > 1 && Buffer.byteLength(list.markup) > MAX_MESSAGE_LIST_BYTES)
    return renderMessageList(context, plan, {
      ...chat,
      hasMore: true,
      items: items.slice(items.length / 2),
    });
  const hasUnread = getUnreadMessages({...context, query: {before: query.before}}, chat).length > 0;
  return html`<div id="messages" data-live data-read="${lastReadSequenceNumber}">
    ${hasMore && renderLink(`${path}?before=${items[0]?.sequenceNumber}#chat`, t('chatPage.earlier'), 'link')}
    ${list} ${getUnreadMessages(context, chat).length === 0 && html`<span id="unread"></span>`}
    ${query.before && renderLink(`${path}#chat`, t('chatPage.latest'), 'link')}
    ${
      hasUnread &&
      renderActionForm(
        context,
        {intent: 'markRead', lastReadSequenceNumber: String(latestSequenceNumber)},
        renderButton(t('chatPage.markRead'), 'link mark-read'),
      )
    }
  </div>`;
}

function renderPinnedMessage({t}: MemberPageContext, {pinnedMessage, host}: PlanDetail): HtmlValue {
  return (
    pinnedMessage &&
    html`<div class="pinned">
      ${renderIcon(faThumbtack)}
      <div>
        <b>${t('chatPage.pinnedBy', {name: isolateText(host?.displayName ?? '')})}</b>
        ${pinnedMessage.text && renderUserText(pinnedMessage.text)}
        ${pinnedMessage.photoUrl && html`<p>${renderLink(pinnedMessage.photoUrl, t('chatPage.photo'))}</p>`}
      </div>
    </div>`
  );
}

function renderArrivalChips(context: MemberPageContext, plan: PlanDetail): HtmlValue {
  const {t, userId, now} = context;
  const chips = ARRIVAL_STATUSES.map(status => {
    const isCurrent = plan.arrivalStatuses[userId] === status;
    return html`<button
      class="chip"
      name="arrivalStatus"
      value="${!isCurrent && status}"
      aria-pressed="${String(isCurrent)}">
      ${t(`planPage.arrival.${status}`)}
    </button>`;
  });
  return (
    isArrivalWindowOpen(plan, now.getTime()) &&
    renderActionForm(context, {intent: 'setArrival'}, chips)
  );
}

function renderComposer(context: MemberPageContext, {items}: Chat): Html {
  const {t, path, query, values, error} = context;
  const quoted = items.find(
    ({id, sequenceNumber, messageType}) =>
      messageType === 'user' &&
      (id === values.replyToMessageId || String(sequenceNumber) === query.reply),
  );
  return html`<form id="composer" method="post" action="${path}">
    <div id="composer-state" data-live="action">
      ${renderHiddenFields({intent: 'send', replyToMessageId: quoted?.id})}${renderClientIdField()}
      ${values.intent === 'send' && error && renderAlert(error.fields?.text ?? error.message)}
      ${
        quoted &&
        html`<div class="reply">
          <div class="quote">
            ${renderQuote(context, {...quoted, hasPhoto: quoted.photoUrl !== null})}
          </div>
          <a
            href="${getChatUrl(context)}#composer"
            aria-label="${t('chatPage.cancelReply')}"
            data-inline
            >${renderIcon(faXmark)}</a
          >
        </div>`
      }
    </div>
    <input
      name="text"
      value="${values.text}"
      aria-label="${t('chatPage.message')}"
      placeholder="${t('chatPage.message')}"
      dir="auto"
      autocomplete="off"
      enterkeyhint="send"
      required />
    ${renderButton(t('chatPage.send'))}
  </form>`;
}

export function renderChat(context: MemberPageContext, plan: PlanDetail, chat: Chat): Html {
  const {t, path, now} = context;
  const readOnlyReason = getChatReadOnlyReason(plan, now.getTime());
  // A link that differed from the page's URL only in its fragment would not load anything.
  const refreshUrl = `${path}?time=${now.getTime()}#unread`;
  return html`<section id="chat" class="card">
    <div id="chat-title" data-live>
      <div class="card-title">
        <h2>${t('chatPage.title')}</h2>
        <small>${t(`chatPage.readers.${plan.audience}`)}</small>
      </div>
      ${renderPinnedMessage(context, plan)}
    </div>
    <div class="scroller" role="group" aria-label="${t('chatPage.title')}" tabindex="0">
      ${renderMessageList(context, plan, chat)}
    </div>
    <a class="link refresh" href="${refreshUrl}"
      >${renderIcon(faRotateRight)}${t('chatPage.refresh')}</a
    >
    <div id="arrival" data-live>${renderArrivalChips(context, plan)}</div>
    ${readOnlyReason ? html`<p class="footnote">${t('errors.CHAT_READ_ONLY')}</p>` : renderComposer(context, chat)}
  </section>`;
}
