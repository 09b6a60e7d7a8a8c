export const common = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
