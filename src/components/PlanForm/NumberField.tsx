import {StyleSheet} from 'react-native';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import Button from '../shared/Button';
import Sheet from '../shared/Sheet';
import Stepper from '../shared/Stepper';
import ChoiceGrid from './ChoiceGrid';
import OptionButton from './OptionButton';

interface NumberFieldProps<Value> {
  label: string;
  description: string;
  value: Value;
  presets: readonly Value[];
  /** The values that the stepper leads to. Undefined at a limit. */
  lowerValue: Value | undefined;
  higherValue: Value | undefined;
  formatValue: (value: Value) => string;
  formatPreset?: (value: Value) => string;
  error?: string;
  onChange: (value: Value) => void;
}

/** An option whose sheet has a stepper, and presets that close it. */
export default function NumberField<Value>({
  label,
  description,
  value,
  presets,
  lowerValue,
  higherValue,
  formatValue,
  formatPreset = formatValue,
  error,
  onChange,
}: NumberFieldProps<Value>): React.JSX.Element {
  const {t} = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <OptionButton label={label} value={formatValue(value)} error={error} onPress={sheet.open} />
      <Sheet
        title={label}
        subtitle={description}
        {...sheet.props}
        footer={<Button label={t('common.done')} onPress={sheet.props.onClose} />}>
        <Stepper
          label={label}
          value={value}
          lowerValue={lowerValue}
          higherValue={higherValue}
          formatValue={formatValue}
          textVariant="heading"
          onChange={onChange}
          style={styles.stepper}
        />
        <ChoiceGrid
          label={label}
          choices={presets.map(preset => ({
            label: formatPreset(preset),
            isSelected: preset === value,
            onSelect() {
              onChange(preset);
              sheet.props.onClose();
            },
          }))}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {paddingHorizontal: SPACING.lg},
});
