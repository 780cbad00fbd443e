import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {MaxFontScaleContext, TYPOGRAPHY, type TextVariant} from '../../theme';
import AppText, {MAX_FONT_SCALES, type AppTextProps} from './AppText';

interface WordFitTextProps extends AppTextProps {
  variant: TextVariant;
  /** The text whose longest word must fit a line. It is also the default of `children`. */
  text: string;
  /** The part of the window's width that is not available to the text. */
  inset: number;
}

/** The mean width of a bold letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.6;
/** Latin, Greek and Cyrillic words. Scripts without spaces can wrap inside a run of letters. */
const WORD_PATTERN = /[A-Za-z\u00c0-\u02ff\u0370-\u0481]+/g;

/** Text that follows the system text size only as far as its longest word fits a line. */
export default function WordFitText({
  variant,
  text,
  inset,
  children = text,
  maxFontSizeMultiplier,
  ...textProps
}: WordFitTextProps): React.JSX.Element {
  const {width} = useWindowDimensions();
  const defaultMaxScale = useContext(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  const letterCount = Math.max(1, ...(text.match(WORD_PATTERN) ?? []).map(word => word.length));
  const wordWidth = letterCount * LETTER_WIDTH_RATIO * TYPOGRAPHY[variant].fontSize;
  const maxScale = Math.min(
    (width - inset) / wordWidth,
    maxFontSizeMultiplier ?? defaultMaxScale ?? Infinity,
  );
  return (
    <AppText {...textProps} variant={variant} maxFontSizeMultiplier={Math.max(1, maxScale)}>
      {children}
    </AppText>
  );
}
