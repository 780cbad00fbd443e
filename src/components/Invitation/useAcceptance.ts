import type {AcceptedInvitation, JoinRequestInput} from '@nowish/contract';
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

interface Acceptance {
  sendAcceptance: (input?: JoinRequestInput) => void;
  setCapacityAlert: (planId: string) => void;
  isPending: boolean;
  failure: RequestFailure | undefined;
}

/** Accepts an invitation or sets its alert, then replaces the screen with its plan or group. */
export function useAcceptance({token, onStale}: InvitationProps): Acceptance {
  const navigation = useAppNavigation();
  const acceptance = useCommand(api.acceptInvitation, {scope: token, failureDisplay: 'inline'});
  const capacityAlert = useCommand(api.createInvitationCapacityAlert, {scope: token});

  function showPlan(planId: string): void {
    if (navigation.isFocused()) navigation.replace('PlanDetail', {planId});
  }

  function showTarget({plan, group}: AcceptedInvitation): void {
    if (plan) showPlan(plan.id);
    else if (group && navigation.isFocused()) navigation.replace('Group', {groupId: group.id});
  }

  function handleFailure(failure: RequestFailure): void {
    if (!isRetryableFailure(failure)) onStale();
  }

  return {
    sendAcceptance: input =>
      acceptance.run({token, ...input}, {onSuccess: showTarget, onFailure: handleFailure}),
    setCapacityAlert: planId =>
      capacityAlert.run({token}, {onSuccess: () => showPlan(planId), onFailure: handleFailure}),
    isPending: acceptance.isPending || capacityAlert.isPending,
    failure: capacityAlert.isPending ? undefined : acceptance.failure,
  };
}
