import type {feasibility as english} from '../en/feasibility';

export const feasibility: typeof english = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
