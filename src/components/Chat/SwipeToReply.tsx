import {faReply} from '@fortawesome/free-solid-svg-icons/faReply';
import {useMemo, useState} from 'react';
import {
  Animated,
  PanResponder,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useAppDispatch} from '../../hooks/useStore';
import {usePlatform} from '../../platform/PlatformContext';
import {messageDraftChanged} from '../../store/sendQueue/slice';
import {SPACING} from '../../theme';
import Icon from '../shared/Icon';

interface SwipeToReplyProps {
  planId: string;
  /** Null disables the gesture. */
  messageId: string | null;
  style: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 48;
const MAX_DISTANCE = 64;

export default function SwipeToReply({
  planId,
  messageId,
  style,
  children,
}: SwipeToReplyProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const {hapticsGateway} = usePlatform();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const {panHandlers} = useMemo(() => {
    function endSwipe(): void {
      setIsSwiping(false);
      Animated.spring(translateX, {toValue: 0, bounciness: 0, useNativeDriver: true}).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, {dx, dy}) =>
        messageId !== null && dx > ACTIVATION_DISTANCE && dx > 3 * Math.abs(dy),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_event, {dx}) =>
        translateX.setValue(Math.min(MAX_DISTANCE, Math.max(0, dx))),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: endSwipe,
      onPanResponderRelease(_event, {dx}) {
        endSwipe();
        if (dx < REPLY_DISTANCE) return;
        hapticsGateway.play('selection');
        dispatch(messageDraftChanged({planId, replyToMessageId: messageId}));
      },
    });
  }, [dispatch, hapticsGateway, messageId, planId, translateX]);

  return (
    <Animated.View {...panHandlers} style={[style, {transform: [{translateX}]}]}>
      {isSwiping && (
        <View style={styles.icon}>
          <Icon icon={faReply} color="accentText" />
        </View>
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  icon: {position: 'absolute', top: 0, bottom: 0, left: -SPACING.xl, justifyContent: 'center'},
});
