import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, type TurboModuleRegistry } from 'react-native';

import type { PickerOptions } from './dateTimePicker';
import { createDateTimePickerService } from './dateTimePicker';

const mockOpenDialog = jest.fn();

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual<typeof TurboModuleRegistry>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const pickerModule = { open: (options: unknown): unknown => mockOpenDialog(options) };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC.*(Date|Time)Picker$/.test(name) ? pickerModule : registry.getEnforcing(name),
  };
});

/** Presents the current platform's picker and reports `picked` as the native side does. */
function pickNativeValue(options: PickerOptions, picked: Date): void {
  const service = createDateTimePickerService();
  const nativeEvent = { timestamp: picked.getTime(), utcOffset: 0 };

  if (service.presentation === 'dialog') {
    mockOpenDialog.mockResolvedValue({ action: `${options.mode}SetAction`, ...nativeEvent });
    service.openDialog(options);
  } else {
    render(<service.InlinePicker {...options} label="Picker" locale="en-US" accentColor="blue" />);
    fireEvent(screen.getByLabelText('Picker'), 'change', { nativeEvent });
  }
}

describe('createDateTimePickerService', () => {
  it('presents a dialog on Android and an inline view on iOS', () => {
    const expected = Platform.select({ android: 'dialog', ios: 'inline' });

    expect(createDateTimePickerService().presentation).toBe(expected);
  });

  it.each([
    [20, 30],
    [0, 30],
  ])('reports the local day of a date picked at %p:%p', async (hour, minute) => {
    const onChange = jest.fn();

    pickNativeValue(
      { mode: 'date', value: '2027-01-14', onChange },
      new Date(2027, 0, 15, hour, minute),
    );

    await waitFor(() => expect(onChange).toHaveBeenCalledWith('2027-01-15'));
  });

  it('reports a picked time as HH:mm', async () => {
    const onChange = jest.fn();

    pickNativeValue({ mode: 'time', value: '08:00', onChange }, new Date(2001, 0, 10, 14, 5));

    await waitFor(() => expect(onChange).toHaveBeenCalledWith('14:05'));
  });
});
