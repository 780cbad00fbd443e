import {useCallback} from 'react';
import {selectCurrentMinuteMs} from '../store/device/selectors';
import {selectActiveCategory} from '../store/explore/selectors';
import {getEditValues, getNewPlanValues, getRepostValues} from '../store/planForm/draftRules';
import {getDraftKey, selectDefaultPlace, selectDraft} from '../store/planForm/selectors';
import {draftChanged, type PlanDraft} from '../store/planForm/slice';
import {selectPlan} from '../store/plans/selectors';
import type {PlanFormSource, PlanFormValues} from '../types/PlanFormValues';
import type {StoredPlan} from '../types/StoredPlan';
import {useAppDispatch, useAppSelector} from './useStore';
import {useSuggestedValues} from './useSuggestedValues';

export interface PlanDraftEditor {
  draftKey: string;
  draft: PlanDraft | undefined;
  /** The plan that prefills the form. */
  sourcePlan: StoredPlan | undefined;
  /** The plan that the form edits. Undefined when it creates one. */
  editedPlan: StoredPlan | undefined;
  /** The defaults, overridden by the draft. */
  values: PlanFormValues;
  changeValues: (changes: Partial<PlanFormValues>, clientId?: string) => void;
}

export function usePlanDraft(source: PlanFormSource): PlanDraftEditor {
  const dispatch = useAppDispatch();
  const draftKey = getDraftKey(source);
  const draft = useAppSelector(state => selectDraft(state, draftKey));
  const sourcePlanId = source.planId ?? source.repostPlanId;
  const sourcePlan = useAppSelector(state =>
    sourcePlanId ? selectPlan(state, sourcePlanId) : undefined,
  );
  const activeCategory = useAppSelector(selectActiveCategory);
  const defaultPlace = useAppSelector(selectDefaultPlace);
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const suggestedValues = useSuggestedValues(source.suggestedCategory);
  const editedPlan = source.planId ? sourcePlan : undefined;

  const changeValues = useCallback(
    (changes: Partial<PlanFormValues>, clientId?: string) =>
      dispatch(draftChanged({draftKey, clientId, changes})),
    [dispatch, draftKey],
  );

  function getDefaultValues(): PlanFormValues {
    if (editedPlan) return getEditValues(editedPlan);
    return sourcePlan
      ? getRepostValues(sourcePlan, nowMs)
      : {...getNewPlanValues(activeCategory, defaultPlace, source.groupId), ...suggestedValues};
  }

  const values = {...getDefaultValues(), ...draft?.changes};
  // The source plan can gain a successor after the draft has named it. After a submission, that may
  // be the draft's own plan, whose response was lost.
  if (!editedPlan && sourcePlan?.hasSuccessor && !draft?.submittedAtMs)
    values.previousPlanId = null;

  return {
    draftKey,
    draft,
    sourcePlan,
    editedPlan,
    values,
    changeValues,
  };
}

/** Returns a stable setter, so that a memoised field does not render when another field changes. */
export function useFieldSetter<Field extends keyof PlanFormValues>(
  {changeValues}: PlanDraftEditor,
  field: Field,
): (value: PlanFormValues[Field]) => void {
  return useCallback(value => changeValues({[field]: value}), [changeValues, field]);
}
