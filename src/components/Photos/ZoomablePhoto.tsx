import {useRef, useState} from 'react';
import {Animated, StyleSheet, useWindowDimensions, View, type ImageProps} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

type ZoomablePhotoProps = Pick<ImageProps, 'source' | 'aria-label' | 'onLoad' | 'onError'>;

interface Transform {
  scale: number;
  x: number;
  y: number;
}

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export default function ZoomablePhoto(imageProps: ZoomablePhotoProps): React.JSX.Element {
  const {width, height} = useWindowDimensions();
  const transform = useRef<Transform>({scale: 1, x: 0, y: 0});
  const [animatedScale] = useState(() => new Animated.Value(1));
  const [animatedOffset] = useState(() => new Animated.ValueXY());

  function updateTransform(change: Partial<Transform>): void {
    const requested = {...transform.current, ...change};
    const scale = clamp(requested.scale, 1, MAX_SCALE);
    const overflow = (scale - 1) / 2;
    const x = clamp(requested.x, -overflow * width, overflow * width);
    const y = clamp(requested.y, -overflow * height, overflow * height);
    transform.current = {scale, x, y};
    animatedScale.setValue(scale);
    animatedOffset.setValue({x, y});
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({scaleChange}) => updateTransform({scale: transform.current.scale * scaleChange}),
    }),
    usePanGesture({
      onUpdate: ({changeX, changeY}) =>
        updateTransform({x: transform.current.x + changeX, y: transform.current.y + changeY}),
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () =>
        updateTransform({scale: transform.current.scale > 1 ? 1 : DOUBLE_TAP_SCALE}),
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.Image
          accessible
          {...imageProps}
          resizeMode="contain"
          style={[
            StyleSheet.absoluteFill,
            {transform: [...animatedOffset.getTranslateTransform(), {scale: animatedScale}]},
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({viewport: {flex: 1, overflow: 'hidden'}});
