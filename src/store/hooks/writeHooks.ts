import {useWorkspace} from './engineHooks';

export function useSubmitWrite() {
  return useWorkspace().submitWrite;
}

export function useSubmitWrites() {
  return useWorkspace().submitWrites;
}
