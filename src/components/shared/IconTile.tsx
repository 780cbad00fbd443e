import {StyleSheet, Text, View} from 'react-native';
import {getToneBackground, TONE_FOREGROUNDS, useTheme, type Tone} from '../../theme';
import Icon, {type IconDefinition} from './Icon';

interface IconTileProps {
  /** An icon, or an emoji. */
  icon: IconDefinition | string;
  size?: number;
  tone?: Tone;
}

export default function IconTile({
  icon,
  size = 32,
  tone = 'accent',
}: IconTileProps): React.JSX.Element {
  const {colors} = useTheme();
  const glyphSize = Math.round(size * 0.46);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: getToneBackground(colors, tone),
        },
      ]}>
      {typeof icon === 'string' ? (
        <Text
          allowFontScaling={false}
          style={[
            {fontSize: glyphSize, color: colors.text},
            tone === 'muted' && styles.mutedEmoji,
          ]}>
          {icon}
        </Text>
      ) : (
        <Icon icon={icon} size={glyphSize} color={TONE_FOREGROUNDS[tone]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  mutedEmoji: {opacity: 0.7},
});
