/** Runs writes against in-memory records, for unit tests of rules. */
import {COMPANY_ID, createActor, type Company} from '../../admin/records';
import {
  flattenRecordSet,
  toRecordKey,
  type CollectionName,
  type RecordEntry,
  type RecordKey,
  type RecordOf,
  type RecordSet,
} from '../collections';
import type {AnyWrite, DraftSet} from '../defineWrite';
import {createId, deriveId} from '../ids';
import {parseWriteRequest} from '../parseWriteRequest';
import {
  DEFAULT_GROUP_PERMISSIONS,
  type Actor,
  type Permission,
} from '../permissions';
import {planWrite} from '../planWrite';
import type {RecordReader} from '../RecordReader';

export const NOW = '2026-03-10T12:00:00.000Z';

const DEFAULT_COMPANY: Company = {
  id: COMPANY_ID,
  updatedAt: NOW,
  name: 'Valley Fibre',
  address: '1 Exchange Road',
  logoKey: null,
  currency: 'USD',
  timeZone: 'UTC',
  language: 'en',
  numberLocale: 'en-US',
  paymentInstructions: '',
  contractText: 'The customer returns loaned equipment on cancellation.',
};

export function createRuleRunner(companyFields: Partial<Company> = {}) {
  const company = {...DEFAULT_COMPANY, ...companyFields};
  const entries = new Map<RecordKey, RecordEntry>();

  function get<Name extends CollectionName>(collection: Name, id: string) {
    return entries.get(toRecordKey(collection, id))?.record as RecordOf<Name>;
  }

  function list<Name extends CollectionName>(collection: Name) {
    return Array.from(entries.values())
      .filter(entry => entry.collection === collection)
      .map(entry => entry.record as RecordOf<Name>);
  }

  const reader: RecordReader = {
    get: async (collection, id) => get(collection, id),
    list: async collection => list(collection),
    find: async (collection, field, value) =>
      list(collection).filter(record => record[field] === value),
  };

  function saveEntry({collection, record}: RecordEntry) {
    entries.set(toRecordKey(collection, record.id), {collection, record});
  }

  /** Stores records without running a rule. */
  function insert(drafts: DraftSet) {
    for (const {collection, record} of flattenRecordSet(drafts as RecordSet)) {
      saveEntry({collection, record: {...record, updatedAt: NOW}});
    }
  }

  /** Stores an operator with a permission group and a stock group of their own. */
  function addOperator(name: string, perms: Permission[]): Actor {
    const group = {id: deriveId('group', name), name, perms, updatedAt: NOW};
    const stockGroup = {id: deriveId('stock-group', name), name};
    const operator = {
      id: deriveId('operator', name),
      name,
      email: `${name.toLowerCase()}@example.com`,
      groupId: group.id,
      stockGroupId: stockGroup.id,
      active: true,
      updatedAt: NOW,
    };
    insert({
      'permission-groups': [group],
      'stock-groups': [stockGroup],
      operators: [operator],
    });
    return createActor(operator, group);
  }

  /** Runs `write` and saves an accepted plan. `baseUpdatedAt` defaults to the current version. */
  async function run(
    actor: Actor,
    write: AnyWrite,
    body: Record<string, unknown>,
  ) {
    const baseUpdatedAt = get(write.collection, String(body.id))?.updatedAt;
    const request = parseWriteRequest(write, actor, createId(), {
      baseUpdatedAt,
      ...body,
    });
    if (!request.ok) {
      return request;
    }
    const plan = await planWrite(request.value, {reader, company, now: NOW});
    if (plan.ok) {
      plan.value.changes.forEach(saveEntry);
    }
    return plan;
  }

  /** Runs a write that must be accepted and resolves to its plan. */
  async function runAccepted(...parameters: Parameters<typeof run>) {
    const result = await run(...parameters);
    if (!result.ok) {
      throw new Error(`Write refused: ${JSON.stringify(result.problem)}`);
    }
    return result.value;
  }

  /** Runs a write that must be refused and resolves to its problem. */
  async function runRefused(...parameters: Parameters<typeof run>) {
    const result = await run(...parameters);
    if (result.ok) {
      throw new Error('Write accepted, expected a refusal');
    }
    return result.problem;
  }

  insert({company: [company]});
  return {
    company,
    reader,
    get,
    list,
    insert,
    addOperator,
    run,
    runAccepted,
    runRefused,
    technician: addOperator('Luis', DEFAULT_GROUP_PERMISSIONS.Technician),
    otherTechnician: addOperator('Nadia', DEFAULT_GROUP_PERMISSIONS.Technician),
    office: addOperator('Marta', DEFAULT_GROUP_PERMISSIONS.Office),
    supervisor: addOperator('Sam', DEFAULT_GROUP_PERMISSIONS.Supervisor),
  };
}

export type RuleRunner = ReturnType<typeof createRuleRunner>;
