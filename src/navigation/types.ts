import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category, JobStatus, ReportTargetType } from '../lib/api/models';

export type TabParamList = {
  Jobs: undefined;
  Map: undefined;
  MyApplications: undefined;
  MyJobs: { status?: JobStatus } | undefined;
  Workers: undefined;
  PostJob: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  EnterCode: { email: string; sentAtMs: number };
  OnboardingRole: undefined;
  OnboardingDetails: undefined;
  OnboardingArea: undefined;
  Home: NavigatorScreenParams<TabParamList> | undefined;
  JobDetail: { jobId: string };
  JobAlerts: undefined;
  JobForm:
    | { mode: 'create'; category: Category; invitee?: { id: string; displayName: string } }
    | { mode: 'edit' | 'repost'; jobId: string };
  Applicants: { jobId: string };
  InviteWorkers: { jobId: string };
  Rate: { jobId: string; rateeId?: string };
  Chat: { conversationId: string };
  Notifications: undefined;
  WorkRecord: undefined;
  /** `jobId` is the viewer's job to which this user has applied. */
  UserProfile: { userId: string; jobId?: string };
  EditProfile: undefined;
  NotificationSettings: undefined;
  Language: undefined;
  PrivacySettings: undefined;
  BlockedUsers: undefined;
  Help: undefined;
  About: undefined;
  Report: { targetType: ReportTargetType; targetId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Home'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
