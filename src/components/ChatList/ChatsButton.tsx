import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectUnreadMessageCount} from '../../store/chat/selectors';
import IconButton from '../shared/IconButton';

export default function ChatsButton(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const count = useAppSelector(selectUnreadMessageCount);
  const label = count > 0 ? t('chatList.buttonUnread', {count}) : t('chatList.title');
  return (
    <IconButton
      icon={faComment}
      label={label}
      badgeCount={count}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
