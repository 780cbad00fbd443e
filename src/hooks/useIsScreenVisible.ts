import {useIsFocused} from '@react-navigation/native';
import {createContext, use} from 'react';

/** True for the screens that stay mounted behind sign-in after an expired session. */
export const IsBehindSignInContext = createContext(false);

export function useIsScreenVisible(): boolean {
  const isBehindSignIn = use(IsBehindSignInContext);
  return useIsFocused() && !isBehindSignIn;
}
