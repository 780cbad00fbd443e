import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import {selectChatSummary} from '../../store/chat/selectors';
import IconButton from '../shared/IconButton';
import OptionsSheet from '../shared/OptionsSheet';

interface ChatMenuProps {
  planId: string;
  onOpenPlan: () => void;
}

export default function ChatMenu({planId, onOpenPlan}: ChatMenuProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const update = useCommand(api.updateChat, {scope: planId});
  const isMuted = useAppSelector(state => selectChatSummary(state, planId)?.isMuted ?? false);
  return (
    <>
      <IconButton icon={faEllipsis} label={t('chat.options')} onPress={sheet.open} />
      <OptionsSheet
        {...sheet.props}
        title={t('chat.options')}
        options={[
          {label: t('chat.viewPlan'), icon: faLocationDot, onSelect: onOpenPlan},
          {
            label: t('chat.viewAttendees'),
            icon: faUserGroup,
            onSelect: () => navigation.push('Attendees', {planId}),
          },
          {
            label: t(isMuted ? 'chat.unmute' : 'chat.mute'),
            icon: isMuted ? faBell : faBellSlash,
            onSelect: () => update.run({planId, isMuted: !isMuted}),
          },
        ]}
      />
    </>
  );
}
