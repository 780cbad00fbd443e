import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {getInitials, getPhotoVariantUrl, PHOTO_VARIANT_EDGES_PX} from '@nowish/contract';
import {memo} from 'react';
import {PixelRatio, StyleSheet, Text, View} from 'react-native';
import {getAvatarColor, useTheme} from '../../theme';
import RemotePhoto from '../Photos/RemotePhoto';
import Icon from './Icon';

export interface AvatarUser {
  id: string;
  displayName: string | null;
  photoUrl: string | null;
}

interface AvatarProps {
  /** Null for a deleted user. */
  user: AvatarUser | null;
  size?: number;
  /** A group has a tile. */
  shape?: 'circle' | 'tile';
  /** Greys the avatar out, for cached content. */
  isMuted?: boolean;
}

const MIN_SIZE_FOR_TWO_INITIALS = 32;

/** Decorative. The initials stay behind the photo, so they show while it loads or if it fails. */
export default memo(function Avatar({
  user,
  size = 40,
  shape = 'circle',
  isMuted = false,
}: AvatarProps): React.JSX.Element {
  const {colors} = useTheme();
  const isColored = user !== null && !isMuted;
  const foreground = isColored ? 'white' : 'secondary';
  const backgroundColor = isColored ? getAvatarColor(user.id) : colors.input;
  const borderRadius = size * (shape === 'circle' ? 0.5 : 0.28);
  const initials = getInitials(user?.displayName ?? '', size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2);
  const variant =
    PixelRatio.getPixelSizeForLayoutSize(size) > PHOTO_VARIANT_EDGES_PX.small ? 'medium' : 'small';
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, borderRadius, backgroundColor}]}>
      {initials === '' ? (
        <Icon icon={faUser} size={size * 0.42} color={foreground} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initials, {fontSize: size * 0.37, color: colors[foreground]}]}>
          {initials}
        </Text>
      )}
      {user?.photoUrl ? (
        <RemotePhoto
          uri={getPhotoVariantUrl(user.photoUrl, variant)}
          style={[StyleSheet.absoluteFill, isMuted && styles.mutedPhoto]}
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  initials: {fontWeight: '700'},
  // iOS ignores the grayscale filter.
  mutedPhoto: {opacity: 0.6, filter: 'grayscale(1)'},
});
