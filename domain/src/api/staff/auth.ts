import { z } from 'zod';
import { currentPasswordSchema, emailSchema, newPasswordSchema, tokenSchema } from '../../credentials.ts';
import { LANGUAGES } from '../../language.ts';
import type { Contract } from '../contract.ts';
import { memberSchema } from './members.ts';

const codeSchema = z.string().trim().min(1).max(50).describe('A TOTP code or a recovery code. Each works once.');
const recoveryCodesSchema = z.object({ recovery_codes: z.array(z.string()) });

export const logInStaff = {
  method: 'POST',
  url: '/staff/auth/login',
  schema: {
    summary: 'Sign in and set the session cookie',
    tags: ['Staff'],
    body: z.object({ email: emailSchema, password: currentPasswordSchema, code: codeSchema }),
    response: { 200: memberSchema },
  },
} as const satisfies Contract;

export const logOutStaff = {
  method: 'POST',
  url: '/staff/auth/logout',
  schema: {
    summary: 'End the session',
    tags: ['Staff'],
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const openInvitation = {
  method: 'POST',
  url: '/staff/auth/open_invitation',
  schema: {
    summary: 'Get the TOTP secret to enrol',
    tags: ['Staff'],
    body: z.object({ token: tokenSchema }),
    response: { 200: z.object({ email: z.string(), totp_secret: z.string(), totp_uri: z.string() }) },
  },
} as const satisfies Contract;

export const acceptInvitation = {
  method: 'POST',
  url: '/staff/auth/accept_invitation',
  schema: {
    summary: 'Choose a password, prove the TOTP enrolment and sign in',
    tags: ['Staff'],
    body: z.object({ token: tokenSchema, password: newPasswordSchema, code: codeSchema, language: z.enum(LANGUAGES) }),
    response: { 200: recoveryCodesSchema },
  },
} as const satisfies Contract;

export const getProfile = {
  method: 'GET',
  url: '/staff/profile',
  config: { access: 'staff' },
  schema: {
    summary: 'Get the signed-in member',
    tags: ['Staff'],
    response: { 200: memberSchema },
  },
} as const satisfies Contract;

export const updateProfile = {
  method: 'PATCH',
  url: '/staff/profile',
  config: { access: 'staff' },
  schema: {
    summary: 'Change the language of e-mails',
    tags: ['Staff'],
    body: z.object({ language: z.enum(LANGUAGES) }),
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const renewCredentials = {
  method: 'POST',
  url: '/staff/profile/credentials',
  config: { access: 'staff' },
  schema: {
    summary: 'Change the password, replace the recovery codes and end every other session',
    tags: ['Staff'],
    body: z.object({ current_password: currentPasswordSchema, password: newPasswordSchema, code: codeSchema }),
    response: { 200: recoveryCodesSchema },
  },
} as const satisfies Contract;
