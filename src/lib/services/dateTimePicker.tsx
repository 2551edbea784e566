import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import type { CalendarDate } from '../utils/calendarDate';
import {
  parseCalendarDate,
  parseClockTime,
  toCalendarDate,
  toClockTime,
} from '../utils/calendarDate';

export interface PickerOptions {
  mode: 'date' | 'time';
  /** A `CalendarDate` in date mode and a `ClockTime` in time mode. */
  value: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (value: string) => void;
}

export interface InlinePickerProps extends PickerOptions {
  label: string;
  locale: string;
  accentColor: string;
}

/** Android presents its own dialog; iOS provides a view that the app places in a sheet. */
export type DateTimePickerService =
  | { presentation: 'dialog'; openDialog: (options: PickerOptions) => void }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };

interface NativePickerProps {
  mode: PickerOptions['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, picked: Date) => void;
}

// The native pickers work in the device's time zone, so values are converted in that zone only.
function toNativeProps(options: PickerOptions): NativePickerProps {
  const { mode, value, minimumDate, maximumDate, onChange } = options;
  return {
    mode,
    value: mode === 'date' ? parseCalendarDate(value) : parseClockTime(value),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
    onValueChange: (_event, picked) => {
      onChange(mode === 'date' ? toCalendarDate(picked) : toClockTime(picked));
    },
  };
}

function IosPicker({ label, locale, accentColor, ...options }: InlinePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...toNativeProps(options)}
      accessibilityLabel={label}
      display={options.mode === 'date' ? 'inline' : 'spinner'}
      minuteInterval={5}
      locale={locale}
      accentColor={accentColor}
    />
  );
}

function openAndroidDialog(options: PickerOptions): void {
  DateTimePickerAndroid.open(toNativeProps(options));
}

export function createDateTimePickerService(): DateTimePickerService {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', InlinePicker: IosPicker };
}
