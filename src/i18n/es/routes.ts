import type {routes as english} from '../en/routes';

export const routes: typeof english = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
