import {sql} from 'kysely';
import type {EndpointOutput} from '../../domain/core/defineEndpoint';
import type {Draft} from '../../domain/core/defineWrite';
import {createId} from '../../domain/core/ids';
import {hasPermission, type Actor} from '../../domain/core/permissions';
import {accept, refuse, type Result} from '../../domain/core/result';
import {computeBaselines} from '../../domain/ftth/baselines';
import {diagnoseLine} from '../../domain/ftth/diagnosis';
import {collectFtthInfo} from '../../domain/ftth/endpoints';
import {checkReadingTicket} from '../../domain/ftth/readings';
import {isOltId, type FtthData, type Reading} from '../../domain/ftth/records';
import {gradeSignal} from '../../domain/ftth/signalGrade';
import {findOpenTicketsOnBox} from '../../domain/ftth/splitterBox';
import type {ServerContext} from '../context';
import {changeRecords} from '../database/changeRecords';
import {matchField} from '../database/conditions';
import type {RecordStore} from '../database/recordStore';
import {readLineStatus, type LineStatus} from '../olt/readLineStatus';
import {readFromOlt} from './oltSession';

const BASELINE_READING_COUNT = 100;

interface CollectInfoRequest {
  input: {id: string; ticketId?: string};
  actor: Actor;
  context: ServerContext;
}

async function loadReadableLine(
  records: RecordStore,
  {id, ticketId}: CollectInfoRequest['input'],
): Promise<Result<FtthData>> {
  const ftth = await records.get('ftth', id);
  const service = await records.get('services', id);
  const ticket = ticketId ? await records.get('tickets', ticketId) : null;
  if (!ftth || !service) {
    return refuse('not_found');
  }
  if (ticket === undefined) {
    return refuse('reference_not_found', {field: 'ticketId'});
  }
  if (!isOltId(ftth.olt)) {
    return refuse('olt_required');
  }
  if (ftth.onuSerial === '') {
    return refuse('onu_serial_required');
  }
  return checkReadingTicket(service, ticket) ?? accept(ftth);
}

/** The ONU of a cancelled service is dark for reasons that say nothing about the box. */
async function listNeighborLines(records: RecordStore, {id, ctoId}: FtthData) {
  const lines = ctoId ? await records.find('ftth', 'ctoId', ctoId) : [];
  const services = await records.getMany(
    'services',
    lines.map(line => line.serviceId),
  );
  const cancelledIds = services
    .filter(service => service.status === 'cancelled')
    .map(service => service.id);
  return lines
    .filter(
      line =>
        line.id !== id &&
        line.onuSerial !== '' &&
        !cancelledIds.includes(line.id),
    )
    .sort((left, right) => (left.port ?? 0) - (right.port ?? 0));
}

/** Readings taken on another box describe another fibre, so they are left out. */
async function loadBaselines(records: RecordStore, {id, ctoId}: FtthData) {
  const readings = await records.select('readings', {
    where: [
      matchField('ctoId', ctoId),
      ...(ctoId ? [] : [matchField('serviceId', id)]),
    ],
    orderBy: sql`at desc`,
    limit: BASELINE_READING_COUNT,
  });
  return computeBaselines(readings);
}

function describeLine(
  {serviceId, ctoId}: FtthData,
  {onu, signalDbm, neighbors: signals}: LineStatus,
  neighborLines: FtthData[],
  baselines: Map<string, number>,
) {
  const {onuState, lastDownCause, distanceMeters, ponPort} = onu;
  const line = {serviceId, signalDbm, onuState, lastDownCause};
  const neighbors = neighborLines.flatMap(({id, port, onuSerial}) =>
    signals
      .filter(signal => signal.serial === onuSerial)
      .map(signal => ({
        serviceId: id,
        port,
        signalDbm: signal.signalDbm,
        onuState: signal.onuState,
        lastDownCause: signal.lastDownCause,
      })),
  );
  const addBaseline = (sample: typeof line) => ({
    ...sample,
    baselineDbm: baselines.get(sample.serviceId) ?? null,
  });
  const diagnosis = diagnoseLine(addBaseline(line), neighbors.map(addBaseline));
  return {...line, ctoId, distanceMeters, ponPort, neighbors, diagnosis};
}

async function storeReading(
  context: ServerContext,
  reading: Draft<'readings'>,
): Promise<Reading> {
  const {serviceId, signalDbm, operatorId} = reading;
  const changes = await changeRecords(
    context,
    {action: collectFtthInfo.name, operatorId},
    async reader => ({
      ftth: [{...(await reader.getRequired('ftth', serviceId)), signalDbm}],
      readings: [reading],
    }),
  );
  return changes.find(({record}) => record.id === reading.id)
    ?.record as Reading;
}

export async function collectInfo({
  input,
  actor,
  context,
}: CollectInfoRequest): Promise<
  Result<EndpointOutput<typeof collectFtthInfo>>
> {
  const {records} = context;
  const line = await loadReadableLine(records, input);
  if (!line.ok) {
    return line;
  }
  const ftth = line.value;
  const ticketId = input.ticketId ?? null;
  const neighborLines = await listNeighborLines(records, ftth);
  const neighborSerials = neighborLines.map(({onuSerial}) => onuSerial);
  const [status, baselines, openTickets] = await Promise.all([
    readFromOlt(context, ftth.olt, driver =>
      readLineStatus(driver, ftth.onuSerial, neighborSerials),
    ),
    loadBaselines(records, ftth),
    ftth.ctoId && hasPermission(actor, 'ticket.view')
      ? findOpenTicketsOnBox(
          {find: records.find, getService: id => records.get('services', id)},
          ftth.ctoId,
          ticketId,
        )
      : [],
  ]);
  if (!status.ok) {
    return status;
  }
  const reading = await storeReading(context, {
    ...describeLine(ftth, status.value, neighborLines, baselines),
    id: createId(),
    ticketId,
    source: 'olt',
    operatorId: actor.operatorId,
    at: new Date().toISOString(),
  });
  return accept({...reading, grade: gradeSignal(reading), openTickets});
}
