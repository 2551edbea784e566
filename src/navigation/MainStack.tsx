import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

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

/** With `getId`, a link to another job or chat opens a new screen instead of reusing this one's state. */
export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen
        name="JobDetail"
        component={JobDetailScreen}
        getId={({ params }) => params.jobId}
      />
      <Stack.Screen name="JobAlerts" component={JobAlertsScreen} />
      <Stack.Screen name="JobForm" component={JobFormScreen} />
      <Stack.Screen
        name="Applicants"
        component={ApplicantsScreen}
        getId={({ params }) => params.jobId}
      />
      <Stack.Screen name="InviteWorkers" component={InviteWorkersScreen} />
      <Stack.Screen
        name="Chat"
        component={ChatScreen}
        getId={({ params }) => params.conversationId}
      />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="WorkRecord" component={WorkRecordScreen} />
      <Stack.Screen
        name="UserProfile"
        component={UserProfileScreen}
        getId={({ params }) => params.userId}
      />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="PrivacySettings" component={PrivacySettingsScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      {/* Not presentation: 'modal', which would cover the sheets, dialogs and toasts. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="Rate" component={RateScreen} getId={({ params }) => params.jobId} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
