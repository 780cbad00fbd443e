import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {api} from '../../store/requests/api';
import {selectChatListItems} from '../../store/chat/selectors';
import {selectIsOffline} from '../../store/connectivity/selectors';
import Divider from '../shared/Divider';
import EmptyState from '../shared/EmptyState';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import SectionLabel from '../shared/SectionLabel';
import StackHeader from '../shared/StackHeader';
import ChatListRow from './ChatListRow';

export default function ChatListScreen({navigation}: ScreenProps<'Chats'>): React.JSX.Element {
  const {t} = useTranslation();
  // The query loads pages into the chat slice, whose items are live and available offline.
  const query = usePagedQuery(api.listChats, {});
  const isFocused = useIsFocused();
  // A covered list retains its items, so the messages of the open chat do not render it.
  const items = useAppSelector(
    selectChatListItems,
    (first, second) => !isFocused || first === second,
  );
  const isOffline = useAppSelector(selectIsOffline);
  const hasItems = items.length > 0;

  return (
    <Screen header={<StackHeader title={t('chatList.title')} />}>
      <PagedList
        query={{
          ...query,
          items,
          result: undefined,
          isLoading: query.isLoading && !hasItems,
          failure: isOffline && hasItems ? undefined : query.failure,
        }}
        hasTopDivider={false}
        renderItem={({plan, summary, section}) => (
          <>
            {section && (
              <>
                <SectionLabel label={t(`chatList.${section}`)} />
                <Divider />
              </>
            )}
            <ChatListRow plan={plan} summary={summary} />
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
}
