import {useContext} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  MaxFontScaleContext,
  TYPOGRAPHY,
  useThemedStyles,
  type ColorName,
  type TextVariant,
  type Theme,
} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'sectionLabel'];
/** Titles scale less than body text, as in the system type ramps, so that a word fits a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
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
  const colorStyles = useThemedStyles(createStyles);
  const maxFontScale = useContext(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScale}
      {...textProps}
      style={[TYPOGRAPHY[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({centered: {textAlign: 'center'}});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, {color}])),
  );
