import {useEffect} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {formDraftChanged, formDraftDiscarded, type FormDraft} from '../store/formDrafts/slice';
import {selectIsSessionExpired} from '../store/session/selectors';
import {useAppStore} from './useStore';

/**
 * Retains the unsaved values of `form` across an expired session and process death. Any other
 * unmount, and a change of `draftKey`, discards them.
 */
export function useFormDraft<Values extends FormDraft>(
  {getValues, reset, subscribe}: UseFormReturn<Values>,
  draftKey: string,
): void {
  const store = useAppStore();
  useEffect(() => {
    reset();
    const defaultValues = {...getValues()};
    const storedDraft = store.getState().formDrafts.byKey[draftKey];
    if (storedDraft) reset({...defaultValues, ...storedDraft}, {keepDefaultValues: true});

    const unsubscribe = subscribe({
      formState: {values: true},
      callback({values}) {
        const changes = Object.entries(values).filter(
          ([name, value]) => value !== defaultValues[name],
        );
        store.dispatch(formDraftChanged({draftKey, draft: Object.fromEntries(changes)}));
      },
    });
    return () => {
      unsubscribe();
      if (!selectIsSessionExpired(store.getState())) store.dispatch(formDraftDiscarded(draftKey));
    };
  }, [draftKey, getValues, reset, store, subscribe]);
}
