import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EnterCodeScreen } from '../screens/auth/EnterCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
    </Stack.Navigator>
  );
}
