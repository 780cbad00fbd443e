import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  MaxFontScaleContext,
  PINNED_MAX_FONT_SCALE,
  SIZES,
  useThemedStyles,
  type Theme,
} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import ArrivalRow from './ArrivalRow';
import PinnedMessageBar from './PinnedMessageBar';

interface ConversationFrameProps {
  plan: StoredPlan;
  onPinPress: (sequenceNumber: number) => void;
  children: React.ReactNode;
}

const MIN_FULL_HEIGHT = 320;

/** Puts the pin and the arrivals above `children`, and shrinks them when the keyboard or large text leaves little height. */
export default function ConversationFrame({
  plan,
  onPinPress,
  children,
}: ConversationFrameProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const [isCompact, setIsCompact] = useState(false);
  return (
    <View
      // A covered screen reports a height of 0.
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setIsCompact(layout.height < MIN_FULL_HEIGHT)
      }
      style={styles.frame}>
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        <PinnedMessageBar
          plan={plan}
          lineCount={isCompact ? 1 : 2}
          onPress={onPinPress}
          style={styles.pin}
        />
        {!isCompact && <ArrivalRow plan={plan} />}
      </MaxFontScaleContext>
      {children}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {flex: 1},
    pin: {borderBottomWidth: SIZES.hairline, borderBottomColor: colors.border},
  });
