import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {ScrollView, StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMessageSummary} from '../../hooks/useMessageSummary';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector, useAppStore} from '../../hooks/useStore';
import {useCurrentUser} from '../../hooks/useUsers';
import {selectChatHistory, selectOpenChat} from '../../store/chat/selectors';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectDeviceLocale, selectNowMs} from '../../store/device/selectors';
import {resyncRequested} from '../../store/lifecycleActions';
import {selectQueuedMessages} from '../../store/sendQueue/selectors';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import EmptyState from '../shared/EmptyState';
import ErrorNotice from '../shared/ErrorNotice';
import PlaceholderRows from '../shared/PlaceholderRows';
import {buildChatRows, type ChatEntry} from './chatRows';
import MessageList from './MessageList';
import MessageOptionsSheet from './MessageOptionsSheet';
import {useNextTaskValue} from './useNextTaskValue';

interface ConversationProps {
  plan: StoredPlan;
}

export default memo(function Conversation({plan}: ConversationProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const userId = useCurrentUser().id;
  const {timeZone} = useAppSelector(selectDeviceLocale);
  const isOffline = useAppSelector(selectIsOffline);
  const failure = useAppSelector(state => selectOpenChat(state)?.failure);
  const {messages, historyVersion, hasOlderMessages} = useAppSelector(state =>
    selectChatHistory(state, plan.id),
  );
  const queuedMessages = useAppSelector(
    state => selectQueuedMessages(state).filter(({planId}) => planId === plan.id),
    shallowEqual,
  );
  // The cleared composer paints before the list renders the message that was sent.
  const listedQueue = useNextTaskValue(queuedMessages);
  // The id outlives its queue entry, which an early acknowledgement removes before it is listed.
  const [submittedId, setSubmittedId] = useState<string>();
  const lastQueuedId = queuedMessages.at(-1)?.clientId;
  if (lastQueuedId && lastQueuedId !== submittedId) setSubmittedId(lastQueuedId);
  const listedSubmittedId = useNextTaskValue(submittedId);
  // The headings of the oldest message depend on an unloaded one. Omitting its row keeps every row's
  // height, and so the scroll position, constant when an older page arrives.
  const rows = useMemo(
    () => buildChatRows(messages, listedQueue, userId, timeZone).slice(hasOlderMessages ? 1 : 0),
    [messages, listedQueue, userId, timeZone, hasOlderMessages],
  );
  const optionsSheet = useSheet<ChatEntry>();
  const isLoaded = historyVersion !== null;

  const [openedAtMs] = useState(() => selectNowMs(store.getState()));
  const lastMessage = messages.at(-1);
  const isIncoming =
    lastMessage && lastMessage.senderId !== userId && Date.parse(lastMessage.sentAt) > openedAtMs;
  useAnnouncement(useMessageSummary(isIncoming ? lastMessage : null));

  return (
    <>
      {failure && !(isOffline && isLoaded) && (
        <ErrorNotice
          message={failure.message}
          onRetry={() => dispatch(resyncRequested())}
          style={styles.failure}
        />
      )}
      {rows.length > 0 ? (
        <MessageList
          plan={plan}
          rows={rows}
          submittedId={listedSubmittedId}
          onOpenOptions={optionsSheet.open}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.status}>
          {isLoaded && (
            <EmptyState
              icon={faComments}
              title={t('chatList.noMessages')}
              message={t('chat.emptyMessage')}
            />
          )}
          {!isLoaded && !failure && <PlaceholderRows />}
        </ScrollView>
      )}
      {optionsSheet.target && (
        <MessageOptionsSheet {...optionsSheet.props} entry={optionsSheet.target} />
      )}
    </>
  );
});

const styles = StyleSheet.create({failure: {margin: SPACING.md}, status: {flexGrow: 1}});
