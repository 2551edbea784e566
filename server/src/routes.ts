import type { Route } from './http/route.ts';
import { applicationRoutes } from './modules/applications/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { chatRoutes } from './modules/chat/routes.ts';
import { employerJobRoutes } from './modules/employerJobs/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { invitationRoutes } from './modules/invitations/routes.ts';
import { jobRoutes } from './modules/jobs/routes.ts';
import { jobSearchRoutes } from './modules/jobSearch/routes.ts';
import { moderationRoutes } from './modules/moderation/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { placeRoutes } from './modules/places/routes.ts';
import { ratingRoutes } from './modules/ratings/routes.ts';
import { userRoutes } from './modules/users/routes.ts';
import { workRecordRoutes } from './modules/workRecord/routes.ts';

export const routes: Route[] = [
  ...authRoutes,
  ...placeRoutes,
  ...userRoutes,
  // /jobs/pins must precede /jobs/{id}.
  ...jobSearchRoutes,
  ...jobRoutes,
  ...employerJobRoutes,
  ...applicationRoutes,
  ...invitationRoutes,
  ...ratingRoutes,
  ...workRecordRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  ...moderationRoutes,
  ...healthRoutes,
];
