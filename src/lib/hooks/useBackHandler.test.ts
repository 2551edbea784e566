import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackHandler } from './useBackHandler';

jest.replaceProperty(Platform, 'OS', 'android');
const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

it('consumes the back press while enabled', () => {
  const onBack = jest.fn();
  renderHook(() => useBackHandler(true, onBack));

  const isConsumed = addEventListener.mock.lastCall?.[1]({
    type: 'hardwareBackPress',
    timeStamp: 0,
  });

  expect(isConsumed).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

it('leaves the back press to navigation while disabled', () => {
  renderHook(() => useBackHandler(false, jest.fn()));

  expect(addEventListener).not.toHaveBeenCalled();
});
