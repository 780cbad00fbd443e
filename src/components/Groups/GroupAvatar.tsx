import Avatar from '../shared/Avatar';
import {useGroupName} from './useGroupName';

interface GroupAvatarProps {
  group: {name: string};
  size?: number;
}

export default function GroupAvatar({group, size = 44}: GroupAvatarProps): React.JSX.Element {
  const name = useGroupName(group.name);
  // The colour derives from the name, so that it is the same before and after joining.
  return <Avatar user={{id: name, displayName: name, photoUrl: null}} size={size} shape="tile" />;
}
