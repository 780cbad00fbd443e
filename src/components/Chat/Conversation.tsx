import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {getChatReadOnlyReason} from '@nowish/contract';
import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMessageSummary} from '../../hooks/useMessageSummary';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {selectOpenChat, selectShownHistory} from '../../store/chat/selectors';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectDeviceLocale, selectNowMs} from '../../store/device/selectors';
import {resyncRequested} from '../../store/lifecycleActions';
import {selectPlanQueue} from '../../store/sendQueue/selectors';
import {SPACING} from '../../theme';
import {isCountedAsUnread} from '../../types/StoredMessage';
import type {StoredPlan} from '../../types/StoredPlan';
import EmptyState from '../shared/EmptyState';
import ErrorNotice from '../shared/ErrorNotice';
import PlaceholderRows from '../shared/PlaceholderRows';
import {buildChatRows} from './chatRows';
import ConversationFrame from './ConversationFrame';
import InfoLine from './InfoLine';
import MessageActionsProvider from './MessageActionsProvider';
import MessageList from './MessageList';
import {useScrollTarget} from './useScrollTarget';
import {useUnreadMarker} from './useUnreadMarker';

interface ConversationProps {
  plan: StoredPlan;
}

export default function Conversation({plan}: ConversationProps): React.JSX.Element {
  const {t} = useTranslation();
  const store = useAppStore();
  const userId = useCurrentUser().id;
  const {timeZone} = useAppSelector(selectDeviceLocale);
  const isOffline = useAppSelector(selectIsOffline);
  const isWritable = useAppSelector(state => !getChatReadOnlyReason(plan, selectNowMs(state)));
  const failure = useAppSelector(state => selectOpenChat(state)?.failure);
  const history = useAppSelector(state => selectShownHistory(state, plan.id));
  const queue = useAppSelector(state => selectPlanQueue(state, plan.id));
  const marker = useUnreadMarker(plan.id);
  const {target, setTarget, isLoadingTarget, isLoadingUnread, listKey} = useScrollTarget(
    plan.id,
    history,
    marker,
  );
  const {messages, excerpt, hasOlderMessages} = history;
  const isLoaded = history.historyVersion !== null && !isLoadingUnread;

  const rows = useMemo(() => {
    if (excerpt) return buildChatRows(excerpt.messages, [], userId, timeZone);
    const allRows = buildChatRows(messages, queue, userId, timeZone);
    // The headings of the oldest message depend on an unloaded one. Omitting its row keeps every
    // row's height, and so the scroll position, constant when an older page arrives.
    return hasOlderMessages && !allRows[0]?.attendanceEvents ? allRows.slice(1) : allRows;
  }, [excerpt, messages, queue, userId, timeZone, hasOlderMessages]);

  const readers = t(`chat.readers.${plan.audience}`);
  const isStartShown = excerpt ? excerpt.afterSequenceNumber === 0 : !hasOlderMessages;
  const header = useMemo(
    () => (isStartShown ? <InfoLine icon={faEye}>{readers}</InfoLine> : null),
    [isStartShown, readers],
  );

  const [openedAtMs] = useState(() => selectNowMs(store.getState()));
  const lastMessage = messages.at(-1);
  const isIncoming =
    lastMessage &&
    isCountedAsUnread(lastMessage, userId) &&
    Date.parse(lastMessage.sentAt) > openedAtMs;
  useAnnouncement(useMessageSummary(isIncoming ? lastMessage : null));

  return (
    <MessageActionsProvider isWritable={isWritable} revealMessage={setTarget}>
      <ConversationFrame plan={plan} onPinPress={setTarget}>
        {failure && !(isOffline && isLoaded) && (
          <ErrorNotice
            message={failure.message}
            onRetry={() => store.dispatch(resyncRequested(['chats']))}
            style={styles.failure}
          />
        )}
        {rows.length > 0 && !isLoadingUnread ? (
          <MessageList
            key={listKey}
            planId={plan.id}
            rows={rows}
            header={header}
            isExcerpt={excerpt !== undefined}
            marker={marker}
            queuedCount={queue.length}
            target={target}
            setTarget={setTarget}
            isLoadingTarget={isLoadingTarget}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.status}>
            {isLoaded && (
              <EmptyState icon={faComments} title={t('chatList.noMessages')} message={readers} />
            )}
            {!isLoaded && !failure && <PlaceholderRows />}
          </ScrollView>
        )}
      </ConversationFrame>
    </MessageActionsProvider>
  );
}

const styles = StyleSheet.create({failure: {margin: SPACING.md}, status: {flexGrow: 1}});
