import type { PickerOptions } from '../../src/lib/services/dateTimePicker';

export interface FakeDateTimePickerService {
  presentation: 'dialog';
  openDialog: (options: PickerOptions) => void;
  /** Confirms the open dialog with a `CalendarDate` or a `ClockTime`. */
  pickValue: (value: string) => void;
}

export function createFakeDateTimePickerService(): FakeDateTimePickerService {
  let dialogOptions: PickerOptions | null = null;

  return {
    presentation: 'dialog',
    openDialog: (options) => {
      dialogOptions = options;
    },
    pickValue: (value) => {
      if (!dialogOptions) throw new Error(`pickValue(${value}) requires an open dialog`);
      dialogOptions.onChange(value);
      dialogOptions = null;
    },
  };
}
