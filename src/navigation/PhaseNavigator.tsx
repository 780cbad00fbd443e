import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React, {useState} from 'react';
import ReportHost from '../components/Moderation/ReportHost';
import {useAppSelector, useAppStore} from '../hooks/useStore';
import {routesChanged, type SavedRoute} from '../store/navigation/slice';
import type {RootState} from '../store/rootReducer';
import {
  selectIsSessionExpired,
  selectSessionPhase,
  type SessionPhase,
} from '../store/session/selectors';
import type {RootStackParamList} from './routes';
import {SCREENS_BY_PHASE} from './screens';
import {useNavigationTheme} from './useNavigationTheme';
import {usePendingLink} from './usePendingLink';

interface PhaseNavigatorProps {
  phase: keyof typeof SCREENS_BY_PHASE;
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
  return routes.map(({key, name, params, state: tabState}) => ({
    key,
    name,
    params: tabState ? {screen: tabState.routes[tabState.index ?? 0]?.name} : params && {...params},
  }));
}

/** The stack of one session phase. No back gesture can lead from it to another phase. */
export default function PhaseNavigator({phase}: PhaseNavigatorProps): React.JSX.Element {
  const store = useAppStore();
  const theme = useNavigationTheme();
  const navigator = useNavigationContainerRef<RootStackParamList>();
  const [initialState] = useState(() => getInitialState(store.getState(), phase));
  const [isReady, setIsReady] = useState(false);
  const isMember = useAppSelector(state => selectSessionPhase(state) === 'member');
  usePendingLink(navigator, isReady && isMember);

  function saveRoutes(state: NavigationState | undefined): void {
    if (state && selectSessionPhase(store.getState()) === phase)
      store.dispatch(routesChanged({phase, routes: getSavedRoutes(state)}));
  }

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      initialState={initialState}
      onReady={() => {
        setIsReady(true);
        saveRoutes(navigator.getRootState());
      }}
      onStateChange={saveRoutes}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(SCREENS_BY_PHASE[phase]).map(([name, {component, options}]) => (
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
