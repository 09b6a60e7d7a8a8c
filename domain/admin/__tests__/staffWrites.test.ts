import {
  createRuleRunner,
  type RuleRunner,
} from '../../core/__tests__/createRuleRunner';
import {createId} from '../../core/ids';
import {PERMISSIONS, type Actor} from '../../core/permissions';
import {deactivateOperator} from '../deactivateOperator';
import {createOperator, updateOperator} from '../operatorWrites';
import {
  createPermissionGroup,
  updatePermissionGroup,
} from '../permissionGroupWrites';
import {
  grantPermission,
  listSectionPermissions,
  PERMISSION_SECTIONS,
  withdrawPermission,
} from '../permissionSections';

let runner: RuleRunner;
let owner: Actor;

beforeEach(() => {
  runner = createRuleRunner();
  owner = runner.addOperator('Olivia', ['admin.manage']);
});

function getGroupId({operatorId}: Actor): string {
  return runner.get('operators', operatorId).groupId;
}

function buildOperatorInput(fields = {}) {
  return {
    id: createId(),
    name: 'Teo Ruiz',
    email: 'teo@example.com',
    groupId: getGroupId(runner.technician),
    ...fields,
  };
}

describe('createOperator', () => {
  test.each([
    ['Teo Ruiz', 'Teo Ruiz'],
    ['Luis', 'Luis (teo@example.com)'],
  ])(
    'without stockGroupId, %s gets the stock group %s',
    async (name, expected) => {
      const input = buildOperatorInput({name});
      await runner.runAccepted(owner, createOperator, input);

      const {stockGroupId} = runner.get('operators', input.id);
      expect(runner.get('stock-groups', stockGroupId).name).toBe(expected);
    },
  );

  test('refuses a used e-mail address in any letter case', async () => {
    const input = buildOperatorInput({email: ' LUIS@Example.com '});
    const problem = await runner.runRefused(owner, createOperator, input);
    expect(problem.errors?.email?.code).toBe('operator_email_taken');
  });

  test('refuses an unknown groupId', async () => {
    const input = buildOperatorInput({groupId: createId()});
    const problem = await runner.runRefused(owner, createOperator, input);
    expect(problem.errors?.groupId?.code).toBe('reference_not_found');
  });
});

describe('createPermissionGroup', () => {
  test('stores each permission once, in catalogue order', async () => {
    const id = createId();
    await runner.runAccepted(owner, createPermissionGroup, {
      id,
      name: 'Cashier',
      perms: ['invoice.pay', 'invoice.view', 'invoice.pay'],
    });
    expect(runner.get('permission-groups', id).perms).toEqual([
      'invoice.view',
      'invoice.pay',
    ]);
  });

  test('refuses a name that differs only in case and accents', async () => {
    const problem = await runner.runRefused(owner, createPermissionGroup, {
      id: createId(),
      name: 'LUÍS',
    });
    expect(problem.code).toBe('group_name_taken');
  });
});

describe.each([
  [
    'deactivation',
    () => runner.run(owner, deactivateOperator, {id: owner.operatorId}),
  ],
  [
    'a move to another group',
    () =>
      runner.run(owner, updateOperator, {
        id: owner.operatorId,
        groupId: getGroupId(runner.office),
      }),
  ],
  [
    'an edit of the group',
    () =>
      runner.run(owner, updatePermissionGroup, {
        id: getGroupId(owner),
        perms: ['audit.view'],
      }),
  ],
])('removing an administrator by %s', (_method, removeAdministrator) => {
  const REFUSAL = {problem: {code: 'last_administrator'}};

  test('is refused for the last one', async () => {
    expect(await removeAdministrator()).toMatchObject(REFUSAL);
  });

  test('is refused when the other one is deactivated', async () => {
    const {operatorId} = runner.addOperator('Ines', ['admin.manage']);
    await runner.runAccepted(owner, deactivateOperator, {id: operatorId});
    expect(await removeAdministrator()).toMatchObject(REFUSAL);
  });

  test('is accepted when another one is active', async () => {
    runner.addOperator('Ines', ['admin.manage']);
    expect(await removeAdministrator()).toMatchObject({ok: true});
  });
});

describe('the group editor', () => {
  test('lists each permission in exactly one section', () => {
    expect(PERMISSION_SECTIONS.flatMap(listSectionPermissions).sort()).toEqual(
      [...PERMISSIONS].sort(),
    );
  });

  test('grants the prerequisites of a permission', () => {
    expect(grantPermission([], 'invoice.pay')).toEqual([
      'invoice.view',
      'invoice.pay',
    ]);
  });

  test.each(['ticket.create', 'invoice.create'])(
    'grants customer.view with %s, whose form picks a customer',
    permission => {
      expect(grantPermission([], permission)).toContain('customer.view');
    },
  );

  test('withdraws the dependants of a permission', () => {
    expect(
      withdrawPermission(
        ['invoice.view', 'invoice.pay', 'map.view'],
        'invoice.view',
      ),
    ).toEqual(['map.view']);
  });
});
