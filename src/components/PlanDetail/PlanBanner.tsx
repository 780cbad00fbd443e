import {getPhotoVariantUrl, type Plan} from '@nowish/contract';
import {StyleSheet, Text, View} from 'react-native';
import {CATEGORY_EMOJI, useThemedStyles, type Theme} from '../../theme';
import RemotePhoto from '../Photos/RemotePhoto';

interface PlanBannerProps {
  plan: Pick<Plan, 'category' | 'coverUrl'>;
}

/** The top of a card: the cover, else the category's emoji. */
export default function PlanBanner({plan}: PlanBannerProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={[styles.banner, plan.coverUrl !== null && styles.cover]}>
      {plan.coverUrl ? (
        <RemotePhoto
          uri={getPhotoVariantUrl(plan.coverUrl, 'medium')}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text allowFontScaling={false} style={styles.emoji}>
          {CATEGORY_EMOJI[plan.category]}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    banner: {backgroundColor: colors.accentTint},
    cover: {width: '100%', aspectRatio: 5 / 2},
    emoji: {
      paddingVertical: 34,
      fontSize: 48,
      lineHeight: 60,
      textAlign: 'center',
      color: colors.text,
    },
  });
