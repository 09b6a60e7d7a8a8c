export const history = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
