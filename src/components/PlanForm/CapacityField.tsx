import {LIMITS} from '@nowish/contract';
import {memo} from 'react';
import {useTranslation} from '../../hooks/useTranslation';
import NumberField from './NumberField';

interface CapacityFieldProps {
  /** Null is unlimited. */
  value: number | null;
  minValue: number;
  error: string | undefined;
  onChange: (capacity: number | null) => void;
}

const {max} = LIMITS.capacity;
const PRESETS = [2, 3, 4, 6, 8, 10, 20, null];

export default memo(function CapacityField({
  value,
  minValue,
  error,
  onChange,
}: CapacityFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const unlimitedLabel = t('planForm.unlimited');
  // The stepper treats unlimited as the step above the maximum.
  const lowerValue = value === null ? max : value - 1;
  const higherValue = value === null || value === max ? null : value + 1;
  return (
    <NumberField
      label={t('planForm.capacity')}
      description={t('planForm.capacityDescription')}
      value={value}
      presets={PRESETS.filter(preset => preset === null || preset >= minValue)}
      lowerValue={lowerValue >= minValue ? lowerValue : undefined}
      higherValue={value === null ? undefined : higherValue}
      formatValue={capacity =>
        capacity === null ? unlimitedLabel : t('planForm.capacityValue', {capacity})
      }
      formatPreset={capacity => capacity?.toString() ?? unlimitedLabel}
      error={error}
      onChange={onChange}
    />
  );
});
