import {
  act,
  render,
  renderHook,
  screen,
  within,
} from '@testing-library/react-native';
import {View} from 'react-native';
import {ThemeProvider} from '../../theme/ThemeProvider';
import {ToastHost} from '../feedback/ToastHost';
import {useToast} from '../feedback/useToast';

function Hosts({isDialogOpen}: {isDialogOpen: boolean}) {
  return (
    <ThemeProvider preference="light">
      <ToastHost />
      {isDialogOpen && (
        <View testID="dialog">
          <ToastHost />
        </View>
      )}
    </ThemeProvider>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  const {result: toast} = await renderHook(useToast);
  await render(<Hosts isDialogOpen />);
  await act(() => toast.current.showSuccess('Saved'));
});

afterEach(() => jest.useRealTimers());

test('a toast appears inside the open dialog', () => {
  expect(
    within(screen.getByTestId('dialog')).getByText('Saved'),
  ).toBeOnTheScreen();
});

test('a toast outlives the dialog that it appeared in', async () => {
  await screen.rerender(<Hosts isDialogOpen={false} />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an expired toast does not return when its dialog closes', async () => {
  await act(() => jest.advanceTimersByTime(10000));
  await screen.rerender(<Hosts isDialogOpen={false} />);

  expect(screen.queryByText('Saved')).toBeNull();
});
