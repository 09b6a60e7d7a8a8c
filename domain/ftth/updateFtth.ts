import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {createLineSchema, idSchema} from '../core/fields';
import {hasPermission, type Actor} from '../core/permissions';
import type {RuleReader} from '../core/RecordReader';
import {accept, refuse, type Refusal} from '../core/result';
import {foldText} from '../core/text';
import type {MapFeature} from '../map/records';
import {checkSerialIsFree, resetOutdatedProvisioning} from './equipmentChange';
import {onuSerialSchema, signalDbmSchema, vlanSchema} from './fields';
import {createMeterReading, hasLaterReading} from './readings';
import {isOltId, type FtthData, type Olt} from './records';
import {findOtherHolderName} from './splitterBox';

const inputSchema = z.strictObject({
  id: idSchema,
  /** The id or the name of an OLT, or the empty string. */
  olt: createLineSchema().optional(),
  ctoId: idSchema.nullable().optional(),
  /** Null frees the port. */
  port: z.int().min(1).nullable().optional(),
  onuSerial: onuSerialSchema.optional(),
  signalDbm: signalDbmSchema.nullable().optional(),
  vlan: vlanSchema.nullable().optional(),
});
type Input = z.output<typeof inputSchema>;

type BoxPosition = Pick<FtthData, 'ctoId' | 'port'>;

/** A port number does not carry over to another box. */
function getNewPosition(ftth: FtthData, input: Input): BoxPosition {
  const {ctoId = ftth.ctoId} = input;
  const {port = ctoId === ftth.ctoId ? ftth.port : null} = input;
  return {ctoId, port};
}

async function loadBoxOccupancy(
  reader: RuleReader,
  ftth: FtthData,
  {ctoId, port}: BoxPosition,
) {
  const isOnSameBox = ctoId === ftth.ctoId;
  if (ctoId === null || (isOnSameBox && [ftth.port, null].includes(port))) {
    return null;
  }
  // Locking the box makes two claims of one port run one after the other.
  const box = await reader.getRequired('map-features', ctoId);
  const lines = await reader.find('ftth', 'ctoId', ctoId);
  const portLines = lines.filter(line => port !== null && line.port === port);
  return {
    box,
    holderName: await findOtherHolderName(reader, portLines, ftth.id),
  };
}

function checkPosition(
  {ctoId, port}: BoxPosition,
  occupancy: {box: MapFeature; holderName: string | null} | null,
  actor: Actor,
): Refusal | undefined {
  if (ctoId === null && port !== null) {
    return refuse('port_needs_box', {field: 'port'});
  }
  if (!occupancy) {
    return undefined;
  }
  const {box, holderName} = occupancy;
  if (box.kind !== 'cto' || box.removedAt !== null) {
    return refuse('not_a_splitter_box', {field: 'ctoId'});
  }
  const portCount = box.ports ?? 0;
  if (port !== null && port > portCount) {
    return refuse('above_maximum', {field: 'port', params: {max: portCount}});
  }
  if (port !== null && holderName !== null) {
    const label = hasPermission(actor, 'map.view') ? box.label : '';
    const params = {port, box: label, customerName: holderName};
    return refuse('port_taken', {field: 'port', params});
  }
  return undefined;
}

/** Returns undefined for an unknown id. A name that no OLT has is kept as text. */
function resolveOlt(olts: Olt[], idOrName: string): string | undefined {
  const olt = olts.find(
    ({id, name}) =>
      id === idOrName.toLowerCase() || foldText(name) === foldText(idOrName),
  );
  return olt?.id ?? (isOltId(idOrName) ? undefined : idOrName);
}

export const updateFtth = defineWrite({
  name: 'updateFtth',
  route: 'PATCH /services/:id/ftth',
  summary: "Edit a service's FTTH data",
  permission: 'ftth.edit',
  collection: 'ftth',
  operation: 'update',
  input: inputSchema,
  async load(reader, input, {at}) {
    const ftth = await reader.getRequired('ftth', input.id);
    const position = getNewPosition(ftth, input);
    const occupancy = await loadBoxOccupancy(reader, ftth, position);
    return {
      ftth,
      occupancy,
      serialRefusal: await checkSerialIsFree(
        reader,
        ftth.id,
        input.onuSerial ?? '',
      ),
      olts: await reader.list('olts'),
      isSignalOutdated:
        input.signalDbm !== undefined &&
        (await hasLaterReading(reader, ftth.id, at)),
    };
  },
  decide(loaded, input, context) {
    const {ftth, occupancy, serialRefusal, olts, isSignalOutdated} = loaded;
    const olt =
      input.olt === undefined ? ftth.olt : resolveOlt(olts, input.olt);
    if (olt === undefined) {
      return refuse('reference_not_found', {field: 'olt'});
    }
    const position = getNewPosition(ftth, input);
    const {
      onuSerial = ftth.onuSerial,
      vlan = ftth.vlan,
      signalDbm = ftth.signalDbm,
    } = input;
    const edited = {
      ...ftth,
      ...position,
      olt,
      onuSerial,
      vlan,
      signalDbm: isSignalOutdated ? ftth.signalDbm : signalDbm,
    };
    const meterReading = createMeterReading(context, {
      id: context.deriveId('reading'),
      serviceId: ftth.id,
      ticketId: null,
      ctoId: position.ctoId,
      signalDbm,
    });
    return (
      checkPosition(position, occupancy, context.actor) ??
      serialRefusal ??
      accept({
        ftth: [resetOutdatedProvisioning(ftth, edited)],
        readings: typeof input.signalDbm === 'number' ? [meterReading] : [],
      })
    );
  },
});
