import {createSelector} from '@reduxjs/toolkit';
import type {MessageDraft, QueuedMessage} from '../../types/QueuedMessage';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {EMPTY_DRAFT} from './slice';

export function selectDraftsByPlanId(state: RootState): Record<string, MessageDraft> {
  return state.sendQueue.draftsByPlanId;
}

export function selectMessageDraft(state: RootState, planId: string): MessageDraft {
  return state.sendQueue.draftsByPlanId[planId] ?? EMPTY_DRAFT;
}

/** The queued messages of every plan, rejected ones included, in submission order. */
export function selectQueuedMessages(state: RootState): QueuedMessage[] {
  return state.sendQueue.messages;
}

export const selectPendingMessages = createSelector([selectQueuedMessages], messages =>
  messages.filter(message => message.rejectionReason === null),
);

export const selectPlanQueue = createSelector(
  [selectQueuedMessages, (_state: RootState, planId: string) => planId],
  (messages, planId) => messages.filter(message => message.planId === planId),
);

export function selectStallReason(state: RootState, clientId: string): string | undefined {
  return state.sendQueue.stallReasonsByClientId[clientId];
}

export function selectUploadFraction(state: RootState, clientId: string): number {
  return state.sendQueue.uploadFractionsByClientId[clientId] ?? 0;
}

export const selectStoredPhotoNames = createSelector(
  [selectDraftsByPlanId, selectQueuedMessages],
  (draftsByPlanId, messages) =>
    [...Object.values(draftsByPlanId), ...messages].flatMap(({photo}) => photo?.fileName ?? []),
  STABLE_RESULT_OPTIONS,
);
