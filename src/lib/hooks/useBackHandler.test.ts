import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackHandler } from './useBackHandler';

jest.replaceProperty(Platform, 'OS', 'android');
const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

/** Calls the newest subscription, as Android does, and returns whether it consumed the press. */
function pressBackButton() {
  return addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
}

function renderEnabledHandler(onBack: () => void) {
  return renderHook((handler: () => void) => useBackHandler(true, handler), {
    initialProps: onBack,
  });
}

it('consumes the back press while enabled', () => {
  renderEnabledHandler(jest.fn());

  expect(pressBackButton()).toBe(true);
});

it('calls the onBack of the latest render', () => {
  const onBack = jest.fn();
  renderEnabledHandler(jest.fn()).rerender(onBack);

  pressBackButton();

  expect(onBack).toHaveBeenCalledTimes(1);
});

it('gives the press to the last enabled handler after an earlier one renders again', () => {
  const onDialogBack = jest.fn();
  const sheet = renderEnabledHandler(jest.fn());
  renderEnabledHandler(onDialogBack);
  sheet.rerender(jest.fn());

  pressBackButton();

  expect(onDialogBack).toHaveBeenCalledTimes(1);
});

it('leaves the back press to navigation while disabled', () => {
  renderHook(() => useBackHandler(false, jest.fn()));

  expect(addEventListener).not.toHaveBeenCalled();
});
