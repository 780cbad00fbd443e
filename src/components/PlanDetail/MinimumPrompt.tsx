import {faPeopleGroup} from '@fortawesome/free-solid-svg-icons/faPeopleGroup';
import {getMissingCount} from '@nowish/contract';
import {useCommand} from '../../hooks/useCommand';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {minimumPromptDismissed} from '../../store/planDetail/slice';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ButtonRow from '../shared/ButtonRow';
import PromptCard from './PromptCard';

export interface MinimumPromptProps {
  plan: StoredPlan;
  onShare: () => void;
  onCancelPlan: () => void;
}

/** The host's choices for a plan that is about to start below its minimum. */
export default function MinimumPrompt({
  plan,
  onShare,
  onCancelPlan,
}: MinimumPromptProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id: planId} = plan;
  const update = useCommand(api.updatePlan, {scope: planId});
  const isDisabled = useAppSelector(selectIsOffline) || update.isPending;
  const buttonProps = {size: 'small', variant: 'outlined', isDisabled} as const;

  function waiveMinimum(): void {
    // An edit also applies to later weeks, which keep their minimum.
    if (plan.isWeekly) dispatch(minimumPromptDismissed(planId));
    else update.run({planId, minimumCount: null});
  }

  return (
    <PromptCard
      icon={faPeopleGroup}
      title={t('minimum.promptTitle', {count: getMissingCount(plan) ?? 0})}
      message={t('minimum.promptMessage')}>
      <ButtonRow>
        <Button
          {...buttonProps}
          label={t('minimum.goAhead')}
          variant="tinted"
          onPress={waiveMinimum}
        />
        <Button {...buttonProps} label={t('planShare.promptAction')} onPress={onShare} />
        {plan.audience === 'invite' && (
          <Button
            {...buttonProps}
            label={t('minimum.openToRequests')}
            onPress={() => update.run({planId, audience: 'approval'})}
          />
        )}
        <Button
          {...buttonProps}
          label={t('minimum.cancel')}
          variant="dangerOutlined"
          onPress={onCancelPlan}
        />
      </ButtonRow>
      {plan.audience === 'invite' && plan.isWeekly && (
        <AppText variant="caption">{t('minimum.weeklyRequestsHint')}</AppText>
      )}
    </PromptCard>
  );
}
