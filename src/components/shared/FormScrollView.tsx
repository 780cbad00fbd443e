import {createContext, useImperativeHandle, useRef} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import {SPACING} from '../../theme';

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: React.Ref<ScrollView>;
}

/** A `TextField` stores its container here while it has focus. */
export const FocusedFieldContext = createContext<React.RefObject<View | null>>({current: null});

/** Keeps the focused field, with its hint or error, in view when the keyboard shrinks the viewport. */
export default function FormScrollView({
  ref,
  contentContainerStyle,
  children,
  ...scrollProps
}: FormScrollViewProps): React.JSX.Element {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView);

  function scrollToFocusedField(event: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = Math.min(y, y + height + SPACING.sm - viewportHeight);
      if (scrollOffset.current < minOffset) scrollRef.current?.scrollTo({y: minOffset});
    });
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={scrollToFocusedField}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}>
      <View ref={contentRef} style={contentContainerStyle}>
        <FocusedFieldContext value={focusedFieldRef}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({container: {flexGrow: 1}});
