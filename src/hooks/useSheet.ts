import {useCallback} from 'react';
import {useScreenState} from './useScreenState';

export interface SheetVisibility {
  isVisible: boolean;
  onClose: () => void;
}

interface SheetState<Target> {
  /** The argument of the last `open`. It outlives `onClose`, so the content stays during the animation. */
  target: Target | undefined;
  open: (target: Target) => void;
  props: SheetVisibility;
}

/** With a `name`, an open sheet is restored with its screen after a restart, so `Target` must be JSON. */
export function useSheet<Target = void>(name?: string): SheetState<Target> {
  const [state, setState] = useScreenState<{isVisible: boolean; target?: Target}>(name, {
    isVisible: false,
  });
  const open = useCallback((target: Target) => setState({isVisible: true, target}), [setState]);
  const onClose = useCallback(
    () => setState(({target}) => ({isVisible: false, target})),
    [setState],
  );
  return {target: state.target, open, props: {isVisible: state.isVisible, onClose}};
}
