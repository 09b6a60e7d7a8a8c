import {useCallback, useContext, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';
import type {RootState} from '../createStore';
import {RerunDelayContext} from './recordHooks';

/** Like `useAppSelector`, but a covered tab or list renders only once it is visible again. */
export function useVisibleSelector<Value>(
  selectValue: (state: RootState) => Value,
): Value {
  const store = useStore<RootState>();
  const waitUntilVisible = useContext(RerunDelayContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      let isWaiting = false;
      return store.subscribe(async () => {
        if (!isWaiting) {
          isWaiting = true;
          await waitUntilVisible();
          isWaiting = false;
          onChange();
        }
      });
    },
    [store, waitUntilVisible],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
