import ExploreScreen from '../../components/Explore/ExploreScreen';
import type {ScreenRegistry} from '../routes';

export const exploreScreens: ScreenRegistry = {
  Explore: {component: ExploreScreen},
};
