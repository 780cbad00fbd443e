import {resolveLanguage, type CurrentUser, type Language} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../rootReducer';
import type {Preferences} from './slice';

export function selectPreferences(state: RootState): Preferences {
  return state.preferences;
}

export function selectLanguage({preferences, device}: RootState): Language {
  return preferences.language === 'system'
    ? resolveLanguage(device.locale.languageTags)
    : preferences.language;
}

export type NotificationLocale = Pick<CurrentUser, 'language' | 'hourCycle'>;

export const selectNotificationLocale = createSelector(
  [selectLanguage, ({device}: RootState) => device.locale.uses24HourClock],
  (language, uses24HourClock): NotificationLocale => ({
    language,
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  }),
);
