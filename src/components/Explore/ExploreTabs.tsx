import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import type {ExploreTabParamList} from '../../navigation/routes';
import FeedTab from './FeedTab';
import MapTab from './MapTab';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<ExploreTabParamList>();

export default memo(function ExploreTabs(): React.JSX.Element {
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Map" component={MapTab} />
      <Tab.Screen name="Feed" component={FeedTab} />
    </Tab.Navigator>
  );
});
