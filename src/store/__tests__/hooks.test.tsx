import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {z} from 'zod';
import {flushPromises} from '../../../dev/testHelpers';
import {checkHealth} from '../../../domain/auth/endpoints';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {
  createScenario,
  customer,
  product,
} from '../../sync/__tests__/support/createScenario';
import type {TestApp} from '../../sync/__tests__/support/TestApp';
import {
  RerunDelayContext,
  useChangeStatus,
  useDraft,
  useDroppedChangeListener,
  useEndpointQuery,
  useLoadOlder,
  useRecord,
  useRecordsBy,
  useSyncStatus,
} from '../hooks';
import {EngineContext} from '../hooks/engineHooks';

const nameEdit = {id: customer.id, name: 'Ana Silva'};
const textSchema = z.string();

function actAndSettle(action: () => unknown = () => {}) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

async function renderInApp<Result>(
  app: TestApp,
  useHook: () => Result,
  waitUntilVisible = async () => {},
) {
  const view = renderHook(useHook, {
    wrapper: ({children}) => (
      <EngineContext value={app.engine}>
        <Provider store={app.engine.store}>
          <RerunDelayContext value={waitUntilVisible}>
            {children}
          </RerunDelayContext>
        </Provider>
      </EngineContext>
    ),
  });
  await actAndSettle();
  return view;
}

test('useRecord and useChangeStatus follow a save', async () => {
  const {app} = await createScenario();
  const {result} = await renderInApp(app, () => [
    useRecord('customers', customer.id).data?.name,
    useChangeStatus('customers', customer.id),
  ]);
  await actAndSettle(() => app.save(updateCustomer, nameEdit));
  expect(result.current).toEqual(['Ana Silva', 'pending']);

  await actAndSettle(() => app.sync());
  expect(result.current).toEqual(['Ana Silva', undefined]);
});

test('useSyncStatus on a covered screen changes once the screen is visible', async () => {
  const {app} = await createScenario();
  let showScreen = () => {};
  const visibility = new Promise<void>(resolve => (showScreen = resolve));
  const {result} = await renderInApp(app, useSyncStatus, () => visibility);
  await actAndSettle(() => app.save(updateCustomer, nameEdit));
  expect(result.current.pendingCount).toBe(0);

  await actAndSettle(showScreen);
  expect(result.current.pendingCount).toBe(1);
});

test('useRecord does not return the previous record while another id loads', async () => {
  const {app} = await createScenario();
  let id = customer.id;
  const {result, rerender} = await renderInApp(app, () =>
    useRecord('customers', id),
  );
  id = product.id;
  rerender({});
  expect(result.current).toEqual({data: undefined, isLoading: true});

  await actAndSettle();
  expect(result.current).toEqual({data: undefined, isLoading: false});
});

test('useDraft shares a draft between its callers', async () => {
  const {app} = await createScenario();
  const {result} = await renderInApp(app, () => [
    useDraft('finish', textSchema),
    useDraft('finish', textSchema),
  ]);
  await actAndSettle(() => result.current[0].saveDraft('Spliced'));

  expect(result.current[1].draft).toBe('Spliced');
});

test('useEndpointQuery loads when the network returns', async () => {
  const {app} = await createScenario();
  app.device.network.setOnline(false);
  const {result} = await renderInApp(app, () =>
    useEndpointQuery(checkHealth, {}),
  );
  expect(result.current.problem).toEqual({code: 'needs_connection'});

  await actAndSettle(() => app.device.network.setOnline(true));
  expect(result.current).toMatchObject({
    data: {status: 'ok'},
    problem: undefined,
  });
});

test('useLoadOlder adds archived records to live queries', async () => {
  const {app} = await createScenario();
  const {result} = await renderInApp(app, () => ({
    ...useLoadOlder('stock-moves', {productId: product.id}),
    moveCount: useRecordsBy('stock-moves', 'productId', product.id).data
      ?.length,
  }));
  expect(result.current).toMatchObject({moveCount: 1, hasMore: true});

  await actAndSettle(result.current.loadOlder);
  expect(result.current).toMatchObject({moveCount: 3, hasMore: false});
});

test('useDroppedChangeListener announces a dropped change once', async () => {
  const {app} = await createScenario();
  const listener = jest.fn();
  await app.save(updateCustomer, nameEdit);
  const {rerender} = await renderInApp(app, () =>
    useDroppedChangeListener(change => listener(change.writeName)),
  );
  await actAndSettle(() => app.syncWithFault('updateCustomer', 'forbidden'));
  rerender({});

  expect(listener.mock.calls).toEqual([['updateCustomer']]);
});
