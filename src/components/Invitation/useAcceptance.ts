import type {AcceptedInvitation, JoinRequestInput} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {acceptInvitation} from '../../store/planDetail/requests';
import type {RequestFailure} from '../../types/RequestFailure';
import {isRetryableFailure} from '../../utils/retry';

export interface InvitationProps {
  token: string;
  /** Called when the server rejects the acceptance, so the invitation on screen is out of date. */
  onRejected: () => void;
}

interface Acceptance {
  sendAcceptance: (input?: JoinRequestInput & {alertPlanId?: string}) => void;
  isPending: boolean;
  failure: RequestFailure | undefined;
}

/** Accepts an invitation, then replaces the screen with its plan or group. */
export function useAcceptance({token, onRejected}: InvitationProps): Acceptance {
  const navigation = useAppNavigation();
  const {run, ...status} = useCommand(acceptInvitation, {scope: token, failureDisplay: 'inline'});

  function showTarget({plan, group}: AcceptedInvitation): void {
    if (!navigation.isFocused()) return;
    if (plan) navigation.replace('PlanDetail', {planId: plan.id});
    if (group) navigation.replace('Group', {groupId: group.id});
  }

  function handleFailure(failure: RequestFailure): void {
    if (!isRetryableFailure(failure)) onRejected();
  }

  return {
    ...status,
    sendAcceptance: input =>
      run({token, ...input}, {onSuccess: showTarget, onFailure: handleFailure}),
  };
}
