import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useSheet} from '../../hooks/useSheet';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';
import Sheet from '../shared/Sheet';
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

/** An option whose sheet has a stepper and one-tap presets. */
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
  useAnnouncement(sheet.props.isVisible ? formatValue(value) : null);
  return (
    <>
      <OptionButton label={label} value={formatValue(value)} error={error} onPress={sheet.open} />
      <Sheet
        title={label}
        subtitle={description}
        {...sheet.props}
        footer={<Button label={t('common.done')} onPress={sheet.props.onClose} />}>
        <View style={styles.stepper}>
          <IconButton
            icon={faMinus}
            label={t('planForm.decrease')}
            variant="tonal"
            isRepeatable
            isDisabled={lowerValue === undefined}
            onPress={() => lowerValue !== undefined && onChange(lowerValue)}
          />
          <AppText variant="heading" isCentered style={styles.value}>
            {formatValue(value)}
          </AppText>
          <IconButton
            icon={faPlus}
            label={t('planForm.increase')}
            variant="tonal"
            isRepeatable
            isDisabled={higherValue === undefined}
            onPress={() => higherValue !== undefined && onChange(higherValue)}
          />
        </View>
        <ChoiceGrid
          label={label}
          choices={presets.map(preset => ({
            label: formatPreset(preset),
            isSelected: preset === value,
            onSelect: () => onChange(preset),
          }))}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg},
  value: {flex: 1},
});
