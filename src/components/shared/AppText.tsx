import {useContext} from 'react';
import {Text, type TextProps} from 'react-native';
import {
  MaxFontScaleContext,
  TYPOGRAPHY,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'sectionLabel'];
/** Titles scale less than body text, as in the system type ramps, so that a word fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  headline: 1.3,
  wordmark: 1.3,
  screenTitle: 1.25,
  heading: 1.5,
};

export default function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text',
  isCentered = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const {colors} = useTheme();
  const typography = TYPOGRAPHY[variant];
  const maxFontScale = useContext(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScale}
      {...textProps}
      style={[typography, {color: colors[color]}, isCentered && {textAlign: 'center'}, style]}
    />
  );
}
