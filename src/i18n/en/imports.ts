export const imports = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
