import {StyleSheet, View} from 'react-native';
import {RADII, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  /** Also called for a press on the selected option. */
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="chip" color={isSelected ? 'onAccent' : 'text'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 3},
    track: {
      position: 'absolute',
      top: 3,
      bottom: 3,
      left: 0,
      right: 0,
      borderRadius: RADII.bubble,
      backgroundColor: colors.input,
    },
    target: {flexGrow: 1},
    segment: {
      minHeight: SIZES.chip,
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.chip,
    },
    selectedSegment: {backgroundColor: colors.accent},
  });
