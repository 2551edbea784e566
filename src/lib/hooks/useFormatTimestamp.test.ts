import { renderHook } from '@testing-library/react-native';

import { useFormatTimestamp } from './useFormatTimestamp';

it.each([
  ['2027-01-14T09:38', '9:38\u00a0AM'],
  ['2027-01-13T23:59', 'Yesterday'],
  ['2027-01-08T12:00', 'Fri'],
  ['2027-01-07T12:00', 'Jan\u00a07'],
])('formats %s as "%s" on January 14', (timestamp, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-14T10:00') });

  const { result } = renderHook(useFormatTimestamp);

  expect(result.current(timestamp)).toBe(expectedText);
});
