import { act, renderHook } from '@testing-library/react-native';

import { useAgeText, useTimestampText } from './useTimestampText';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-14T10:00') });
});

describe('useTimestampText at 10:00 on January 14', () => {
  it.each([
    ['2027-01-14T09:38', '9:38\u00a0AM'],
    ['2027-01-13T23:59', 'Yesterday'],
    ['2027-01-08T12:00', 'Fri'],
    ['2027-01-07T12:00', 'Jan\u00a07'],
  ])('formats %s as "%s"', (timestamp, expectedText) => {
    const { result } = renderHook(() => useTimestampText(timestamp));

    expect(result.current).toBe(expectedText);
  });
});

describe('useAgeText at 10:00 on January 14', () => {
  it.each([
    ['2027-01-14T10:05', 'Now'],
    ['2027-01-14T09:59:01', 'Now'],
    ['2027-01-14T09:01', '59m'],
    ['2027-01-13T10:01', '23h'],
    ['2027-01-07T10:01', '6d'],
    ['2027-01-07T10:00', 'Jan\u00a07'],
  ])('formats %s as "%s"', (timestamp, expectedText) => {
    const { result } = renderHook(() => useAgeText(timestamp));

    expect(result.current).toBe(expectedText);
  });

  it('updates after a minute', () => {
    const { result } = renderHook(() => useAgeText('2027-01-14T10:00'));

    act(() => jest.advanceTimersByTime(60_000));

    expect(result.current).toBe('1m');
  });
});
