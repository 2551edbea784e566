import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { OnboardingFormProvider } from '../context/OnboardingFormContext';
import { OnboardingAreaScreen } from '../screens/onboarding/OnboardingAreaScreen';
import { OnboardingDetailsScreen } from '../screens/onboarding/OnboardingDetailsScreen';
import { OnboardingRoleScreen } from '../screens/onboarding/OnboardingRoleScreen';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function OnboardingStack(): ReactElement {
  return (
    <OnboardingFormProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="OnboardingRole" component={OnboardingRoleScreen} />
        <Stack.Screen name="OnboardingDetails" component={OnboardingDetailsScreen} />
        <Stack.Screen name="OnboardingArea" component={OnboardingAreaScreen} />
      </Stack.Navigator>
    </OnboardingFormProvider>
  );
}
