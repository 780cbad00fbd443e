import type {CurrentUser} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import {selectLanguage} from '../preferences/selectors';
import type {RootState} from '../rootReducer';

export type SignedInPhase = 'profileSetup' | 'member';
export type SessionPhase = 'restoring' | 'guest' | SignedInPhase;

/** The phase of the stored user, also while their session is expired. */
export function selectSignedInPhase({session}: RootState): SignedInPhase {
  return session.user?.displayName ? 'member' : 'profileSetup';
}

export function selectSessionPhase(state: RootState): SessionPhase {
  const {status} = state.session;
  if (status === 'restoring' || status === 'unreadable') return 'restoring';
  return status === 'signedIn' ? selectSignedInPhase(state) : 'guest';
}

export function selectIsSessionExpired(state: RootState): boolean {
  return state.session.status === 'expired';
}

export function selectCurrentUser(state: RootState): CurrentUser | null {
  return state.session.user;
}

export function selectCurrentUserId(state: RootState): string | undefined {
  return state.session.user?.id;
}

export type AccountLocale = Partial<Pick<CurrentUser, 'language' | 'hourCycle'>>;

/** A language that the user chose, and a clock format that changed on this device. */
export const selectUnsavedLocale = createSelector(
  [
    (state: RootState) => (state.session.isLanguageUnsaved ? selectLanguage(state) : undefined),
    ({device, session}: RootState) => {
      const hourCycle = device.locale.uses24HourClock ? 'h23' : 'h12';
      return hourCycle === session.savedHourCycle ? undefined : hourCycle;
    },
  ],
  (language, hourCycle): AccountLocale => ({language, hourCycle}),
);
