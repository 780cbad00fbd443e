import {createSelector} from '@reduxjs/toolkit';
import type {MessageDraft, QueuedMessage} from '../../types/QueuedMessage';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {EMPTY_DRAFT} from './slice';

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

export function selectUploadFraction(state: RootState, clientId: string): number {
  return state.sendQueue.uploadFractionsByClientId[clientId] ?? 0;
}

export const selectStoredPhotoNames = createSelector(
  [(state: RootState) => state.sendQueue.draftsByPlanId, selectQueuedMessages],
  (draftsByPlanId, messages) =>
    [...Object.values(draftsByPlanId), ...messages].flatMap(({photo}) => photo?.fileName ?? []),
  STABLE_RESULT_OPTIONS,
);
