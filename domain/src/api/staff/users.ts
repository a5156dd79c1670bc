import { z } from 'zod';
import { emailSchema } from '../../credentials.ts';
import { exportAccount } from '../account-settings.ts';
import { accountSchema } from '../account.ts';
import type { Contract } from '../contract.ts';
import { idParamsSchema } from './common.ts';

export const findUser = {
  method: 'POST',
  url: '/staff/users/find',
  config: { access: 'admin' },
  schema: {
    summary: 'Find a user by exact address (404 user_not_found)',
    tags: ['Staff'],
    body: z.object({ email: emailSchema }),
    response: { 200: accountSchema },
  },
} as const satisfies Contract;

export const exportUser = {
  method: 'POST',
  url: '/staff/users/:id/export',
  config: { access: 'admin' },
  schema: {
    summary: 'Get everything that is stored about a user',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 200: exportAccount.schema.response[200] },
  },
} as const satisfies Contract;

export const signOutUser = {
  method: 'DELETE',
  url: '/staff/users/:id/sessions',
  config: { access: 'admin' },
  schema: {
    summary: 'End every session of a user',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const eraseUser = {
  method: 'DELETE',
  url: '/staff/users/:id',
  config: { access: 'admin' },
  schema: {
    summary: 'Delete a user and their data',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;
