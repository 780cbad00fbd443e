import type {ReverseGeocodeResult} from '@nowish/contract';
import {useRef} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCloseOnSave} from '../../hooks/useCloseOnSave';
import {useCommand} from '../../hooks/useCommand';
import type {PlanDraftEditor} from '../../hooks/usePlanDraft';
import {useAppStore} from '../../hooks/useStore';
import {selectNowMs} from '../../store/device/selectors';
import {postPlan, savePlanEdit} from '../../store/planForm/requests';
import {draftSubmitted} from '../../store/planForm/slice';
import type {CompletePlanFormValues} from '../../types/PlanFormValues';
import type {RequestFailure} from '../../types/RequestFailure';

interface PlanSubmission {
  submitValues: (values: CompletePlanFormValues, geocode: ReverseGeocodeResult | undefined) => void;
  isPending: boolean;
  isSaved: boolean;
  failure: RequestFailure | undefined;
}

/** Posts or saves the form, then shows Plan detail unless the host has closed the form meanwhile. */
export function usePlanSubmission({
  draftKey,
  draft,
  sourcePlan,
  editedPlan,
  changeValues,
}: PlanDraftEditor): PlanSubmission {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const {isSaved, markSaved} = useCloseOnSave();
  const submittedPitches = useRef<string[]>([]);
  const post = useCommand(postPlan, {scope: draftKey, failureDisplay: 'inline'});
  const save = useCommand(savePlanEdit, {scope: draftKey, failureDisplay: 'inline'});

  function showPlan({id: planId}: {id: string}): void {
    if (navigation.isFocused()) navigation.replace('PlanDetail', {planId});
  }

  function submitValues(
    values: CompletePlanFormValues,
    geocode: ReverseGeocodeResult | undefined,
  ): void {
    const submission = {draftKey, values, geocode};
    if (editedPlan) save.run({...submission, plan: editedPlan}, {onSuccess: markSaved});
    else if (draft) {
      // The defaults of these fields change once the source plan has a successor.
      if (sourcePlan)
        changeValues({previousPlanId: values.previousPlanId, isWeekly: values.isWeekly});
      store.dispatch(
        draftSubmitted({draftKey, pitch: values.pitch, nowMs: selectNowMs(store.getState())}),
      );
      submittedPitches.current = [...submittedPitches.current, values.pitch];
      post.run(
        {
          ...submission,
          clientId: draft.clientId,
          earlierAttemptCount: draft.attemptCount,
          submittedPitches: submittedPitches.current,
        },
        {onSuccess: showPlan},
      );
    }
  }

  const {isPending, failure} = editedPlan ? save : post;
  return {submitValues, isPending, isSaved, failure};
}
