import {createContext, useContext} from 'react';
import {useSelector} from 'react-redux';
import type {SyncEngine} from '../../sync/createSyncEngine';
import type {Workspace} from '../../sync/Workspace';
import type {RootState} from '../createStore';

export const EngineContext = createContext<SyncEngine | null>(null);

export const useAppSelector = useSelector.withTypes<RootState>();

export function useEngine(): SyncEngine {
  const engine = useContext(EngineContext);
  if (!engine) {
    throw new Error('useEngine requires a StoreProvider ancestor');
  }
  return engine;
}

export function useWorkspace(): Workspace {
  const workspace = useEngine().getWorkspace();
  if (!workspace) {
    throw new Error('useWorkspace requires the session status signedIn');
  }
  return workspace;
}
