import { z } from 'zod';
import { currentPasswordSchema, emailSchema, newPasswordSchema, tokenSchema } from '../credentials.ts';
import { LANGUAGES } from '../language.ts';
import { accountSchema } from './account.ts';
import type { Contract } from './contract.ts';

const refreshTokenBodySchema = z
  .object({ refresh_token: tokenSchema.nullish().describe('Omitted by the web app, which has it in a cookie.') })
  .nullish();

const sessionSchema = z.object({
  access_token: z.string(),
  expires_in: z.int().describe('Lifetime of access_token, in seconds.'),
  refresh_token: z.string().optional().describe('Absent for a same-origin browser call, which gets a cookie instead.'),
  account: accountSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const registerAccount = {
  method: 'POST',
  url: '/auth/register',
  schema: {
    summary: 'Create an account, sign in, and mail a confirmation link (409 email_taken)',
    tags: ['Authentication'],
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      language: z.enum(LANGUAGES).nullish().describe('Default: "it" if Accept-Language starts with it, else "en".'),
    }),
    response: { 201: sessionSchema },
  },
} as const satisfies Contract;

export const logIn = {
  method: 'POST',
  url: '/auth/login',
  schema: {
    summary: 'Sign in (401 invalid_credentials)',
    tags: ['Authentication'],
    body: z.object({ email: emailSchema, password: currentPasswordSchema }),
    response: { 200: sessionSchema },
  },
} as const satisfies Contract;

export const refreshSession = {
  method: 'POST',
  url: '/auth/refresh',
  schema: {
    summary: 'Exchange a refresh token for new tokens (401 invalid_refresh_token)',
    tags: ['Authentication'],
    body: refreshTokenBodySchema,
    response: { 200: sessionSchema },
  },
} as const satisfies Contract;

export const logOut = {
  method: 'POST',
  url: '/auth/logout',
  schema: {
    summary: 'End the session of the refresh token or bearer token in the request',
    tags: ['Authentication'],
    body: refreshTokenBodySchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const verifyEmail = {
  method: 'POST',
  url: '/auth/verify_email',
  schema: {
    summary: 'Confirm an address with the token of a mailed link (400 invalid_token)',
    tags: ['Authentication'],
    body: z.object({ token: tokenSchema }),
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const resendVerification = {
  method: 'POST',
  url: '/auth/resend_verification',
  config: { access: 'user' },
  schema: {
    summary: 'Mail a new confirmation link, unless the address is confirmed',
    tags: ['Authentication'],
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const requestPasswordReset = {
  method: 'POST',
  url: '/auth/forgot_password',
  schema: {
    summary: 'Mail a password reset link; the response is the same for an unknown address',
    tags: ['Authentication'],
    body: z.object({ email: emailSchema }),
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const resetPassword = {
  method: 'POST',
  url: '/auth/reset_password',
  schema: {
    summary: 'Set a password with the token of a mailed link, and end every session (400 invalid_token)',
    tags: ['Authentication'],
    body: z.object({ token: tokenSchema, password: newPasswordSchema }),
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const changePassword = {
  method: 'POST',
  url: '/auth/change_password',
  config: { access: 'user' },
  schema: {
    summary: 'Change the password, and end every other session (field error password_incorrect)',
    tags: ['Authentication'],
    body: z.object({ current_password: currentPasswordSchema, password: newPasswordSchema }),
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;
