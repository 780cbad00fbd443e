import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUser} from '../../hooks/useUsers';
import Avatar from '../shared/Avatar';
import Touchable from '../shared/Touchable';

interface SenderAvatarProps {
  senderId: string | null;
}

export default function SenderAvatar({senderId}: SenderAvatarProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const sender = useUser(senderId);
  const avatar = <Avatar user={sender} size={32} />;
  if (!sender) return <View style={styles.target}>{avatar}</View>;
  return (
    <Touchable
      aria-label={sender.displayName}
      onPress={() => navigation.push('Profile', {userId: sender.id})}
      style={styles.target}>
      {avatar}
    </Touchable>
  );
}

const styles = StyleSheet.create({target: {alignItems: 'center', justifyContent: 'flex-end'}});
