export interface DatePickerOptions {
  initialDate: string;
  minDate?: string;
  maxDate?: string;
}

/**
 * Android's date and time dialogs. Values are wall-clock `YYYY-MM-DD` and `HH:mm` strings, which
 * keeps the device's timezone out of the result. A dismissed dialog resolves undefined.
 */
export interface DateTimePicker {
  pickDate(options: DatePickerOptions): Promise<string | undefined>;
  pickTime(initialTime: string): Promise<string | undefined>;
}
