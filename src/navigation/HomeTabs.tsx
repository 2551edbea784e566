import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from '../components/ui/FloatingTabBar';
import { Icon } from '../components/ui/Icon';
import { useMe } from '../lib/hooks/useAccount';
import { useAccountSync } from '../lib/hooks/useAccountSync';
import { useLocaleSync } from '../lib/hooks/useLocaleSync';
import { useRoleSync } from '../lib/hooks/useRoleSync';
import { useUnansweredWorkCount } from '../lib/hooks/useUnansweredWorkCount';
import { useUnreadCounts } from '../lib/hooks/useUnreadCounts';
import { MyApplicationsScreen } from '../screens/applications/MyApplicationsScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { MapScreen } from '../screens/jobs/MapScreen';
import { MyJobsScreen } from '../screens/jobs/MyJobsScreen';
import { PostJobScreen } from '../screens/jobs/PostJobScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { WorkersScreen } from '../screens/profile/WorkersScreen';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Jobs: 'briefcase',
  Map: 'map',
  MyApplications: 'document-text',
  MyJobs: 'briefcase',
  Workers: 'people',
  PostJob: 'add-circle',
  Messages: 'chatbubbles',
  Profile: 'person',
} as const;

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const { activeRole } = useMe();
  const { unreadMessageCount } = useUnreadCounts();
  const unansweredWorkCount = useUnansweredWorkCount();
  useAccountSync();
  useLocaleSync();
  useRoleSync();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const icon = TAB_ICONS[name];
    return {
      headerShown: false,
      title: t(`tabs.${name}`),
      tabBarIcon: ({ focused, size }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={size}
          color={focused ? 'primary' : 'textMuted'}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={({ route }) => getTabOptions(route.name)}
    >
      {activeRole === 'worker' ? (
        <>
          <Tabs.Screen name="Jobs" component={JobsScreen} />
          <Tabs.Screen name="Map" component={MapScreen} />
          <Tabs.Screen
            name="MyApplications"
            component={MyApplicationsScreen}
            options={{ tabBarBadge: unansweredWorkCount }}
          />
        </>
      ) : (
        <>
          <Tabs.Screen name="MyJobs" component={MyJobsScreen} />
          <Tabs.Screen name="Workers" component={WorkersScreen} />
          <Tabs.Screen name="PostJob" component={PostJobScreen} />
        </>
      )}
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
