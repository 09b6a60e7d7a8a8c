import type {AreaScreens} from '../../navigation/AreaScreens';

export type AdminParams = {
  Admin: undefined;
  AuditLog: {collection?: string; recordId?: string} | undefined;
};

export const adminScreens: AreaScreens<AdminParams> = {
  routes: {},
};
