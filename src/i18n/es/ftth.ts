import type {ftth as english} from '../en/ftth';

export const ftth: typeof english = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
