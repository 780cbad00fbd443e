import type {Group} from '@nowish/contract';
import {useTranslation} from '../../hooks/useTranslation';
import ListRow, {type ListRowProps} from '../shared/ListRow';
import GroupAvatar from './GroupAvatar';
import {useGroupName} from './useGroupName';

interface GroupRowProps extends Pick<ListRowProps, 'onPress' | 'action' | 'subtitle'> {
  group: Group;
}

export default function GroupRow({group, ...rowProps}: GroupRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const memberCount = t('groups.memberCount', {count: group.memberCount});
  return (
    <ListRow
      leading={<GroupAvatar group={group} />}
      title={useGroupName(group.name)}
      subtitle={group.isMuted ? `${memberCount} · ${t('groups.muted')}` : memberCount}
      {...rowProps}
    />
  );
}
