import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { parseCalendarDate, toCalendarDate, type CalendarDate } from '../utils/calendarDate';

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
  timeZoneName?: string;
  onValueChange: (event: unknown, picked: Date) => void;
}

/** Uses the device's time zone, because Android draws `minimumDate` and `maximumDate` in it. */
function toDateProps({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: PickerOptions): NativePickerProps {
  return {
    mode: 'date',
    value: parseCalendarDate(value),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
    onValueChange: (_event, picked) => onChange(toCalendarDate(picked)),
  };
}

/** Uses UTC, because Hermes and the OS can disagree on the device's offset at an arbitrary date. */
function toTimeProps({ value, onChange }: PickerOptions): NativePickerProps {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2001-01-01T${value}:00Z`),
    onValueChange: (_event, picked) => onChange(picked.toISOString().slice(11, 16)),
  };
}

function toNativeProps(options: PickerOptions): NativePickerProps {
  return options.mode === 'date' ? toDateProps(options) : toTimeProps(options);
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
