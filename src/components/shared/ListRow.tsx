import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useContext} from 'react';
import {StyleSheet, useWindowDimensions, View, type AccessibilityProps} from 'react-native';
import {
  getToneBackground,
  MaxFontScaleContext,
  SPACING,
  useThemedStyles,
  type ColorName,
  type Theme,
} from '../../theme';
import AppText from './AppText';
import Icon, {type IconDefinition} from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';
import WordFitText from './WordFitText';

export interface ListRowProps extends AccessibilityProps {
  /** A string, or nested text elements. */
  title: React.ReactNode;
  /** The plain text of a `title` that has nested elements. */
  titleText?: string;
  subtitle?: React.ReactNode;
  titleColor?: ColorName;
  titleLineCount?: number;
  subtitleLineCount?: number;
  /** An icon or an emoji, drawn in a tinted tile. */
  icon?: IconDefinition | string;
  leading?: React.ReactNode;
  value?: string;
  /** Sets `value` in the accent colour. */
  isValueProminent?: boolean;
  /** Non-interactive content inside the row's press target. */
  trailing?: React.ReactNode;
  /** A separate control beside the row's press target. */
  action?: React.ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** Above this scale the text takes the row's width: no icon, and the value and action below it. */
const MAX_INLINE_FONT_SCALE = 1.3;
/** The width beside the title: the margins and a chevron, and an avatar with its gap. */
const TITLE_INSET = 56;
const LEADING_INSET = 52;

export default function ListRow({
  title,
  titleText = typeof title === 'string' ? title : '',
  subtitle,
  titleLineCount,
  subtitleLineCount,
  icon,
  leading,
  value,
  isValueProminent = false,
  trailing,
  action,
  onPress,
  isSelected,
  isDestructive = false,
  isDisabled = false,
  titleColor = isDestructive ? 'error' : 'text',
  hasChevron = onPress !== undefined && isSelected === undefined && !action,
  ...accessibilityProps
}: ListRowProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const maxFontScale = useContext(MaxFontScaleContext) ?? Infinity;
  const isStacked = Math.min(useWindowDimensions().fontScale, maxFontScale) > MAX_INLINE_FONT_SCALE;
  const tone = isDestructive ? 'danger' : 'accent';
  const contentStyle = [
    styles.content,
    isStacked && styles.stackedContent,
    isSelected && styles.selectedContent,
  ];
  const valueText = value !== undefined && (
    <AppText
      variant={isValueProminent ? 'chip' : 'secondary'}
      color={isValueProminent ? 'accentText' : 'secondary'}
      style={!isStacked && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon !== undefined && !isStacked && (
        <IconTile icon={icon} tone={isDisabled ? 'muted' : tone} />
      )}
      {leading}
      <View style={styles.titles}>
        <WordFitText
          variant="row"
          text={titleText}
          inset={TITLE_INSET + (leading ? LEADING_INSET : 0)}
          color={isDisabled ? 'secondary' : titleColor}
          numberOfLines={titleLineCount}>
          {title}
        </WordFitText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {trailing ?? (isSelected && <Icon icon={faCheck} color="accentText" />)}
      {hasChevron && <Icon icon={faChevronRight} size={12} color="secondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {action ? (
        <View style={isStacked ? styles.stackedAction : styles.action}>{action}</View>
      ) : null}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      backgroundColor: colors.card,
    },
    content: {
      flex: 1,
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: 10,
    },
    selectedContent: {backgroundColor: getToneBackground(colors, 'accent')},
    stackedContent: {flexBasis: '100%'},
    stackedAction: {flex: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm},
    titles: {flex: 1, gap: 1},
    value: {maxWidth: '40%', marginHorizontal: -SPACING.xs, textAlign: 'right'},
    action: {maxWidth: '45%', marginLeft: -SPACING.xs, paddingRight: SPACING.md},
  });
