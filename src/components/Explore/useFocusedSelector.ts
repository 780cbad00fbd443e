import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from '../../hooks/useStore';
import type {RootState} from '../../store/rootReducer';

/** Retains the last value while the calling screen or tab is covered, so that it renders nothing then. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
