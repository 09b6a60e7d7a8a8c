import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import type {Actor} from '../core/permissions';
import type {RuleReader} from '../core/RecordReader';
import {accept, refuse, type Refusal} from '../core/result';
import {mapFeatureFields} from './fields';
import {listUsedPorts} from './ports';
import {MAP_FEATURE_KINDS, type MapFeature} from './records';
import {canEditFeature, planFeature} from './rules';

async function loadFeature(reader: RuleReader, id: string) {
  // A port claim locks the box too, so none can commit after this read.
  const feature = await reader.getRequired('map-features', id);
  const lines = await reader.find('ftth', 'ctoId', id);
  return {feature, lines};
}

async function requireOlt(reader: RuleReader, oltId?: string | null) {
  if (oltId) {
    await reader.getRequired('olts', oltId);
  }
}

function checkEditable(actor: Actor, feature: MapFeature): Refusal | undefined {
  if (!canEditFeature(actor, feature.kind)) {
    return refuse('forbidden');
  }
  return feature.removedAt ? refuse('feature_removed') : undefined;
}

function checkPortCount(
  ports: number | null | undefined,
  usedPorts: number[],
): Refusal | undefined {
  const highestPort = Math.max(0, ...usedPorts);
  return ports && ports < highestPort
    ? refuse('ports_below_used', {field: 'ports', params: {port: highestPort}})
    : undefined;
}

export const createMapFeature = defineWrite({
  name: 'createMapFeature',
  route: 'POST /map-features',
  summary: 'Add a marker or, with map.edit, a pole or a splitter box',
  permission: 'map.view',
  collection: 'map-features',
  operation: 'create',
  input: z.strictObject({
    ...mapFeatureFields,
    id: idSchema,
    kind: z.enum(MAP_FEATURE_KINDS).default('marker'),
    label: mapFeatureFields.label.default(''),
    note: mapFeatureFields.note.default(''),
    ports: mapFeatureFields.ports.default(null),
    oltId: mapFeatureFields.oltId.default(null),
  }),
  load: (reader, {oltId}) => requireOlt(reader, oltId),
  decide: (_loaded, input, {actor}) =>
    canEditFeature(actor, input.kind)
      ? planFeature({...input, removedAt: null})
      : refuse('forbidden'),
});

export const updateMapFeature = defineWrite({
  name: 'updateMapFeature',
  route: 'PATCH /map-features/:id',
  summary: 'Edit or move a map feature',
  permission: 'map.view',
  collection: 'map-features',
  operation: 'update',
  input: z.strictObject(mapFeatureFields).partial().extend({id: idSchema}),
  async load(reader, {id, oltId}) {
    await requireOlt(reader, oltId);
    return loadFeature(reader, id);
  },
  decide: ({feature, lines}, input, {actor}) =>
    checkEditable(actor, feature) ??
    checkPortCount(input.ports, listUsedPorts(lines)) ??
    planFeature({...feature, ...input}),
});

export const removeMapFeature = defineWrite({
  name: 'removeMapFeature',
  route: 'POST /map-features/:id/remove',
  summary: 'Take a feature off the map by setting removedAt',
  permission: 'map.view',
  collection: 'map-features',
  operation: 'update',
  input: z.strictObject({id: idSchema}),
  load: (reader, {id}) => loadFeature(reader, id),
  decide({feature, lines}, _input, {actor, receivedAt}) {
    const refusal = checkEditable(actor, feature);
    if (refusal) {
      return refusal;
    }
    return lines.length > 0
      ? refuse('box_in_use')
      : accept({'map-features': [{...feature, removedAt: receivedAt}]});
  },
});

export const mapWrites = [
  createMapFeature,
  updateMapFeature,
  removeMapFeature,
] as const;
