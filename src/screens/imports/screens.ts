import type {AreaScreens} from '../../navigation/AreaScreens';

export type ImportsParams = Record<never, never>;

export const importsScreens: AreaScreens<ImportsParams> = {
  routes: {},
};
