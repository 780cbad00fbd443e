import {getPhotoVariantUrl, type Category} from '@nowish/contract';
import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {CATEGORY_EMOJI, getToneBackground, RADII, useThemedStyles, type Theme} from '../../theme';
import RemotePhoto from '../Photos/RemotePhoto';

interface CardCoverProps {
  category: Category;
  coverUrl: string | null;
  isMuted: boolean;
}

/** Decorative. The emoji stays behind the photo, so it shows while that loads or if it fails. */
export default memo(function CardCover({
  category,
  coverUrl,
  isMuted,
}: CardCoverProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={[styles.cover, isMuted && styles.mutedCover]}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {CATEGORY_EMOJI[category]}
      </Text>
      {coverUrl !== null && (
        <RemotePhoto uri={getPhotoVariantUrl(coverUrl, 'medium')} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    cover: {
      width: 56,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADII.tile,
      backgroundColor: getToneBackground(colors, 'accent'),
      pointerEvents: 'none',
    },
    mutedCover: {opacity: 0.6, filter: 'grayscale(1)'},
    emoji: {fontSize: 26, color: colors.text},
  });
