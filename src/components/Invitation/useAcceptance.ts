import type {AcceptedInvitation, JoinRequestInput} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {api} from '../../store/requests/api';
import type {RequestFailure} from '../../types/RequestFailure';
import {isRetryableFailure} from '../../utils/retry';

export interface InvitationProps {
  token: string;
  /** Called when the server rejects the acceptance, so the invitation on screen is out of date. */
  onRejected: () => void;
}

interface AcceptanceInput extends JoinRequestInput {
  /** Sets the capacity alert of this plan if it is full. The rejected acceptance gives access to it. */
  alertPlanId?: string;
}

interface Acceptance {
  sendAcceptance: (input?: AcceptanceInput) => void;
  isPending: boolean;
  failure: RequestFailure | undefined;
}

/** Accepts an invitation, then replaces the screen with its plan or group. */
export function useAcceptance({token, onRejected}: InvitationProps): Acceptance {
  const navigation = useAppNavigation();
  const acceptance = useCommand(api.acceptInvitation, {scope: token, failureDisplay: 'inline'});
  const capacityAlert = useCommand(api.createCapacityAlert, {scope: token});

  function showPlan(planId: string): void {
    if (navigation.isFocused()) navigation.replace('PlanDetail', {planId});
  }

  function showTarget({plan, group}: AcceptedInvitation): void {
    if (plan) showPlan(plan.id);
    else if (group && navigation.isFocused()) navigation.replace('Group', {groupId: group.id});
  }

  function sendAcceptance({alertPlanId: planId, ...input}: AcceptanceInput = {}): void {
    function handleFailure(failure: RequestFailure): void {
      if (planId && failure.code === 'PLAN_FULL')
        capacityAlert.run({planId}, {onSuccess: () => showPlan(planId)});
      else if (!isRetryableFailure(failure)) onRejected();
    }
    acceptance.run({token, ...input}, {onSuccess: showTarget, onFailure: handleFailure});
  }

  return {
    sendAcceptance,
    isPending: acceptance.isPending || capacityAlert.isPending,
    failure: capacityAlert.isPending ? undefined : acceptance.failure,
  };
}
