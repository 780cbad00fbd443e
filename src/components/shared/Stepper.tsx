import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import type {TextVariant} from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

export interface StepperProps<Value> {
  /** The accessible name of the group. */
  label: string;
  value: Value;
  /** The values that the buttons lead to. Undefined at a limit. */
  lowerValue: Value | undefined;
  higherValue: Value | undefined;
  formatValue?: (value: Value) => string;
  onChange: (value: Value) => void;
  textVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

export default function Stepper<Value>({
  label,
  value,
  lowerValue,
  higherValue,
  formatValue = String,
  onChange,
  textVariant = 'sheetTitle',
  style,
}: StepperProps<Value>): React.JSX.Element {
  const {t} = useTranslation();

  function changeValue(nextValue: Value | undefined): void {
    if (nextValue === undefined) return;
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View role="group" aria-label={label} style={[styles.row, style]}>
      <IconButton
        icon={faMinus}
        label={t('planForm.decrease')}
        variant="tonal"
        isRepeatable
        isDisabled={lowerValue === undefined}
        onPress={() => changeValue(lowerValue)}
      />
      <AppText variant={textVariant} isCentered style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon={faPlus}
        label={t('planForm.increase')}
        variant="tonal"
        isRepeatable
        isDisabled={higherValue === undefined}
        onPress={() => changeValue(higherValue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  value: {flexGrow: 1, flexShrink: 1, minWidth: 32},
});
