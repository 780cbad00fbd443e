import type {CurrentUserUpdate} from '@nowish/contract';
import {useEffect, useId, useState} from 'react';
import {updateCurrentUser} from '../store/session/requests';
import type {RequestFailure} from '../types/RequestFailure';
import {useAppNavigation} from './useAppNavigation';
import {useCommand} from './useCommand';

export interface SaveAndClose {
  saveUpdate: (update: CurrentUserUpdate) => void;
  isSaved: boolean;
  isPending: boolean;
  failure: RequestFailure | undefined;
}

/** Saves an account update, then closes the screen after a render in which `isSaved` can lift its `DiscardGuard`. */
export function useSaveAndClose(): SaveAndClose {
  const navigation = useAppNavigation();
  const {run, ...status} = useCommand(updateCurrentUser, {
    scope: useId(),
    failureDisplay: 'inline',
  });
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  return {
    ...status,
    isSaved,
    saveUpdate: update => run(update, {onSuccess: () => setIsSaved(true)}),
  };
}
