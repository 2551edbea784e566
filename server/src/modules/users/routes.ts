import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { deleteAccount } from './deletionService.ts';
import { getPhoto, replacePhoto } from './photoService.ts';
import {
  directoryWorkerSchema,
  imageBytesSchema,
  meSchema,
  meUpdateSchema,
  onboardingSchema,
  userProfileSchema,
  workerSearchSchema,
} from './schemas.ts';
import { completeOnboarding, getMe, getUserProfile, searchWorkers, updateMe } from './service.ts';

export const userRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'completeOnboarding',
      summary: 'Create the profile of the signed-in account',
      method: 'put',
      path: '/me',
      access: 'account',
      body: onboardingSchema,
      response: meSchema,
    },
    ({ context, session, body }) => completeOnboarding(context, session.accountId, body),
  ),
  defineRoute(
    {
      operationId: 'getMe',
      summary: 'Get the signed-in user',
      method: 'get',
      path: '/me',
      access: 'user',
      response: meSchema,
    },
    ({ context, session }) => getMe(context.preparedDb, session.accountId),
  ),
  defineRoute(
    {
      operationId: 'updateMe',
      summary: 'Change profile fields and settings',
      method: 'patch',
      path: '/me',
      access: 'user',
      body: meUpdateSchema,
      response: meSchema,
    },
    ({ context, session, body }) => updateMe(context.db, session, body),
  ),
  defineRoute(
    {
      operationId: 'deleteAccount',
      summary: 'Delete the signed-in account',
      method: 'delete',
      path: '/me',
      access: 'account',
    },
    ({ context, session }) => deleteAccount(context, session.accountId),
  ),
  defineRoute(
    {
      operationId: 'replacePhoto',
      summary: 'Replace the profile photo',
      method: 'put',
      path: '/me/photo',
      access: 'user',
      body: imageBytesSchema,
      bodyMediaType: 'image/jpeg',
      response: meSchema,
    },
    ({ context, session, body }) => replacePhoto(context.db, session, body),
  ),
  defineRoute(
    {
      operationId: 'deletePhoto',
      summary: 'Remove the profile photo',
      method: 'delete',
      path: '/me/photo',
      access: 'user',
      response: meSchema,
    },
    ({ context, session }) => replacePhoto(context.db, session, null),
  ),
  defineRoute(
    {
      operationId: 'getPhoto',
      summary: 'Get a profile photo',
      method: 'get',
      path: '/photos/{id}',
      access: 'public',
      params: idParamsSchema,
      response: imageBytesSchema,
      responseMediaType: 'image/jpeg',
      cacheControl: 'public, max-age=31536000, immutable',
    },
    ({ context, params }) => getPhoto(context.db, params.id),
  ),
  defineRoute(
    {
      operationId: 'getUserProfile',
      summary: 'Get a public profile',
      method: 'get',
      path: '/users/{id}',
      access: 'user',
      params: idParamsSchema,
      response: userProfileSchema,
    },
    ({ context, session, params }) => getUserProfile(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'searchWorkers',
      summary: 'List workers by distance from a centre, by default the home area',
      method: 'get',
      path: '/workers',
      access: 'user',
      query: workerSearchSchema,
      response: createPageSchema(directoryWorkerSchema),
    },
    ({ context, session, query }) => searchWorkers(context, session, query),
  ),
];
