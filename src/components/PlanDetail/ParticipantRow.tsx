import type {UserSummary} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {selectIsOffline} from '../../store/connectivity/selectors';
import Avatar from '../shared/Avatar';
import Button from '../shared/Button';
import ListRow from '../shared/ListRow';

interface ParticipantRowProps {
  user: UserSummary;
  subtitle?: React.ReactNode;
  onRemove: ((user: UserSummary) => void) | undefined;
}

export default function ParticipantRow({
  user,
  subtitle,
  onRemove,
}: ParticipantRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const isCurrentUser = useCurrentUser().id === user.id;
  return (
    <ListRow
      title={isCurrentUser ? t('common.you') : user.displayName}
      subtitle={subtitle}
      leading={<Avatar user={user} />}
      onPress={() => navigation.push('Profile', {userId: user.id})}
      action={
        onRemove &&
        !isCurrentUser && (
          <Button
            aria-label={t('attendees.removeNamed', {name: user.displayName})}
            label={t('attendees.remove')}
            variant="dangerOutlined"
            size="small"
            isDisabled={isOffline}
            onPress={() => onRemove(user)}
          />
        )
      }
    />
  );
}
