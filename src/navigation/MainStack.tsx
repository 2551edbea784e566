import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactElement } from 'react';

import { ApplicantsScreen } from '../screens/applications/ApplicantsScreen';
import { InviteWorkersScreen } from '../screens/applications/InviteWorkersScreen';
import { WorkRecordScreen } from '../screens/applications/WorkRecordScreen';
import { JobAlertsScreen } from '../screens/jobs/JobAlertsScreen';
import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { JobFormScreen } from '../screens/jobs/JobFormScreen';
import { ChatScreen } from '../screens/messages/ChatScreen';
import { NotificationsScreen } from '../screens/messages/NotificationsScreen';
import { AboutScreen } from '../screens/profile/AboutScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { LanguageScreen } from '../screens/profile/LanguageScreen';
import { NotificationSettingsScreen } from '../screens/profile/NotificationSettingsScreen';
import { PrivacySettingsScreen } from '../screens/profile/PrivacySettingsScreen';
import { UserProfileScreen } from '../screens/profile/UserProfileScreen';
import { RateScreen } from '../screens/ratings/RateScreen';
import { BlockedUsersScreen } from '../screens/safety/BlockedUsersScreen';
import { HelpScreen } from '../screens/safety/HelpScreen';
import { ReportScreen } from '../screens/safety/ReportScreen';
import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Navigating to the current screen only replaces its params, so the key resets the screen's state.
 * `getId` is no alternative: it reorders the stack, which the native stack does not support.
 */
function renderKeyedScreen({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactElement;
}): ReactElement {
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>;
}

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Group screenLayout={renderKeyedScreen}>
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="JobAlerts" component={JobAlertsScreen} />
        <Stack.Screen name="JobForm" component={JobFormScreen} />
        <Stack.Screen name="Applicants" component={ApplicantsScreen} />
        <Stack.Screen name="InviteWorkers" component={InviteWorkersScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="WorkRecord" component={WorkRecordScreen} />
        <Stack.Screen name="UserProfile" component={UserProfileScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="PrivacySettings" component={PrivacySettingsScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>
      {/* Not presentation: 'modal', which would cover the sheets, dialogs and toasts. */}
      <Stack.Group
        screenLayout={renderKeyedScreen}
        screenOptions={{ animation: 'slide_from_bottom' }}
      >
        <Stack.Screen name="Rate" component={RateScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
