import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useThemedStyles, type Theme} from '../../theme';
import AppText from './AppText';
import Avatar, {type AvatarUser} from './Avatar';

interface AvatarStackProps {
  users: readonly (AvatarUser | null)[];
  /** Includes users who are counted but not listed. */
  totalCount: number;
  /** Draws the first unlisted users as silhouettes. */
  hasAnonymousAvatars?: boolean;
  isMuted?: boolean;
}

const AVATAR_SIZE = 28;
const RING_WIDTH = 2;
const OVERLAP = 8;
const NARROW_WINDOW_WIDTH = 360;

export default function AvatarStack({
  users,
  totalCount,
  hasAnonymousAvatars = false,
  isMuted,
}: AvatarStackProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const {width} = useWindowDimensions();
  const maxCount = hasAnonymousAvatars || width < NARROW_WINDOW_WIDTH ? 3 : 5;
  const visibleUsers = Array.from(
    {length: Math.min(maxCount, hasAnonymousAvatars ? totalCount : users.length)},
    (_, index) => users[index] ?? null,
  );
  const overflowCount = totalCount - visibleUsers.length;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleUsers.map((user, index) => (
        <View key={user?.id ?? index} style={styles.ring}>
          <Avatar user={user} size={AVATAR_SIZE - 2 * RING_WIDTH} isMuted={isMuted} />
        </View>
      ))}
      {overflowCount > 0 && (
        <View style={[styles.ring, styles.overflow]}>
          <AppText
            variant="pill"
            color="secondary"
            allowFontScaling={false}>{`+${overflowCount}`}</AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    stack: {flexDirection: 'row', paddingLeft: OVERLAP - RING_WIDTH},
    ring: {
      minWidth: AVATAR_SIZE,
      height: AVATAR_SIZE,
      marginLeft: -OVERLAP,
      borderRadius: AVATAR_SIZE / 2,
      borderWidth: RING_WIDTH,
      borderColor: colors.card,
      backgroundColor: colors.input,
    },
    overflow: {alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3},
  });
