export const loans = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
