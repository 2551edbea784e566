import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, type TurboModuleRegistry } from 'react-native';

import type { PickerOptions } from './dateTimePicker';
import { createDateTimePickerService } from './dateTimePicker';

const mockOpenDialog = jest.fn<Promise<unknown>, [options: unknown]>();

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

/**
 * Presents the current platform's picker and reports `picked` as the native side does. Returns the
 * values that the native side received.
 */
function pickNativeValue(options: PickerOptions, picked: Date): unknown {
  const service = createDateTimePickerService();
  const nativeEvent = { timestamp: picked.getTime(), utcOffset: 0 };

  if (service.presentation === 'dialog') {
    mockOpenDialog.mockResolvedValue({ action: `${options.mode}SetAction`, ...nativeEvent });
    service.openDialog(options);
    return mockOpenDialog.mock.lastCall?.[0];
  }

  render(<service.InlinePicker {...options} label="Picker" locale="en-US" accentColor="blue" />);
  fireEvent(screen.getByLabelText('Picker'), 'change', { nativeEvent });
  return screen.getByLabelText('Picker').props;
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

  it('passes minimumDate and maximumDate as local noon', () => {
    const nativeValues = pickNativeValue(
      {
        mode: 'date',
        value: '2027-01-15',
        minimumDate: '2027-01-14',
        maximumDate: '2027-04-14',
        onChange: jest.fn(),
      },
      new Date(),
    );

    expect(nativeValues).toMatchObject({
      minimumDate: new Date(2027, 0, 14, 12).getTime(),
      maximumDate: new Date(2027, 3, 14, 12).getTime(),
    });
  });

  it('opens the time picker in UTC', () => {
    const valueKey = Platform.OS === 'android' ? 'value' : 'date';

    const nativeValues = pickNativeValue(
      { mode: 'time', value: '08:00', onChange: jest.fn() },
      new Date(),
    );

    expect(nativeValues).toMatchObject({
      timeZoneName: 'UTC',
      [valueKey]: Date.parse('2001-01-01T08:00Z'),
    });
  });

  it('reports a picked time as HH:mm', async () => {
    const onChange = jest.fn();

    pickNativeValue({ mode: 'time', value: '08:00', onChange }, new Date('2001-01-01T14:05Z'));

    await waitFor(() => expect(onChange).toHaveBeenCalledWith('14:05'));
  });
});
