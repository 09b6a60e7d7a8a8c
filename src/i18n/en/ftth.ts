export const ftth = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
