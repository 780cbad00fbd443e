import {useEffect} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {formDraftChanged, formDraftDiscarded, type FormValues} from '../store/formDrafts/slice';
import {useAppStore} from './useStore';

/**
 * Retains the unsaved values of `form` across a restart. An unmount, and a change of `draftKey`,
 * discards them. A field whose default value has changed since then is not restored, so a draft
 * never replaces a newer saved value.
 */
export function useFormDraft<Values extends FormValues>(
  {getValues, reset, subscribe}: UseFormReturn<Values>,
  draftKey: string,
): void {
  const store = useAppStore();
  useEffect(() => {
    reset();
    const defaultValues = {...getValues()};
    const storedDraft = store.getState().formDrafts.byKey[draftKey];
    if (storedDraft) {
      const fields = Object.entries(storedDraft.values).filter(
        ([name]) => storedDraft.defaultValues[name] === defaultValues[name],
      );
      reset({...defaultValues, ...Object.fromEntries(fields)}, {keepDefaultValues: true});
    }

    const unsubscribe = subscribe({
      formState: {values: true},
      callback({values}) {
        store.dispatch(formDraftChanged({draftKey, draft: {defaultValues, values: {...values}}}));
      },
    });
    return () => {
      unsubscribe();
      store.dispatch(formDraftDiscarded(draftKey));
    };
  }, [draftKey, getValues, reset, store, subscribe]);
}
