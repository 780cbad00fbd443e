import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import {useIsFocused} from '@react-navigation/native';
import {memo} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {
  selectChatListItems,
  selectChatListStatus,
  type ChatListItem,
} from '../../store/chat/selectors';
import {chatsRequested} from '../../store/chat/slice';
import {selectIsOffline} from '../../store/connectivity/selectors';
import Divider from '../shared/Divider';
import EmptyState from '../shared/EmptyState';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import SectionLabel from '../shared/SectionLabel';
import StackHeader from '../shared/StackHeader';
import ChatListRow from './ChatListRow';
import UnsentMessages from './UnsentMessages';

interface ChatListProps {
  items: ChatListItem[];
}

const ChatList = memo(function ChatList({items}: ChatListProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {nextCursor, isFetching, failure} = useAppSelector(selectChatListStatus);
  const isOffline = useAppSelector(selectIsOffline);
  const hasItems = items.length > 0;

  return (
    <Screen header={<StackHeader title={t('chatList.title')} />}>
      <PagedList
        query={{
          key: 'chats',
          items,
          result: undefined,
          isFetching,
          isLoading: isFetching && !hasItems,
          failure: isOffline && hasItems ? undefined : failure,
          hasNextPage: Boolean(nextCursor),
          refetch: () => dispatch(chatsRequested({})),
          fetchNextPage: () =>
            nextCursor && !isFetching && dispatch(chatsRequested({cursor: nextCursor})),
        }}
        header={<UnsentMessages />}
        hasTopDivider={false}
        renderItem={({plan, summary, unreadCount, section}) => (
          <>
            {section && (
              <>
                <SectionLabel label={t(`chatList.${section}`)} />
                <Divider />
              </>
            )}
            <ChatListRow plan={plan} summary={summary} unreadCount={unreadCount} />
          </>
        )}
        emptyState={
          <EmptyState
            icon={faComments}
            title={t('chatList.emptyTitle')}
            message={t('chatList.emptyMessage')}
            action={{label: t('chatList.findPlans'), onPress: () => navigation.popToTop()}}
          />
        }
      />
    </Screen>
  );
});

export default function ChatListScreen(): React.JSX.Element {
  const isFocused = useIsFocused();
  // A covered list retains its items, so the messages of the open chat do not render it.
  const items = useAppSelector(
    selectChatListItems,
    (first, second) => !isFocused || first === second,
  );
  return <ChatList items={items} />;
}
