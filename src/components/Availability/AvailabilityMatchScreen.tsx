import {HOUR_MS, LIMITS} from '@nowish/contract';
import {useEffect, useEffectEvent} from 'react';
import {StyleSheet} from 'react-native';
import {useCommand} from '../../hooks/useCommand';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {
  selectAvailability,
  selectAvailabilitySubscription,
} from '../../store/availability/selectors';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import PlanCardPlaceholder from '../PlanCard/PlanCardPlaceholder';
import FailureNotice from '../shared/FailureNotice';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';

/**
 * The target of a match's notification. Someone may have posted since it was sent, so this looks for
 * a plan first, and replaces itself with that plan or with a filled-in Create plan.
 */
export default function AvailabilityMatchScreen({
  navigation,
  route: {
    params: {category},
  },
}: ScreenProps<'AvailabilityMatch'>): React.JSX.Element {
  const {t} = useTranslation();
  const point = useAppSelector(selectAvailabilitySubscription);
  const startsBefore = useAppSelector(
    state =>
      selectAvailability(state)?.endsAt ??
      new Date(
        selectCurrentMinuteMs(state) + LIMITS.availability.defaultHours * HOUR_MS,
      ).toISOString(),
  );
  const search = useCommand(api.listNearbyPlans, {failureDisplay: 'inline'});

  function openMatch(): void {
    const openForm = (): void => navigation.replace('PlanForm', {suggestedCategory: category});
    if (!point) return openForm();
    search.run(
      {...point, radius: LIMITS.availability.radiusKm, category, startsBefore, limit: 1},
      {
        onSuccess: ({items: [plan]}) =>
          plan ? navigation.replace('PlanDetail', {planId: plan.id}) : openForm(),
      },
    );
  }
  const handleMount = useEffectEvent(openMatch);
  useEffect(() => handleMount(), []);

  return (
    <Screen
      isScrollable
      header={<StackHeader title={t('availability.title')} />}
      contentStyle={styles.content}>
      {search.failure ? (
        <FailureNotice failure={search.failure} onRetry={openMatch} />
      ) : (
        <PlanCardPlaceholder />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({content: {padding: SPACING.md}});
