import {useEffect} from 'react';
import {selectRequestEntry} from '../store/requests/selectors';
import {requestMounted, requestUnmounted, type RequestEntry} from '../store/requests/slice';
import {useAppDispatch, useAppSelector} from './useStore';

/** Protects the status stored under `key` from eviction while the caller is mounted and `isEnabled`. */
export function useRequestRetention(key: string, isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isEnabled) return;
    dispatch(requestMounted(key));
    return () => void dispatch(requestUnmounted(key));
  }, [dispatch, key, isEnabled]);
}

/** Selects and retains the status stored under `key`. */
export function useRequestEntry(key: string): RequestEntry | undefined {
  const entry = useAppSelector(state => selectRequestEntry(state, key));
  useRequestRetention(key, entry !== undefined);
  return entry;
}
