import type {AreaScreens} from '../../navigation/AreaScreens';

export type LoansParams = Record<never, never>;

export const loansScreens: AreaScreens<LoansParams> = {
  routes: {},
};
