import {
  hasPermission,
  type PermissionRequirement,
} from '../../../domain/core/permissions';
import {selectActor, selectRequiredProfile} from '../selectors';
import {useAppSelector, useEngine} from './engineHooks';

export function useSession() {
  return useAppSelector(state => state.session);
}

export function useSessionActions() {
  return useEngine().sessionActions;
}

export function useSettings() {
  return useAppSelector(state => state.settings);
}

export function useUpdateSettings() {
  return useEngine().updateSettings;
}

/** Null while signed out. The hooks below require a signed-in operator. */
export function useProfile() {
  return useAppSelector(state => state.session.profile);
}

export function useActor() {
  return useAppSelector(selectActor);
}

export function useOperator() {
  return useAppSelector(selectRequiredProfile).operator;
}

export function usePermissionGroup() {
  return useAppSelector(selectRequiredProfile).group;
}

export function useCompany() {
  return useAppSelector(selectRequiredProfile).company;
}

export function usePermission(requirement: PermissionRequirement): boolean {
  return hasPermission(useActor(), requirement);
}
