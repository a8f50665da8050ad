import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { nativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const getDialogProps = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

test('resolves with the local calendar date that was chosen', async () => {
  const result = nativeDateTimePicker.pickDate({ initialDate: '2026-06-15' });

  getDialogProps().onValueChange({}, new Date(2026, 5, 1, 0, 5));

  expect(await result).toBe('2026-06-01');
});

test('allows the whole of minDate and maxDate', () => {
  void nativeDateTimePicker.pickDate({
    initialDate: '2026-06-15',
    minDate: '2026-06-01',
    maxDate: '2026-06-30',
  });

  expect(getDialogProps()).toMatchObject({
    minimumDate: new Date(2026, 5, 1, 0, 0),
    maximumDate: new Date(2026, 5, 30, 23, 59),
  });
});

test.each(['00:00', '02:30', '23:59'])('returns %s when it is confirmed unchanged', async time => {
  const result = nativeDateTimePicker.pickTime(time);

  getDialogProps().onValueChange({}, getDialogProps().value);

  expect(await result).toBe(time);
});

test('resolves undefined when the dialog is dismissed', async () => {
  const result = nativeDateTimePicker.pickTime('08:00');

  getDialogProps().onDismiss();

  expect(await result).toBeUndefined();
});

test('rejects when the dialog cannot open', async () => {
  const result = nativeDateTimePicker.pickTime('08:00');

  getDialogProps().onError(new Error('E_NO_ACTIVITY'));

  await expect(result).rejects.toThrow('E_NO_ACTIVITY');
});
