import CityPickerScreen from '../../components/CityPicker/CityPickerScreen';
import ExploreScreen from '../../components/Explore/ExploreScreen';
import type {ScreenRegistry} from '../routes';

export const exploreScreens: ScreenRegistry = {
  Explore: {component: ExploreScreen},
  CityPicker: {component: CityPickerScreen, options: {animation: 'slide_from_bottom'}},
};
