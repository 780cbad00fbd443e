import {useEffect} from 'react';
import {selectRequestEntry} from '../store/requests/selectors';
import {requestMounted, requestUnmounted, type RequestEntry} from '../store/requests/slice';
import {useAppDispatch, useAppSelector} from './useStore';

/** Selects the status stored under `key`, and protects it from eviction while the caller is mounted. */
export function useRequestEntry(key: string): RequestEntry | undefined {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => selectRequestEntry(state, key));
  const hasEntry = entry !== undefined;
  useEffect(() => {
    if (!hasEntry) return;
    dispatch(requestMounted(key));
    return () => void dispatch(requestUnmounted(key));
  }, [dispatch, key, hasEntry]);
  return entry;
}
