import {useCallback, useState} from 'react';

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

export function useSheet<Target = void>(): SheetState<Target> {
  const [state, setState] = useState<{isVisible: boolean; target?: Target}>({isVisible: false});
  const open = useCallback((target: Target) => setState({isVisible: true, target}), []);
  const onClose = useCallback(() => setState(({target}) => ({isVisible: false, target})), []);
  return {target: state.target, open, props: {isVisible: state.isVisible, onClose}};
}
