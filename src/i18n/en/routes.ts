export const routes = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
