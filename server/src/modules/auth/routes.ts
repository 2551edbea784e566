import { pending } from '../../http/pending.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { codeRequestSchema, codeVerificationSchema, signInResultSchema, socialSignInSchema } from './schemas.ts';

export const authRoutes: Route[] = [
defineRoute({
 operationId: 'requestSignInCode', summary: 'Email a six-digit sign-in code', method: 'post', path: '/auth/code', access: 'public', body: codeRequestSchema }, pending),
defineRoute({
 operationId: 'verifySignInCode', summary: 'Exchange an email and its code for a session token', method: 'post', path: '/auth/verify', access: 'public', body: codeVerificationSchema, response: signInResultSchema }, pending),
defineRoute({
 operationId: 'signInWithProvider', summary: 'Exchange a Google or Apple ID token for a session token', method: 'post', path: '/auth/social', access: 'public', body: socialSignInSchema, response: signInResultSchema }, pending),
defineRoute({
 operationId: 'deleteSession', summary: 'Sign out', method: 'delete', path: '/auth/session', access: 'account',  }, pending),
];
