import type { ReactElement } from 'react';

import type {
  DateTimePickerService,
  InlinePickerProps,
} from '../../src/lib/services/dateTimePicker';

function BrowserPicker(props: InlinePickerProps): ReactElement {
  return (
    <input
      type={props.mode}
      aria-label={props.label}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={(event) => {
        // An incomplete entry has an empty value.
        if (event.target.value) props.onChange(event.target.value);
      }}
      style={{
        padding: 14,
        border: `1px solid ${props.accentColor}`,
        borderRadius: 14,
        font: '20px sans-serif',
        colorScheme: 'light dark',
      }}
    />
  );
}

export function createBrowserDateTimePickerService(): DateTimePickerService {
  return { presentation: 'inline', InlinePicker: BrowserPicker };
}
