import { createHmac, hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so a fast hash is enough to make the stored value useless. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns an HMAC of `value`. `purpose` keeps the result from being valid for any other use of the secret. */
export function signValue(appSecret: string, purpose: string, value: string): string {
  return createHmac('sha256', appSecret).update(`${purpose}:${value}`).digest('base64url');
}
