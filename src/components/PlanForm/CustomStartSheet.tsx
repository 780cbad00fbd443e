import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import type {DateTime} from 'luxon';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {usePlatform} from '../../platform/PlatformContext';
import {selectDeviceLocale} from '../../store/device/selectors';
import type {TimeContext} from '../../store/planForm/draftRules';
import {
  getSelectableDays,
  getTonightStart,
  getWallClock,
  setWallClock,
} from '../../store/planForm/startRules';
import {useTheme} from '../../theme';
import type {CustomStart} from '../../types/PlanFormValues';
import Button from '../shared/Button';
import Chip from '../shared/Chip';
import FieldError from '../shared/FieldError';
import Sheet from '../shared/Sheet';
import ChoiceGrid, {type Choice} from './ChoiceGrid';

interface CustomStartSheetProps extends TimeContext, SheetVisibility {
  value: CustomStart;
  valueLabel: string;
  error: string | undefined;
  onChange: (start: CustomStart) => void;
}

/** Later days show their date, because the last one repeats today's weekday. */
const DAY_NAME_KEYS = ['format.today', 'format.tomorrow'] as const;

export default function CustomStartSheet({
  value,
  valueLabel,
  timeZone,
  nowMs,
  error,
  isVisible,
  onChange,
  onClose,
}: CustomStartSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colorScheme} = useTheme();
  const {DateTimePicker} = usePlatform();
  const formatter = useFormatter();
  const {uses24HourClock} = useAppSelector(selectDeviceLocale);
  const wallClock = getWallClock(value);
  const tonight = getTonightStart(timeZone, nowMs);

  function createDayChoice(date: DateTime, index: number): Choice {
    const {year, month, day} = date;
    const nameKey = DAY_NAME_KEYS[index];
    return {
      label: nameKey
        ? t(nameKey)
        : t('planForm.weekdayAndDay', {
            weekday: formatter.formatDate(date.toMillis(), {weekday: 'short'}, 'utc'),
            day,
          }),
      isSelected: date.toISODate() === wallClock.toISODate(),
      onSelect: () => onChange(setWallClock(value, {year, month, day})),
    };
  }

  return (
    <Sheet
      title={t('planForm.customStartTitle')}
      subtitle={valueLabel}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <Chip
        label={t('planForm.tonight', {
          time: formatter.formatTime(getWallClock(tonight).toMillis(), 'utc'),
        })}
        icon={faMoon}
        variant="tinted"
        onPress={() => {
          onChange(tonight);
          onClose();
        }}
      />
      <ChoiceGrid
        label={t('planForm.day')}
        choices={getSelectableDays(timeZone, nowMs).map(createDayChoice)}
      />
      <View style={styles.time}>
        <DateTimePicker
          accessibilityLabel={t('planForm.time')}
          value={{hour: wallClock.hour, minute: wallClock.minute}}
          languageTag={formatter.languageTag}
          uses24HourClock={uses24HourClock}
          colorScheme={colorScheme}
          onChange={time => onChange(setWallClock(value, time))}
          renderTrigger={openDialog => (
            <Button
              label={formatter.formatTime(wallClock.toMillis(), 'utc')}
              icon={faClock}
              variant="outlined"
              onPress={openDialog}
            />
          )}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  time: {alignItems: 'center'},
});
