import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { PickerField, type PickerBaseProps } from './PickerField';

interface DateFieldProps extends PickerBaseProps {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange: (date: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  minDate?: string;
  maxDate?: string;
}

export function DateField({
  value,
  onChange,
  onClear,
  minDate,
  maxDate,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const { dateTimePicker } = useServices();
  const { formatDate } = useFormatters();
  const today = useToday();

  async function pickDate(): Promise<void> {
    const date = await dateTimePicker.pickDate({ initialDate: value ?? today, minDate, maxDate });
    if (date) {
      onChange(date);
    }
  }

  return (
    <PickerField
      icon={Calendar}
      {...pickerProps}
      valueText={value ? formatDate(value) : undefined}
      onPress={pickDate}
      onClear={value ? onClear : undefined}
    />
  );
}
