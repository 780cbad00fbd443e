import {memo} from 'react';
import {useFormatter} from '../../hooks/useFormatter';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import type {TimeContext} from '../../store/planForm/draftRules';
import {
  getInitialCustomStart,
  QUICK_START_OFFSETS_MIN,
  resolveStartMs,
} from '../../store/planForm/startRules';
import type {StartChoice} from '../../types/PlanFormValues';
import SegmentedControl from '../shared/SegmentedControl';
import CustomStartSheet from './CustomStartSheet';
import FormRow from './FormRow';
import FormSection from './FormSection';
import ValueButton from './ValueButton';

interface StartFieldProps extends TimeContext {
  value: StartChoice;
  error: string | undefined;
  onChange: (start: StartChoice) => void;
}

export default memo(function StartField({
  value,
  timeZone,
  nowMs,
  error,
  onChange,
}: StartFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const sheet = useSheet('customStart');
  const startAt = new Date(resolveStartMs(value, timeZone, nowMs)).toISOString();
  const startLabel =
    value.type === 'custom' ? formatter.formatPlanStart({startAt, timeZone}, nowMs) : '';
  const quickOptions = QUICK_START_OFFSETS_MIN.map(offsetMin => ({
    value: offsetMin,
    label:
      offsetMin === 0
        ? t('planForm.startNow')
        : t('planForm.startOffset', {duration: formatter.formatDuration(offsetMin)}),
  }));

  function openSheet(): void {
    if (value.type !== 'custom') onChange(getInitialCustomStart(timeZone, nowMs));
    sheet.open();
  }

  return (
    <FormSection error={sheet.props.isVisible ? undefined : error}>
      <FormRow label={t('planForm.start')}>
        <SegmentedControl<number | 'custom'>
          label={t('planForm.start')}
          options={[...quickOptions, {value: 'custom', label: t('planForm.startCustom')}]}
          value={value.type === 'custom' ? value.type : value.offsetMin}
          onChange={option =>
            option === 'custom' ? openSheet() : onChange({type: 'relative', offsetMin: option})
          }
        />
      </FormRow>
      {value.type === 'custom' && (
        <FormRow label={t('planForm.startWhen')} isSecondary>
          <ValueButton value={startLabel} actionLabel={t('planForm.change')} onPress={openSheet} />
          <CustomStartSheet
            value={value}
            valueLabel={startLabel}
            timeZone={timeZone}
            nowMs={nowMs}
            error={error}
            onChange={onChange}
            {...sheet.props}
          />
        </FormRow>
      )}
    </FormSection>
  );
});
