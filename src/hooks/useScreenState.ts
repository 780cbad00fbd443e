import {NavigationRouteContext} from '@react-navigation/native';
import {use, useEffect, useState, type Dispatch, type SetStateAction} from 'react';
import {screenValueChanged, screenValueDiscarded} from '../store/navigation/slice';
import {useAppStore} from './useStore';

/**
 * `useState` for a JSON value that is restored with its screen after a restart. `name` must be
 * unique within the screen. Without a name, the value is not stored.
 */
export function useScreenState<Value>(
  name: string | undefined,
  initialValue: Value | (() => Value),
): [Value, Dispatch<SetStateAction<Value>>] {
  const store = useAppStore();
  const routeKey = use(NavigationRouteContext)?.key;
  const key = name && `${routeKey}:${name}`;
  const [defaultValue] = useState(initialValue);
  const [value, setValue] = useState(() => {
    const {screenValues} = store.getState().navigation;
    return key && key in screenValues ? (screenValues[key] as Value) : defaultValue;
  });
  const storedKey = value === defaultValue ? undefined : key;

  useEffect(() => {
    if (storedKey) store.dispatch(screenValueChanged({key: storedKey, value}));
  }, [store, storedKey, value]);

  useEffect(() => {
    if (!storedKey) return;
    return () => void store.dispatch(screenValueDiscarded(storedKey));
  }, [store, storedKey]);

  return [value, setValue];
}
