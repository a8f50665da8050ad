import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { PickerField, type PickerBaseProps } from './PickerField';

interface TimeFieldProps extends PickerBaseProps {
  /** `HH:mm` in the company timezone. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...pickerProps }: TimeFieldProps): ReactElement {
  const { dateTimePicker } = useServices();

  async function pickTime(): Promise<void> {
    const time = await dateTimePicker.pickTime(value);
    if (time) {
      onChange(time);
    }
  }

  return <PickerField icon={Clock} {...pickerProps} valueText={value} onPress={pickTime} />;
}
