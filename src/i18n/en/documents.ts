export const documents = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
