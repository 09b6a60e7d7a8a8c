import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {Button} from '../controls/Button';
import {ConfirmProvider, useConfirm} from '../dialogs/confirmation';
import {Dialog} from '../dialogs/Dialog';

jest.mock('../../store/hooks', () => ({useIsOnline: () => true}));

const QUESTION = {title: 'Delete?', message: '', confirmLabel: 'Confirm'};
const onAnswer = jest.fn();

function DialogWithQuestion() {
  const confirm = useConfirm();
  return (
    <Dialog title="Note" onDismiss={jest.fn()}>
      <Button label="Delete" onPress={() => confirm(QUESTION).then(onAnswer)} />
    </Dialog>
  );
}

function pressButton(name: string) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
}

async function openQuestion(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <ConfirmProvider>
      <DialogWithQuestion />
    </ConfirmProvider>,
  );
  await pressButton('Delete');
}

beforeEach(() => {
  jest.useFakeTimers();
  onAnswer.mockClear();
});

test('on iOS, a question over a dialog presents no second modal', async () => {
  await openQuestion('ios');

  expect(screen.getByText('Delete?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test.each(['ios', 'android'] as const)(
  'on %s, a question over a dialog delivers its answer',
  async platform => {
    await openQuestion(platform);
    await pressButton('Confirm');

    expect(onAnswer).toHaveBeenCalledWith(true);
    expect(screen.queryByText('Delete?')).toBeNull();
  },
);
