import { z } from 'zod';
import type { Contract } from '../contract.ts';
import { idParamsSchema } from './common.ts';
import { outcomeInputSchema, roundInputSchema } from './lot-input.ts';
import { staffLotSchema, versionSchema } from './lots.ts';

const roundParamsSchema = idParamsSchema.extend({ round_id: z.guid() });

export const addRound = {
  method: 'POST',
  url: '/staff/lots/:id/rounds',
  config: { access: 'staff' },
  schema: {
    summary: 'Add a round',
    tags: ['Staff'],
    params: idParamsSchema,
    body: versionSchema.extend({ round: roundInputSchema }),
    response: { 200: staffLotSchema },
  },
} as const satisfies Contract;

export const updateRound = {
  method: 'PUT',
  url: '/staff/lots/:id/rounds/:round_id',
  config: { access: 'staff' },
  schema: {
    summary: 'Edit the terms of a round',
    tags: ['Staff'],
    params: roundParamsSchema,
    body: versionSchema.extend({ round: roundInputSchema }),
    response: { 200: staffLotSchema },
  },
} as const satisfies Contract;

export const recordOutcome = {
  method: 'PUT',
  url: '/staff/lots/:id/rounds/:round_id/outcome',
  config: { access: 'staff' },
  schema: {
    summary: 'Set the status and sale price of a round',
    tags: ['Staff'],
    params: roundParamsSchema,
    body: versionSchema.extend({ outcome: outcomeInputSchema }),
    response: { 200: staffLotSchema },
  },
} as const satisfies Contract;

export const deleteRound = {
  method: 'DELETE',
  url: '/staff/lots/:id/rounds/:round_id',
  config: { access: 'staff' },
  schema: {
    summary: 'Delete a round that staff added, unless it is the only one (409 round_required)',
    tags: ['Staff'],
    params: roundParamsSchema,
    querystring: versionSchema,
    response: { 200: staffLotSchema },
  },
} as const satisfies Contract;
