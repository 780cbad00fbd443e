import {
  KeyboardAvoidingView,
  type ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import FormScrollView from './FormScrollView';

interface ScreenProps {
  /** Pinned below the status bar. */
  header?: React.ReactNode;
  /** Pinned above the home indicator or the keyboard. */
  footer?: React.ReactNode;
  /** False draws the footer without its card fill and hairline. */
  hasFooterBorder?: boolean;
  surface?: 'background' | 'card';
  isScrollable?: boolean;
  /** Adds the gutter around the content and a gap between its children. */
  isPadded?: boolean;
  /** False when a tab bar or the content itself clears the home indicator. */
  hasBottomInset?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: React.Ref<ScrollView>;
  children: React.ReactNode;
}

/** The root of a screen. Its top edge must be the window's, which keyboard avoidance measures from. */
export default function Screen({
  header,
  footer,
  hasFooterBorder = true,
  surface = 'background',
  isScrollable = false,
  isPadded = false,
  hasBottomInset = true,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = hasBottomInset ? insets.bottom : 0;
  const contentInsetStyle = {paddingBottom: footer ? 0 : bottomInset};
  const content = (
    <View
      style={[
        isScrollable ? styles.growing : styles.filling,
        isPadded && styles.padded,
        contentStyle,
      ]}>
      {children}
    </View>
  );
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    // The negative offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.filling,
        styles[surface],
        {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {header}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          style={styles.filling}
          contentContainerStyle={[styles.growing, contentInsetStyle]}>
          {content}
        </FormScrollView>
      ) : (
        <View style={[styles.filling, contentInsetStyle]}>{content}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            hasFooterBorder && styles.borderedFooter,
            {paddingBottom: bottomInset + SPACING.md},
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    filling: {flex: 1},
    growing: {flexGrow: 1},
    background: {backgroundColor: colors.background},
    card: {backgroundColor: colors.card},
    padded: {gap: SPACING.gutter, padding: SPACING.gutter, paddingTop: SPACING.sm},
    footer: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md},
    borderedFooter: {
      borderTopWidth: SIZES.hairline,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
  });
