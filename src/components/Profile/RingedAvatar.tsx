import {StyleSheet, View} from 'react-native';
import {useThemedStyles, type Theme} from '../../theme';
import Avatar, {type AvatarUser} from '../shared/Avatar';

interface RingedAvatarProps {
  user: AvatarUser | null;
  /** Drawn over the avatar and clipped to it. */
  children?: React.ReactNode;
}

const OUTER_SIZE = 112;
const RING_WIDTH = 3;

export default function RingedAvatar({user, children}: RingedAvatarProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.ring}>
      <View style={styles.clip}>
        <Avatar user={user} size={OUTER_SIZE - 4 * RING_WIDTH} />
        {children}
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    ring: {
      padding: RING_WIDTH,
      borderRadius: OUTER_SIZE / 2,
      borderWidth: RING_WIDTH,
      borderColor: colors.accent,
    },
    clip: {overflow: 'hidden', borderRadius: OUTER_SIZE / 2},
  });
