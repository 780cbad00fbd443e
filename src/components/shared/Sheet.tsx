import {useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {RADII, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import {DoubleTapOverlay, PressFilterContext} from './DoubleTapGuard';
import FormScrollView from './FormScrollView';
import SheetHandle from './SheetHandle';
import SheetHeader, {type SheetHeaderProps} from './SheetHeader';

export interface SheetProps extends SheetHeaderProps {
  isVisible: boolean;
  /** Called once the sheet is off screen. iOS cannot present a picker or another modal earlier. */
  onDismissed?: () => void;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: React.ReactNode;
  /** False removes the content's gutter and gap, for `ListRow` children. */
  isPadded?: boolean;
  children?: React.ReactNode;
}

const SLIDE_DISTANCE = 320;
const SLIDE_DURATION_MS = 220;

function SheetModal({
  isVisible: isRequested,
  onClose,
  onDismissed,
  footer,
  isPadded = true,
  children,
  ...headerProps
}: SheetProps): React.JSX.Element {
  const isMotionReduced = useReducedMotion();
  const filterPress = useContext(PressFilterContext);
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  // A Modal is above every screen, so it would cover the one that a link or a notification opens.
  const isVisible = useIsScreenVisible() && isRequested;
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const wasVisible = useRef(false);

  const handleVisibilityChange = useEffectEvent(() => {
    // KeyboardAvoidingView does not account for a keyboard that was open before it mounted.
    if (isVisible) Keyboard.dismiss();
    Animated.timing(translateY, {
      toValue: isVisible || isMotionReduced ? 0 : SLIDE_DISTANCE,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
    // Modal never calls onDismiss on Android, where the dialog is removed in the same commit.
    if (!isVisible && Platform.OS === 'android') onDismissed?.();
  });

  useEffect(() => {
    if (wasVisible.current !== isVisible) handleVisibilityChange();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      aria-label={headerProps.title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismissed}>
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          onAccessibilityEscape={onClose}
          style={styles.backdrop}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={event => {
              if (filterPress(event)) onClose();
            }}
            style={[styles.closeTarget, {minHeight: insets.top + SIZES.touchTarget}]}
          />
          <Animated.View
            style={[
              styles.panel,
              {paddingBottom: insets.bottom + SPACING.md, transform: [{translateY}]},
            ]}>
            <FormScrollView alwaysBounceVertical={false}>
              <SheetHeader {...headerProps} onClose={onClose} />
              <View style={isPadded && styles.paddedContent}>{children}</View>
            </FormScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
            <SheetHandle translateY={translateY} onClose={onClose} />
          </Animated.View>
          <DoubleTapOverlay />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Mounts the modal at its first opening, so that an unused sheet adds no work to its screen's renders. */
export default function Sheet(props: SheetProps): React.JSX.Element | null {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isVisible && !hasOpened) setHasOpened(true);
  return hasOpened ? <SheetModal {...props} /> : null;
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    backdrop: {flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop},
    closeTarget: {flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0},
    panel: {
      flexShrink: 1,
      paddingTop: SPACING.md,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.card,
    },
    paddedContent: {gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: 14},
    footer: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gutter},
  });
