export const attachments = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
