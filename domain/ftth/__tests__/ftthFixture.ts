import {createRuleRunner} from '../../core/__tests__/createRuleRunner';
import {createId} from '../../core/ids';
import {OLT_DEFAULTS} from '../oltWrites';
import {createEmptyFtth, type FtthData, type Olt} from '../records';

export const SERIAL = 'HWTC4F21A9C0';
export const OLD_SERIAL = 'ZTEG00C0FFEE';

/** A rule runner with one writable Huawei OLT and one 8-port splitter box. */
export function createFtthFixture() {
  const runner = createRuleRunner();

  function addOlt(fields: Partial<Olt>): string {
    const id = createId();
    runner.insert({
      olts: [{...OLT_DEFAULTS, id, name: id, vendor: 'huawei', ...fields}],
    });
    return id;
  }

  function addBox(fields = {}): string {
    const id = createId();
    runner.insert({
      'map-features': [
        {
          id,
          kind: 'cto',
          label: 'CTO-014',
          ports: 8,
          removedAt: null,
          ...fields,
        },
      ],
    });
    return id;
  }

  /** Adds a customer with one service and returns the service's id. */
  function addLine(
    name: string,
    fields: Partial<FtthData> = {},
    status = 'active',
  ) {
    const [customerId, id] = [createId(), createId()];
    runner.insert({
      customers: [{id: customerId, name}],
      services: [{id, customerId, status}],
      ftth: [{...createEmptyFtth(id), ...fields}],
    });
    return id;
  }

  return {
    ...runner,
    addOlt,
    addBox,
    addLine,
    owner: runner.addOperator('Olivia', ['admin.manage']),
    oltId: addOlt({name: 'North MA5800', writeEnabled: true}),
    ctoId: addBox(),
  };
}

export type FtthFixture = ReturnType<typeof createFtthFixture>;
