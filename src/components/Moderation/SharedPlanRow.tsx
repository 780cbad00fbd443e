import {useCommand} from '../../hooks/useCommand';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {api} from '../../store/requests/api';
import {CATEGORY_EMOJI} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import ListRow from '../shared/ListRow';

interface SharedPlanRowProps {
  plan: StoredPlan;
}

export default function SharedPlanRow({plan}: SharedPlanRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const leave = useCommand(api.leavePlan, {scope: plan.id, failureDisplay: 'inline'});
  const leaveSharedPlan = (): void => leave.run({planId: plan.id});
  return (
    <>
      <ListRow
        icon={CATEGORY_EMOJI[plan.category]}
        title={plan.pitch}
        titleLineCount={2}
        subtitle={formatter.formatPlanStart(plan, nowMs)}
        action={
          <Button
            label={t('block.leave')}
            variant="outlined"
            size="small"
            isBusy={leave.isPending}
            onPress={leaveSharedPlan}
          />
        }
      />
      <FailureNotice failure={leave.failure} onRetry={leaveSharedPlan} />
    </>
  );
}
