import {LIMITS} from '@nowish/contract';
import {memo} from 'react';
import {useFormatter} from '../../hooks/useFormatter';
import {useTranslation} from '../../hooks/useTranslation';
import NumberField from './NumberField';

interface DurationFieldProps {
  value: number;
  onChange: (durationMin: number) => void;
}

const {min, max} = LIMITS.durationMin;
const PRESETS_MIN = [min, 45, 60, 120, 180, 240, 300, max];
const STEP_MIN = 15;

export default memo(function DurationField({
  value,
  onChange,
}: DurationFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <NumberField
      label={t('planForm.duration')}
      description={t('planForm.durationDescription')}
      value={value}
      presets={PRESETS_MIN}
      lowerValue={value > min ? Math.max(min, value - STEP_MIN) : undefined}
      higherValue={value < max ? Math.min(max, value + STEP_MIN) : undefined}
      formatValue={minutes => formatter.formatDuration(minutes)}
      onChange={onChange}
    />
  );
});
