import {renderHook} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {setPlatform} from '../../device/phone/__tests__/platformControls';
import {useAndroidBack} from '../useAndroidBack';

const handlers = new Set<() => unknown>();

/** Returns true when a handler consumed the press. */
function pressBack(): boolean {
  return [...handlers].some(handler => handler());
}

beforeEach(() => {
  setPlatform('android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
});

test('Back runs the callback instead of leaving the screen', () => {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(true, onBack));

  expect(pressBack()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('Back reaches the navigator again once the hook is disabled', () => {
  const {rerender} = renderHook(
    isEnabled => useAndroidBack(isEnabled, jest.fn()),
    {initialProps: true},
  );

  rerender(false);

  expect(pressBack()).toBe(false);
});
