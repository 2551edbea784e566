import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playPressHaptic } from './haptics';

jest.mock('expo-haptics');

it("uses the system's touch feedback for a press on Android", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(Haptics.performAndroidHapticsAsync).mockResolvedValue();

  playPressHaptic();

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
});
