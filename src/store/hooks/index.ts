export {
  prepareWrite,
  type Submission,
  type SubmitInput,
  type SubmitOptions,
} from '../../sync/createWriteActions';
export type {ChangeStatus, SyncStatus} from '../selectors';
export {useWorkspace} from './engineHooks';
export * from './onlineHooks';
export * from './recordHooks';
export * from './sessionHooks';
export * from './syncHooks';
export * from './useDraft';
export * from './writeHooks';
export {useRecordOrFetch} from './useRecordOrFetch';
