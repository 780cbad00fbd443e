import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {SPACING, useThemedStyles, type Theme} from '../../theme';

interface SheetHandleProps {
  translateY: Animated.Value;
  onClose: () => void;
}

const CLOSE_DISTANCE = 80;
/** Points per second. */
const CLOSE_VELOCITY = 800;

/** The grabber at the top of a sheet. A downward drag closes the sheet. */
export default function SheetHandle({translateY, onClose}: SheetHandleProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const gesture = usePanGesture({
    onUpdate: ({translationY}) => translateY.setValue(Math.max(0, translationY)),
    onDeactivate({translationY, velocityY}) {
      // The closing animation replaces this one, unless the parent ignores onClose.
      Animated.spring(translateY, {toValue: 0, bounciness: 0, useNativeDriver: true}).start();
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.dragArea}>
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    dragArea: {
      position: 'absolute',
      top: 0,
      width: 120,
      height: 44,
      alignSelf: 'center',
      alignItems: 'center',
      paddingTop: SPACING.sm,
    },
    handle: {width: 36, height: 4, borderRadius: 2, backgroundColor: colors.border},
  });
