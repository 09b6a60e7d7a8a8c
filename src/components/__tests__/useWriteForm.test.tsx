import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {accept, refuse} from '../../../domain/core/result';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {fail} from '../../api/failures';
import {
  ConfirmProvider,
  FormError,
  SubmitButton,
  TextField,
  useWriteForm,
} from '..';

const mockSubmitWrite = jest.fn();
jest.mock('../../store/hooks', () => ({
  useIsOnline: () => true,
  useSubmitWrite: () => mockSubmitWrite,
}));

const Stack = createStackNavigator();
const onSaved = jest.fn();
const CUSTOMER = {
  id: '3f1c9a52-7b1e-4c0a-9d55-2a6f0c8e4b17',
  updatedAt: '2027-01-01T09:00:00.000Z',
  name: 'Bruno Okafor',
  phone: '555-0177',
};

function CustomerForm({customer}) {
  const form = useWriteForm(updateCustomer, {
    record: customer,
    defaultValues: {name: customer.name, phone: customer.phone},
    onSaved,
  });
  return (
    <>
      <FormError form={form} />
      <TextField form={form} name="name" label="Name" />
      <TextField form={form} name="phone" label="Phone" />
      <SubmitButton form={form} />
    </>
  );
}

function TestApp({customer = CUSTOMER}) {
  return (
    <ConfirmProvider>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Form">
            {() => <CustomerForm customer={customer} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ConfirmProvider>
  );
}

function typePhone(text: string) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText('Phone'), text),
  );
}

function pressSave() {
  return act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Save'})),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onSaved.mockReset();
  mockSubmitWrite.mockReset().mockResolvedValue(accept({id: CUSTOMER.id}));
  render(<TestApp />);
});

test('a PATCH carries only the edited fields', async () => {
  await typePhone('555-0190');
  await pressSave();
  expect(mockSubmitWrite.mock.calls[0][1]).toEqual({
    id: CUSTOMER.id,
    phone: '555-0190',
  });
});

test('the base is the version from when the form opened', async () => {
  await typePhone('555-0190');
  screen.rerender(
    <TestApp customer={{...CUSTOMER, updatedAt: '2027-01-01T09:05:00.000Z'}} />,
  );
  await pressSave();
  expect(mockSubmitWrite.mock.calls[0][2].base).toBe(CUSTOMER.updatedAt);
});

test('an unchanged form closes without a write', async () => {
  await pressSave();
  expect(mockSubmitWrite).not.toHaveBeenCalled();
  expect(onSaved).toHaveBeenCalledTimes(1);
});

test('repeated submits save once', async () => {
  await typePhone('555-0190');
  await act(async () => {
    fireEvent(screen.getByLabelText('Phone'), 'submitEditing');
    fireEvent(screen.getByLabelText('Phone'), 'submitEditing');
  });
  await pressSave();
  expect(mockSubmitWrite).toHaveBeenCalledTimes(1);
  expect(onSaved).toHaveBeenCalledTimes(1);
});

test('a further edit after a save can be saved', async () => {
  await typePhone('555-0190');
  await pressSave();
  await typePhone(CUSTOMER.phone);
  await pressSave();
  expect(mockSubmitWrite.mock.calls.map(([, input]) => input.phone)).toEqual([
    '555-0190',
    CUSTOMER.phone,
  ]);
});

test("a field's problem shows once and clears when the field is edited", async () => {
  mockSubmitWrite.mockResolvedValue(
    refuse('too_long', {field: 'phone', params: {max: 40}}),
  );
  await typePhone('555-0191');
  await pressSave();
  expect(screen.getAllByText('Use at most 40 characters')).toHaveLength(1);

  await typePhone('555-0190');
  expect(screen.queryByText('Use at most 40 characters')).toBeNull();
});

test('a failed save is shown and keeps the input', async () => {
  mockSubmitWrite.mockResolvedValue(fail('storage_error'));
  await typePhone('555-0190');
  await pressSave();
  expect(screen.getByText(/Could not save on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555-0190');
  expect(onSaved).not.toHaveBeenCalled();
});
