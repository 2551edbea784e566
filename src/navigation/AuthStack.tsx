import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EnterCodeScreen } from '../screens/auth/EnterCodeScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AuthStack({ isOnboarding }: { isOnboarding: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarding ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
