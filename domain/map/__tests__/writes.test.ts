import {createRuleRunner, NOW} from '../../core/__tests__/createRuleRunner';
import {createId} from '../../core/ids';
import {createEmptyFtth} from '../../ftth/records';
import {createMapFeature, removeMapFeature, updateMapFeature} from '../writes';

const id = createId();
const position = {id, lat: -23.5, lng: -46.6};
const box = {...position, kind: 'cto', label: 'CTO-001', ports: 16};

async function createRunnerWithBox(usedPorts: number[] = []) {
  const runner = createRuleRunner();
  await runner.runAccepted(runner.supervisor, createMapFeature, box);
  runner.insert({
    ftth: usedPorts.map(port => ({
      ...createEmptyFtth(createId()),
      ctoId: id,
      port,
    })),
  });
  return runner;
}

test('a marker without a label is named after its note', async () => {
  const {runAccepted, get, technician} = createRuleRunner();
  await runAccepted(technician, createMapFeature, {
    ...position,
    note: 'Low\ncable',
  });
  expect(get('map-features', id)).toMatchObject({
    kind: 'marker',
    label: 'Low cable',
  });
});

test.each([
  ['note', {kind: 'marker'}, 'required'],
  ['label', {kind: 'pole'}, 'required'],
  ['ports', {kind: 'cto', label: 'A'}, 'required'],
  ['ports', {kind: 'cto', label: 'A', ports: 0}, 'below_minimum'],
  ['ports', {kind: 'pole', label: 'A', ports: 8}, 'box_field_only'],
  ['oltId', {...box, oltId: createId()}, 'reference_not_found'],
])(
  'a new feature with a bad %s is refused (%#)',
  async (field, input, code) => {
    const {runRefused, supervisor} = createRuleRunner();
    const problem = await runRefused(supervisor, createMapFeature, {
      ...position,
      ...input,
    });
    expect(problem.errors?.[field]?.code).toBe(code);
  },
);

test.each([
  ['add', createMapFeature, {...box, id: createId()}],
  ['move', updateMapFeature, {id, lat: 1}],
  ['remove', removeMapFeature, {id}],
])(
  'an operator without map.edit cannot %s a box',
  async (_verb, write, input) => {
    const {runRefused, technician} = await createRunnerWithBox();
    expect((await runRefused(technician, write, input)).code).toBe('forbidden');
  },
);

test('the port count cannot drop below a used port', async () => {
  const {runRefused, supervisor} = await createRunnerWithBox([2, 12]);
  expect(
    await runRefused(supervisor, updateMapFeature, {id, ports: 11}),
  ).toMatchObject({code: 'ports_below_used', params: {port: 12}});
});

test('the port count can drop to the highest used port', async () => {
  const {runAccepted, get, supervisor} = await createRunnerWithBox([12]);
  await runAccepted(supervisor, updateMapFeature, {id, ports: 12});
  expect(get('map-features', id).ports).toBe(12);
});

test('a box with a used port cannot be removed', async () => {
  const {runRefused, supervisor} = await createRunnerWithBox([1]);
  expect((await runRefused(supervisor, removeMapFeature, {id})).code).toBe(
    'box_in_use',
  );
});

test('a box cannot be removed while a service without a port is on it', async () => {
  const {runRefused, insert, supervisor} = await createRunnerWithBox();
  insert({ftth: [{...createEmptyFtth(createId()), ctoId: id}]});
  expect((await runRefused(supervisor, removeMapFeature, {id})).code).toBe(
    'box_in_use',
  );
});

test('removing an unused box keeps its record', async () => {
  const {runAccepted, get, supervisor} = await createRunnerWithBox();
  await runAccepted(supervisor, removeMapFeature, {id});
  expect(get('map-features', id).removedAt).toBe(NOW);
});
