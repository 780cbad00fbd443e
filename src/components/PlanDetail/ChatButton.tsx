import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectUnreadCount} from '../../store/chat/selectors';
import Button from '../shared/Button';

interface ChatButtonProps {
  planId: string;
  isPrimary: boolean;
  /** Shares a row with two other buttons, which leaves no room for the icon. */
  isStretched?: boolean;
}

export default function ChatButton({
  planId,
  isPrimary,
  isStretched = false,
}: ChatButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const count = useAppSelector(state => selectUnreadCount(state, planId));
  return (
    <Button
      label={t('attendance.openChat')}
      accessibilityHint={count > 0 ? t('planDetail.unreadCount', {count}) : undefined}
      icon={!isStretched && count === 0 ? faComment : undefined}
      badgeCount={count}
      variant={isPrimary ? 'filled' : 'outlined'}
      onPress={() => navigation.navigate('Chat', {planId})}
      isStretched={isStretched}
    />
  );
}
