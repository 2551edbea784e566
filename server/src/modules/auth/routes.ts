import { defineRoute, type Route } from '../../http/route.ts';
import { sendCode } from './codeService.ts';
import {
  codeRequestSchema,
  codeVerificationSchema,
  signInResultSchema,
  socialSignInSchema,
} from './schemas.ts';
import { signInWithCode, signInWithProvider, signOut } from './service.ts';

export const authRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'requestSignInCode',
      summary: 'Email a six-digit sign-in code',
      method: 'post',
      path: '/auth/code',
      access: 'public',
      body: codeRequestSchema,
    },
    ({ context, body, ipAddress }) => sendCode(context, 'sign_in', body, ipAddress),
  ),
  defineRoute(
    {
      operationId: 'verifySignInCode',
      summary: 'Exchange an email and its code for a session token',
      method: 'post',
      path: '/auth/verify',
      access: 'public',
      body: codeVerificationSchema,
      response: signInResultSchema,
    },
    ({ context, body }) => signInWithCode(context, body),
  ),
  defineRoute(
    {
      operationId: 'signInWithProvider',
      summary: 'Exchange a Google or Apple ID token for a session token',
      method: 'post',
      path: '/auth/social',
      access: 'public',
      body: socialSignInSchema,
      response: signInResultSchema,
    },
    ({ context, body }) => signInWithProvider(context, body),
  ),
  defineRoute(
    {
      operationId: 'deleteSession',
      summary: 'Sign out',
      method: 'delete',
      path: '/auth/session',
      access: 'account',
    },
    ({ context, session }) => signOut(context.db, session.id),
  ),
];
