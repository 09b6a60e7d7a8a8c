export const map = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
