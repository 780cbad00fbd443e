import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React, {useState} from 'react';
import ReportHost from '../components/Moderation/ReportHost';
import {useAppStore} from '../hooks/useStore';
import {routesChanged, type SavedRoute} from '../store/navigation/slice';
import type {RootState} from '../store/rootReducer';
import {
  selectIsSessionExpired,
  selectSessionPhase,
  type SessionPhase,
} from '../store/session/selectors';
import type {RootStackParamList, ScreenRegistry} from './routes';
import {useNavigationTheme} from './useNavigationTheme';
import {usePendingLink} from './usePendingLink';

interface PhaseNavigatorProps {
  phase: SessionPhase;
  screens: ScreenRegistry;
}

const Stack = createNativeStackNavigator();
const SIGN_IN_ROUTES: SavedRoute[] = [
  {name: 'Welcome'},
  {name: 'EmailEntry', params: {intent: 'signIn'}},
];

function getInitialState(state: RootState, phase: SessionPhase): InitialState | undefined {
  const routes =
    state.navigation.routesByPhase[phase] ??
    (selectIsSessionExpired(state) ? SIGN_IN_ROUTES : undefined);
  return routes && {routes};
}

function getSavedRoutes({routes}: NavigationState): SavedRoute[] {
  return routes.map(({name, params, state: tabState}) => ({
    name,
    params: tabState ? {screen: tabState.routes[tabState.index ?? 0]?.name} : params && {...params},
  }));
}

/** The stack of one session phase. No back gesture can lead from it to another phase. */
export default function PhaseNavigator({phase, screens}: PhaseNavigatorProps): React.JSX.Element {
  const store = useAppStore();
  const theme = useNavigationTheme();
  const navigator = useNavigationContainerRef<RootStackParamList>();
  const [initialState] = useState(() => getInitialState(store.getState(), phase));
  const [isReady, setIsReady] = useState(false);
  usePendingLink(navigator, isReady && phase === 'member');

  function saveRoutes(state: NavigationState | undefined): void {
    if (state && selectSessionPhase(store.getState()) === phase)
      store.dispatch(routesChanged({phase, routes: getSavedRoutes(state)}));
  }

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
      onStateChange={saveRoutes}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(screens).map(([name, {component, options}]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as React.ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
      {phase === 'member' && <ReportHost />}
    </NavigationContainer>
  );
}
