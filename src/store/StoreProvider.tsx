import {useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {createId} from '../../domain/core/ids';
import type {Api} from '../api/Api';
import type {Device} from '../device/Device';
import {createSyncEngine} from '../sync/createSyncEngine';
import {systemClock} from '../sync/environment';
import {EngineContext} from './hooks/engineHooks';

interface StoreProviderProps {
  device: Device;
  api: Api;
  children: ReactNode;
}

/** Runs the sync engine while it is mounted. `device` and `api` are read once. */
export function StoreProvider({device, api, children}: StoreProviderProps) {
  const [engine] = useState(() =>
    createSyncEngine({...device, api, clock: systemClock, createId}),
  );

  useEffect(() => {
    void engine.start();
    const subscription = AppState.addEventListener('change', state =>
      engine.setForeground(state === 'active'),
    );
    return () => {
      subscription.remove();
      void engine.stop();
    };
  }, [engine]);

  return (
    <EngineContext value={engine}>
      <Provider store={engine.store}>{children}</Provider>
    </EngineContext>
  );
}
