import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

const Stack = createNativeStackNavigator();

function AnnouncingScreen({ route }: { route: { name: string } }): null {
  useAnnouncement(`${route.name} is offline`);
  return null;
}

it('announces only the message of the focused screen', async () => {
  const announcementSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  await renderAsync(
    <NavigationContainer initialState={{ routes: [{ name: 'Jobs' }, { name: 'Chat' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Jobs" component={AnnouncingScreen} />
        <Stack.Screen name="Chat" component={AnnouncingScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  expect(announcementSpy.mock.calls).toEqual([['Chat is offline', { queue: true }]]);
});
