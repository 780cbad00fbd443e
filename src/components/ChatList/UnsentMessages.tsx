import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectPlan} from '../../store/plans/selectors';
import {selectQueuedMessages} from '../../store/sendQueue/selectors';
import MessageActionsProvider from '../Chat/MessageActionsProvider';
import UserMessage from '../Chat/UserMessage';
import SectionLabel from '../shared/SectionLabel';

/** The queued messages of chats that the user can no longer open, to be copied or deleted. */
export default function UnsentMessages(): React.JSX.Element {
  const {t} = useTranslation();
  const messages = useAppSelector(
    state =>
      selectQueuedMessages(state).filter(
        ({planId}) => selectPlan(state, planId)?.rsvpState !== 'going',
      ),
    shallowEqual,
  );
  return (
    <MessageActionsProvider isWritable={false}>
      {messages.length > 0 && <SectionLabel label={t('chatList.unsent')} />}
      {messages.map(message => (
        <UserMessage
          key={message.clientId}
          id={message.clientId}
          entry={message}
          timeMs={message.queuedAtMs}
          isOwn
          startsDay={false}
          startsGroup={false}
          endsGroup
        />
      ))}
    </MessageActionsProvider>
  );
}
