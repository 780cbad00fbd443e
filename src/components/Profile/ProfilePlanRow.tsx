import {getPlanStartMs, HOUR_MS} from '@nowish/contract';
import {memo} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFormatter} from '../../hooks/useFormatter';
import {usePlanStatus, usePlanStatusLabel} from '../../hooks/usePlanStatus';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {selectCurrentUserId} from '../../store/session/selectors';
import {CATEGORY_EMOJI} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import IconTile from '../shared/IconTile';
import ListRow from '../shared/ListRow';

interface ProfilePlanRowProps {
  plan: StoredPlan;
}

export default memo(function ProfilePlanRow({plan}: ProfilePlanRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const isHost = useAppSelector(selectCurrentUserId) === plan.hostId;
  const status = usePlanStatus(plan);
  const statusLabel = usePlanStatusLabel(plan);
  const isPast = status === 'ended' || status === 'cancelled';

  function renderSubtitle(): React.ReactNode {
    const day = formatter.formatDay(getPlanStartMs(plan), nowMs, plan);
    if (status === 'cancelled') return `${statusLabel} · ${day}`;
    if (status === 'ended')
      return `${statusLabel} · ${day} · ${t('profile.joinedCount', {count: plan.goingCount})}`;
    const details = [
      !plan.hasJoinRequest &&
        !plan.hasCapacityAlert &&
        t('attendance.goingCount', {count: plan.goingCount}),
      isHost && t('attendance.hosting'),
      plan.joinRequestCount > 0 && t('joinRequest.count', {count: plan.joinRequestCount}),
      plan.hasJoinRequest && t('profile.waitingForHost'),
      plan.hasCapacityAlert && t('profile.waitingForSpot'),
    ]
      .filter(Boolean)
      .join(' · ');
    if (getPlanStartMs(plan) - nowMs > HOUR_MS)
      return `${formatter.formatPlanStart(plan, nowMs)} · ${details}`;
    return (
      <>
        <AppText variant="chip" color="accentText">
          {statusLabel}
        </AppText>
        {` · ${details}`}
      </>
    );
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={CATEGORY_EMOJI[plan.category]}
          size={44}
          tone={isPast ? 'muted' : 'accent'}
        />
      }
      title={plan.pitch || t('planDetail.removedPitch')}
      titleLineCount={3}
      subtitle={renderSubtitle()}
      action={
        isPast &&
        isHost &&
        plan.pitch !== '' && (
          <Button
            label={t('planDetail.postAgain')}
            variant="outlined"
            size="small"
            onPress={() => navigation.navigate('PlanForm', {repostPlanId: plan.id})}
          />
        )
      }
      onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
    />
  );
});
