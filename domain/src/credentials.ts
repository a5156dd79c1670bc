import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

/** Addresses ignore case, so the output is in lower case. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** The server also refuses a common password, with the field error `password_too_common`. */
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const tokenSchema = z.string().min(1).max(200);
