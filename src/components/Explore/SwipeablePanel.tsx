import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {Animated, BackHandler, Platform, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSlideConfig} from './useSlideConfig';

interface SwipeablePanelProps {
  label: string;
  onDismiss: () => void;
  children: React.ReactNode;
}

const SLIDE_DISTANCE = 280;
const ACTIVATION_DISTANCE = 10;
const DISMISSAL_DISTANCE = 80;
/** A release counts as the position that its velocity would reach after this time. */
const PROJECTION_SECONDS = 0.1;
const RESTING_OFFSET = {x: 0, y: 0};

/** Slides up on mount. A swipe down or sideways, Android's back button and the escape gesture dismiss it. */
export default function SwipeablePanel({
  label,
  onDismiss,
  children,
}: SwipeablePanelProps): React.JSX.Element {
  const {width} = useWindowDimensions();
  const slideConfig = useSlideConfig();
  const [offset] = useState(() => new Animated.ValueXY({x: 0, y: SLIDE_DISTANCE}));

  const slideTo = useCallback(
    (toValue: typeof RESTING_OFFSET, onFinish?: () => void) =>
      Animated.timing(offset, {...slideConfig, toValue}).start(
        ({finished}) => finished && onFinish?.(),
      ),
    [offset, slideConfig],
  );

  useEffect(() => slideTo(RESTING_OFFSET), [slideTo]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onDismiss();
        return true;
      });
      return () => subscription.remove();
    }, [onDismiss]),
  );

  const gesture = usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    onUpdate: ({translationX, translationY}) =>
      offset.setValue({x: translationX, y: Math.max(0, translationY)}),
    onDeactivate: event => {
      const x = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const y = event.translationY + event.velocityY * PROJECTION_SECONDS;
      if (event.canceled || Math.max(Math.abs(x), y) < DISMISSAL_DISTANCE) slideTo(RESTING_OFFSET);
      else if (y > Math.abs(x)) slideTo({x: event.translationX, y: y + SLIDE_DISTANCE}, onDismiss);
      else slideTo({x: Math.sign(x) * width, y: 0}, onDismiss);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View role="region" aria-label={label} collapsable={false} onAccessibilityEscape={onDismiss}>
        <Animated.View style={{transform: offset.getTranslateTransform()}}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
