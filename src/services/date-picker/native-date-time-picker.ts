import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { DateTimePicker } from './date-time-picker';

// A date without a daylight-saving change, so that every wall-clock time exists on it.
const TIME_REFERENCE_DATE = '2024-01-15';

function createLocalDate(date: string, time = '12:00'): Date {
  return moment(`${date}T${time}`).toDate();
}

function openDialog(props: AndroidNativeProps, resultFormat: string): Promise<string | undefined> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...props,
      onValueChange: (_event, date) => resolve(moment(date).format(resultFormat)),
      onDismiss: () => resolve(undefined),
      onError: reject,
    });
  });
}

export const nativeDateTimePicker: DateTimePicker = {
  pickDate: ({ initialDate, minDate, maxDate }) =>
    openDialog(
      {
        mode: 'date',
        value: createLocalDate(initialDate),
        minimumDate: minDate ? createLocalDate(minDate, '00:00') : undefined,
        maximumDate: maxDate ? createLocalDate(maxDate, '23:59') : undefined,
        firstDayOfWeek: 1,
      },
      'YYYY-MM-DD',
    ),
  pickTime: initialTime =>
    openDialog(
      { mode: 'time', value: createLocalDate(TIME_REFERENCE_DATE, initialTime), is24Hour: true },
      'HH:mm',
    ),
};
