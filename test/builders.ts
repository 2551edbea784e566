import type {
  Applicant,
  Application,
  Conversation,
  DirectoryWorker,
  EmployerOverview,
  InvitationCandidate,
  Job,
  JobPin,
  JobSummary,
  Me,
  Message,
  Notification,
  Page,
  PendingRating,
  Place,
  Rating,
  ReceivedInvitation,
  Review,
  SignInResult,
  UserProfile,
  UserSummary,
  WorkerApplication,
  WorkRecordEntry,
  WorkRecordMonth,
} from '../src/lib/api/models';

const CREATED_AT = '2027-01-08T15:00:00.000Z';

function createBuilder<Model>(defaults: Model): (overrides?: Partial<Model>) => Model {
  return (overrides) => ({ ...defaults, ...overrides });
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export const buildPlace = createBuilder<Place>({
  id: '4887398',
  label: 'Chicago, IL',
  lat: 41.85,
  lng: -87.65,
  timeZone: 'America/Chicago',
  currency: 'USD',
});

export const buildUserSummary = createBuilder<UserSummary>({
  id: 'worker-1',
  displayName: 'Marco R.',
  photoUrl: null,
  ratingAvg: 4.9,
  ratingCount: 23,
  jobsCompleted: 31,
  paidAsAgreedCount: 0,
  payAnswerCount: 0,
  isDeleted: false,
});

const EMPLOYER = buildUserSummary({ id: 'employer-1', displayName: 'Dana K.' });

const WORKER_DETAILS = {
  ...buildUserSummary(),
  skills: ['moving'],
  yearsExperience: 5,
  languages: ['en'],
  homeLabel: 'Chicago, IL',
} satisfies Partial<UserProfile>;

export const buildUserProfile = createBuilder<UserProfile>({
  ...WORKER_DETAILS,
  bio: null,
  roles: ['worker'],
  createdAt: CREATED_AT,
  starCounts: [0, 0, 0, 2, 21],
  allowedActions: ['report', 'block'],
});

export const buildDirectoryWorker = createBuilder<DirectoryWorker>({
  ...WORKER_DETAILS,
  distanceKm: 4,
});

export const buildMe = createBuilder<Me>({
  ...WORKER_DETAILS,
  bio: null,
  roles: ['worker'],
  createdAt: CREATED_AT,
  authId: 'auth-1',
  email: 'marco@example.com',
  phone: null,
  homePlaceId: '4887398',
  homeLat: 41.85,
  homeLng: -87.65,
  homeTimeZone: 'America/Chicago',
  homeCurrency: 'USD',
  activeRole: 'worker',
  locale: 'en',
  isListedInDirectory: true,
  isPushEnabled: true,
  isEmailEnabled: true,
  mutedTopics: [],
  jobAlert: null,
});

export const buildSignInResult = createBuilder<SignInResult>({
  token: 'test-token',
  user: buildMe(),
  suggestedDisplayName: null,
});

export const buildJobSummary = createBuilder<JobSummary>({
  id: 'job-1',
  category: 'moving',
  title: 'Help move a 2-bedroom',
  isTemplateTitle: false,
  date: '2027-01-15',
  startTime: '08:00',
  timeZone: 'America/Chicago',
  durationHours: 4,
  payCents: 2500,
  payType: 'hourly',
  currency: 'USD',
});

export const buildJob = createBuilder<Job>({
  ...buildJobSummary(),
  employerId: EMPLOYER.id,
  employer: EMPLOYER,
  description: 'Carry boxes and furniture to the truck.',
  isTemplateDescription: false,
  workersNeeded: 2,
  hiredCount: 0,
  placeLabel: 'Logan Square, IL',
  approxLat: 41.92,
  approxLng: -87.7,
  hasExactLocation: true,
  status: 'open',
  cancelReason: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  allowedActions: ['apply'],
  application: null,
  isInvited: false,
});

export const buildJobPin = createBuilder<JobPin>({
  lat: 41.92,
  lng: -87.7,
  jobCount: 1,
  job: { category: 'moving', payCents: 2500, payType: 'hourly', currency: 'USD' },
});

export const buildEmployerOverview = createBuilder<EmployerOverview>({
  hasJobs: true,
  applicantCounts: { open: 0, filled: 0, done: 0, cancelled: 0 },
  jobsAwaitingDone: [],
  lastPostedJob: null,
});

export const buildApplication = createBuilder<Application>({
  id: 'application-1',
  jobId: 'job-1',
  workerId: 'worker-1',
  conversationId: 'conversation-1',
  note: null,
  status: 'applied',
  displayStatus: 'applied',
  isConfirmed: false,
  createdAt: CREATED_AT,
  allowedActions: ['message', 'edit_note', 'withdraw'],
});

export const buildApplicant = createBuilder<Applicant>({
  ...buildApplication({ allowedActions: ['message', 'hire', 'decline'] }),
  worker: buildUserSummary(),
  hasScheduleConflict: false,
  isNew: false,
});

export const buildWorkerApplication = createBuilder<WorkerApplication>({
  ...buildApplication(),
  group: 'waiting',
  job: buildJob({ allowedActions: [], application: buildApplication() }),
});

export const buildReceivedInvitation = createBuilder<ReceivedInvitation>({
  id: 'invitation-1',
  jobId: 'job-1',
  workerId: 'worker-1',
  createdAt: CREATED_AT,
  job: buildJob({ isInvited: true }),
});

export const buildInvitationCandidate = createBuilder<InvitationCandidate>({
  ...buildDirectoryWorker(),
  wasHiredBefore: false,
  isInvited: false,
  hasApplied: false,
});

export const buildConversation = createBuilder<Conversation>({
  id: 'conversation-1',
  jobId: 'job-1',
  workerId: 'worker-1',
  employerId: EMPLOYER.id,
  job: buildJobSummary(),
  otherUser: EMPLOYER,
  displayStatus: 'applied',
  lastMessageAt: CREATED_AT,
  lastMessagePreview: '',
  lastMessageSenderId: null,
  lastMessageQuickReplyKey: null,
  lastSequenceNumber: 0,
  unreadCount: 0,
  isReadOnly: false,
});

export const buildMessage = createBuilder<Message>({
  id: 'message-1',
  conversationId: 'conversation-1',
  senderId: EMPLOYER.id,
  clientId: 'client-1',
  sequenceNumber: 1,
  body: 'Can you start at 7?',
  quickReplyKey: null,
  isRemoved: false,
  createdAt: CREATED_AT,
  readAt: null,
});

export const buildNotification = createBuilder<Notification>({
  id: 'notification-1',
  kind: 'application_hired',
  job: buildJobSummary(),
  actor: EMPLOYER,
  createdAt: CREATED_AT,
  readAt: null,
});

export const buildRating = createBuilder<Rating>({
  id: 'rating-1',
  jobId: 'job-1',
  raterId: 'worker-1',
  rateeId: EMPLOYER.id,
  stars: 5,
  comment: null,
  wasPaidAsAgreed: null,
  createdAt: CREATED_AT,
});

export const buildReview = createBuilder<Review>({
  id: 'rating-1',
  stars: 5,
  comment: 'On time and careful.',
  wasPaidAsAgreed: null,
  rater: { displayName: 'Dana K.', isDeleted: false },
  isOwn: false,
  category: 'moving',
  month: '2027-01',
});

export const buildPendingRating = createBuilder<PendingRating>({
  job: buildJobSummary(),
  ratee: EMPLOYER,
  raterRole: 'worker',
  deadline: '2027-01-29T18:00:00.000Z',
});

export const buildWorkRecordEntry = createBuilder<WorkRecordEntry>({
  applicationId: 'application-1',
  job: buildJobSummary(),
  placeLabel: 'Logan Square, IL',
  employer: EMPLOYER,
  agreedPayCents: 10_000,
  wasEndedEarly: false,
});

export const buildWorkRecordMonth = createBuilder<WorkRecordMonth>({
  month: '2027-01',
  entries: [buildWorkRecordEntry()],
  jobCount: 1,
  totalHours: 4,
  totalPay: [{ currency: 'USD', agreedPayCents: 10_000 }],
});
