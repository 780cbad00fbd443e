import {useCloseOnSave} from '../../hooks/useCloseOnSave';
import {useCommand} from '../../hooks/useCommand';
import {usePlanDraft} from '../../hooks/usePlanDraft';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectSearchArea} from '../../store/explore/selectors';
import {getEditValues} from '../../store/planForm/draftRules';
import {createApproximatePlace} from '../../store/planForm/placeRules';
import {savePlanEdit} from '../../store/planForm/requests';
import type {PlaceChoice} from '../../types/PlanFormValues';
import PlacePicker from './PlacePicker';

export default function PlacePickerScreen({
  route,
  navigation,
}: ScreenProps<'PlacePicker'>): React.JSX.Element {
  const {isMeetingPoint = false, ...source} = route.params;
  const {editedPlan, values, changeValues} = usePlanDraft(source);
  const searchArea = useAppSelector(selectSearchArea);
  const save = useCommand(savePlanEdit, {scope: route.key});
  const savedValues = isMeetingPoint && editedPlan ? getEditValues(editedPlan) : undefined;
  const {isSaved, markSaved} = useCloseOnSave();

  function confirmPlace(place: PlaceChoice): void {
    if (editedPlan && savedValues) {
      save.run({plan: editedPlan, values: {...savedValues, place}}, {onSuccess: markSaved});
      return;
    }
    changeValues({place});
    markSaved();
  }

  return (
    <PlacePicker
      // The search centre can be the device's last position, so it is approximate until the host moves the pin.
      initialPlace={
        (savedValues ?? values).place ?? (searchArea && createApproximatePlace(searchArea))
      }
      isMeetingPoint={isMeetingPoint}
      isSaving={save.isPending}
      isSaved={isSaved}
      onConfirm={confirmPlace}
      onBack={() => navigation.goBack()}
    />
  );
}
