import {z} from 'zod';
import {lockCompany} from '../admin/lockCompany';
import {defineWrite, type Draft} from '../core/defineWrite';
import {createLineSchema, createVerbatimSchema, idSchema} from '../core/fields';
import {isNameTaken} from '../core/isNameTaken';
import type {RecordReader} from '../core/RecordReader';
import {accept, refuse, type Refusal} from '../core/result';
import {vlanSchema} from './fields';
import {OLT_VENDORS, type Olt} from './records';

export const OLT_DEFAULTS = {
  writeEnabled: false,
  host: '',
  port: 22,
  username: '',
  password: '',
  legacyAlgorithms: false,
  hostKeyFingerprint: null,
  lineProfile: '',
  serviceProfile: '',
  gemIndex: 1,
  userVlan: null,
};

const hostSchema = createLineSchema()
  .toLowerCase()
  .refine(
    text =>
      text === '' || z.regexes.hostname.test(text) || z.regexes.ipv6.test(text),
    'invalid_host',
  );

/** A profile becomes one token of an OLT command. */
const profileSchema = createLineSchema(64).regex(
  /^([A-Za-z0-9][\w.-]*)?$/,
  'invalid_profile',
);

/** The password also answers the `enable` prompt, where a line break would start a command. */
const passwordSchema = createVerbatimSchema().refine(
  text => [...text].every(character => character >= ' '),
  'invalid_characters',
);

const settingsSchema = z
  .strictObject({
    name: createLineSchema(80).min(1),
    vendor: z.enum(OLT_VENDORS),
    writeEnabled: z.boolean(),
    host: hostSchema,
    port: z.int().min(1).max(65535),
    username: createLineSchema(),
    password: passwordSchema,
    legacyAlgorithms: z.boolean(),
    lineProfile: profileSchema,
    serviceProfile: profileSchema,
    gemIndex: z.int().min(0).max(1023),
    userVlan: vlanSchema.nullable(),
  })
  .partial()
  .extend({id: idSchema});

function listRequiredFields({vendor, writeEnabled}: Draft<'olts'>) {
  if (vendor === 'manual') {
    return [];
  }
  const loginFields = ['host', 'username', 'password'] as const;
  return writeEnabled
    ? ([...loginFields, 'lineProfile', 'serviceProfile'] as const)
    : loginFields;
}

async function loadOlts(reader: RecordReader) {
  await lockCompany(reader);
  return reader.list('olts');
}

function checkOlt(olt: Draft<'olts'>, olts: Olt[]): Refusal | undefined {
  if (isNameTaken(olts, olt)) {
    return refuse('olt_name_taken', {field: 'name'});
  }
  const emptyField = listRequiredFields(olt).find(field => olt[field] === '');
  if (emptyField) {
    return refuse('required', {field: emptyField});
  }
  // SSH sessions are serialized by OLT id, so one device needs one record.
  const isAddressTaken = olts.some(
    other =>
      other.id !== olt.id &&
      ![olt.vendor, other.vendor].includes('manual') &&
      other.host === olt.host &&
      other.port === olt.port,
  );
  return isAddressTaken
    ? refuse('olt_address_taken', {field: 'host'})
    : undefined;
}

const oltAdministration = {
  permission: 'admin.manage',
  collection: 'olts',
  requiresConnection: true,
} as const;

export const createOlt = defineWrite({
  ...oltAdministration,
  name: 'createOlt',
  route: 'POST /olts',
  summary: 'Add an OLT',
  operation: 'create',
  input: settingsSchema.required({name: true, vendor: true}),
  load: loadOlts,
  decide(olts, input) {
    const olt = {...OLT_DEFAULTS, ...input};
    return checkOlt(olt, olts) ?? accept({olts: [olt]});
  },
});

export const updateOlt = defineWrite({
  ...oltAdministration,
  name: 'updateOlt',
  route: 'PATCH /olts/:id',
  summary: 'Edit an OLT',
  operation: 'update',
  input: settingsSchema,
  async load(reader, {id}) {
    return {
      storedOlt: await reader.getRequired('olts', id),
      olts: await loadOlts(reader),
    };
  },
  decide({storedOlt, olts}, input) {
    const olt = {...storedOlt, ...input};
    // The stored password is never sent to an address it was not entered for.
    const hasMoved = olt.host !== storedOlt.host || olt.port !== storedOlt.port;
    if (hasMoved && input.password === undefined) {
      olt.password = '';
    }
    return checkOlt(olt, olts) ?? accept({olts: [olt]});
  },
});

export const resetOltHostKey = defineWrite({
  ...oltAdministration,
  name: 'resetOltHostKey',
  route: 'POST /olts/:id/host-key/reset',
  summary: 'Forget the pinned host key, so that the next login pins a new one',
  operation: 'action',
  input: z.strictObject({id: idSchema}),
  load: (reader, {id}) => reader.getRequired('olts', id),
  decide: olt => accept({olts: [{...olt, hostKeyFingerprint: null}]}),
});
