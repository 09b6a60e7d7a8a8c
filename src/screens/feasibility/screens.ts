import type {AreaScreens} from '../../navigation/AreaScreens';

export type FeasibilityParams = {
  Feasibilities: {filter?: string} | undefined;
  FeasibilityDetail: {feasibilityId: string};
  FeasibilityForm: {feasibilityId?: string} | undefined;
};

export const feasibilityScreens: AreaScreens<FeasibilityParams> = {
  routes: {},
};
