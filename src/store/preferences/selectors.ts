import {resolveLanguage, type Language} from '@nowish/contract';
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
