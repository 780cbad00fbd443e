import {Text, type TextProps} from 'react-native';
import {TYPOGRAPHY, useTheme, type ColorName, type TextVariant} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'sectionLabel'];
const LARGE_FONT_SIZE = 22;

export default function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const {colors} = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <Text
      // Titles scale less than body text, as in the system type ramps, so that a word fits a line.
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.5 : undefined}
      {...textProps}
      style={[typography, {color: colors[color]}, isCentered && {textAlign: 'center'}, style]}
    />
  );
}
