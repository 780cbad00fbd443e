import {faAlignLeft} from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import {faChair} from '@fortawesome/free-solid-svg-icons/faChair';
import {faPeopleGroup} from '@fortawesome/free-solid-svg-icons/faPeopleGroup';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {LIMITS} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import type {PlanDraftEditor} from '../../hooks/usePlanDraft';
import {useTranslation} from '../../hooks/useTranslation';
import type {PlanFormErrorKeys, TimeContext} from '../../store/planForm/draftRules';
import {resolveStartMs} from '../../store/planForm/startRules';
import {SPACING} from '../../theme';
import {getGuestCapacity, getOtherAttendeeCount} from '../../utils/attendance';
import GuestStepper from '../Attendance/GuestStepper';
import FieldError from '../shared/FieldError';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import SegmentedControl from '../shared/SegmentedControl';
import Stepper from '../shared/Stepper';
import SwitchRow from '../shared/SwitchRow';
import TextField from '../shared/TextField';

export interface MoreOptionsProps extends TimeContext {
  editor: PlanDraftEditor;
  errorKeys: PlanFormErrorKeys;
}

const GUEST_LIMITS = Array.from({length: LIMITS.guestCount.attendeeMax + 1}, (_, count) => count);

export default function MoreOptions({
  editor: {values, editedPlan, changeValues},
  errorKeys,
  timeZone,
  nowMs,
}: MoreOptionsProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {capacity, minimumCount} = values;
  const startMs = resolveStartMs(values.start, timeZone, nowMs);
  const otherCount = editedPlan ? getOtherAttendeeCount(editedPlan) : 0;
  // The stepper treats no minimum as the step below the lowest one.
  const {min, max} = LIMITS.minimumCount;
  const minimumStep = minimumCount ?? min - 1;
  const minimumHint =
    minimumCount === null
      ? t('planOptions.noMinimumHint')
      : t('planOptions.minimumHint', {minimumCount});

  return (
    <>
      <TextField
        label={t('planOptions.details')}
        icon={faAlignLeft}
        placeholder={t('planOptions.detailsPlaceholder')}
        hint={t('planOptions.detailsHint')}
        error={errorKeys.details && t(errorKeys.details)}
        counterMax={LIMITS.details.max}
        multiline
        minLineCount={2}
        value={values.details}
        onChangeText={details => changeValues({details})}
        style={styles.details}
      />
      <ListGroup>
        <ListRow
          icon={faPeopleGroup}
          title={t('planOptions.minimum')}
          subtitle={
            errorKeys.minimumCount ? (
              <FieldError message={t(errorKeys.minimumCount)} />
            ) : (
              minimumHint
            )
          }
          action={
            <Stepper
              label={t('planOptions.minimum')}
              value={minimumStep}
              lowerValue={minimumStep >= min ? minimumStep - 1 : undefined}
              higherValue={minimumStep < (capacity ?? max) ? minimumStep + 1 : undefined}
              formatValue={step => (step < min ? t('planOptions.noMinimum') : String(step))}
              onChange={step => changeValues({minimumCount: step < min ? null : step})}
            />
          }
        />
        <View>
          <ListRow
            icon={faUserPlus}
            title={t('guests.title')}
            subtitle={t('planOptions.guestsHint')}
          />
          <View style={styles.guestLimits}>
            <SegmentedControl
              label={t('guests.title')}
              options={GUEST_LIMITS.map(value => ({
                value,
                label: value === 0 ? t('planOptions.noGuests') : String(value),
              }))}
              value={values.maxGuestCount}
              onChange={maxGuestCount => changeValues({maxGuestCount})}
            />
          </View>
        </View>
        <ListRow
          icon={faChair}
          title={t('guests.heldTitle')}
          subtitle={
            errorKeys.guestCount ? (
              <FieldError message={t(errorKeys.guestCount)} />
            ) : (
              t('guests.heldHint')
            )
          }
          action={
            <GuestStepper
              label={t('guests.heldTitle')}
              value={values.guestCount}
              maxValue={getGuestCapacity(capacity, otherCount)}
              onChange={guestCount => changeValues({guestCount})}
            />
          }
        />
        <SwitchRow
          icon={faRepeat}
          title={t('planOptions.weekly')}
          subtitle={t('planOptions.weeklyHint', {
            weekday: formatter.formatDate(startMs, {weekday: 'long'}, timeZone),
            time: formatter.formatTime(startMs, timeZone),
          })}
          isOn={values.isWeekly}
          onChange={isWeekly => changeValues({isWeekly})}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  details: {paddingHorizontal: SPACING.gutter, paddingVertical: 14},
  guestLimits: {
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
});
