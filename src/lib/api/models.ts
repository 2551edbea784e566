import type { components } from './schema';

type Schemas = components['schemas'];

export type Applicant = Schemas['Applicant'];
export type Application = Schemas['Application'];
export type ApplicationDisplayStatus = Schemas['ApplicationDisplayStatus'];
export type ApplicationGroup = Schemas['ApplicationGroup'];
export type Category = Schemas['Category'];
export type ClientFrame = Schemas['ClientFrame'];
export type Conversation = Schemas['Conversation'];
export type DirectoryWorker = Schemas['DirectoryWorker'];
export type EmployerOverview = Schemas['EmployerOverview'];
export type ErrorCode = Schemas['ErrorCode'];
export type FieldErrorCode = Schemas['FieldErrorCode'];
export type Invitation = Schemas['Invitation'];
export type InvitationCandidate = Schemas['InvitationCandidate'];
export type Job = Schemas['Job'];
export type JobAction = Schemas['JobAction'];
export type JobInput = Schemas['JobInput'];
export type JobPin = Schemas['JobPin'];
export type JobStatus = Schemas['JobStatus'];
export type JobSummary = Schemas['JobSummary'];
export type Locale = Schemas['Locale'];
export type Me = Schemas['Me'];
export type MeUpdate = Schemas['MeUpdate'];
export type Message = Schemas['Message'];
export type Notification = Schemas['Notification'];
export type OnboardingInput = Schemas['OnboardingInput'];
export type PayType = Schemas['PayType'];
export type PendingRating = Schemas['PendingRating'];
export type Place = Schemas['Place'];
export type Problem = Schemas['Problem'];
export type PushKind = Schemas['PushKind'];
export type PushPayload = Schemas['PushPayload'];
export type QuickReplyKey = Schemas['QuickReplyKey'];
export type RadiusKm = Schemas['RadiusKm'];
export type Rating = Schemas['Rating'];
export type RatingInput = Schemas['RatingInput'];
export type ReceivedInvitation = Schemas['ReceivedInvitation'];
export type ReportInput = Schemas['ReportInput'];
export type ReportTargetType = Schemas['ReportTargetType'];
export type Review = Schemas['Review'];
export type Role = Schemas['Role'];
export type ServerFrame = Schemas['ServerFrame'];
export type SignInResult = Schemas['SignInResult'];
export type SocialSignInInput = Schemas['SocialSignInInput'];
export type SpokenLanguage = Schemas['SpokenLanguage'];
export type UserProfile = Schemas['UserProfile'];
export type UserSummary = Schemas['UserSummary'];
export type WorkRecordEntry = Schemas['WorkRecordEntry'];
export type WorkRecordMonth = Schemas['WorkRecordMonth'];
export type WorkerApplication = Schemas['WorkerApplication'];
export type WorkerApplicationPage = Schemas['WorkerApplicationPage'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
