import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import type {Group} from '@nowish/contract';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import SavedSwitchRow from '../Settings/SavedSwitchRow';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';

interface GroupSettingsProps {
  group: Group;
  onLeave: () => void;
}

export default function GroupSettings({group, onLeave}: GroupSettingsProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <ListGroup isInset>
      <SavedSwitchRow
        icon={faBellSlash}
        title={t('groups.mute')}
        subtitle={t('groups.muteHint')}
        isOn={group.isMuted}
        request={api.updateOwnGroup}
        createUpdate={isMuted => ({groupId: group.id, isMuted})}
      />
      <ListRow
        icon={faRightFromBracket}
        title={t('groups.leave')}
        isDestructive
        hasChevron={false}
        onPress={onLeave}
      />
    </ListGroup>
  );
}
