import PlacePickerScreen from '../../components/PlacePicker/PlacePickerScreen';
import AttendeesScreen from '../../components/PlanDetail/AttendeesScreen';
import PlanDetailScreen from '../../components/PlanDetail/PlanDetailScreen';
import PlanFormScreen from '../../components/PlanForm/PlanFormScreen';
import type {ScreenRegistry} from '../routes';

export const planScreens: ScreenRegistry = {
  PlanForm: {component: PlanFormScreen, options: {animation: 'fade_from_bottom'}},
  PlacePicker: {component: PlacePickerScreen},
  PlanDetail: {component: PlanDetailScreen},
  Attendees: {component: AttendeesScreen},
};
