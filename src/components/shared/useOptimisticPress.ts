import {startTransition, useOptimistic} from 'react';

type PressHandler<Value> = (expectedValue: Value, action: () => void) => void;

/**
 * Returns the value that a control shows, and a function that shows `expectedValue` at once and calls
 * `action` in the next task. The control thus paints before the requests and renders that `action`
 * causes. It shows `value` again once `action` has run.
 *
 * A queued press can run before `action`, so this does not suit a value that another control submits.
 */
export function useOptimisticPress<Value>(value: Value): [Value, PressHandler<Value>] {
  const [shownValue, setShownValue] = useOptimistic(value);

  function handlePress(expectedValue: Value, action: () => void): void {
    startTransition(async () => {
      setShownValue(expectedValue);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      action();
    });
  }

  return [shownValue, handlePress];
}
