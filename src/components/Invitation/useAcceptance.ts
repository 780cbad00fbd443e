import {
  hasRemainingCapacity,
  type AcceptedInvitation,
  type JoinRequestInput,
} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {api} from '../../store/requests/api';
import type {RequestFailure} from '../../types/RequestFailure';
import {isRetryableFailure} from '../../utils/retry';

export interface InvitationProps {
  token: string;
  /** Called when the invitation on screen is out of date. */
  onStale: () => void;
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
export function useAcceptance({token, onStale}: InvitationProps): Acceptance {
  const navigation = useAppNavigation();
  const acceptance = useCommand(api.acceptInvitation, {scope: token, failureDisplay: 'inline'});
  const lookup = useCommand(api.getInvitation, {scope: token});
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
      else if (!isRetryableFailure(failure)) onStale();
    }
    const callbacks = {onSuccess: showTarget, onFailure: handleFailure};
    if (!planId) return acceptance.run({token, ...input}, callbacks);
    // No event updates an invitation, and an acceptance would take a seat that has opened meanwhile.
    lookup.run(
      {token},
      {
        onSuccess({plan}) {
          if (plan?.id === planId && !hasRemainingCapacity(plan))
            acceptance.run({token}, callbacks);
          else onStale();
        },
        onFailure: handleFailure,
      },
    );
  }

  return {
    sendAcceptance,
    isPending: lookup.isPending || acceptance.isPending || capacityAlert.isPending,
    failure: capacityAlert.isPending ? undefined : acceptance.failure,
  };
}
