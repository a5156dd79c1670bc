import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';

const IV_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(appSecret: string): Buffer {
  return Buffer.from(hkdfSync('sha256', appSecret, '', 'staff_totp_secret', 32));
}

export function encryptTotpSecret(secret: Secret, appSecret: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', deriveKey(appSecret), iv);
  return Buffer.concat([iv, cipher.update(secret.base32), cipher.final(), cipher.getAuthTag()]);
}

/** Returns null if `encrypted` is null, or was made with another `appSecret`. */
export function decryptTotpSecret(encrypted: Buffer | null, appSecret: string): Secret | null {
  if (!encrypted) return null;
  const decipher = createDecipheriv('aes-256-gcm', deriveKey(appSecret), encrypted.subarray(0, IV_BYTES));
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  const base32 = decipher.update(encrypted.subarray(IV_BYTES, -TAG_BYTES)).toString();
  try {
    decipher.final();
  } catch {
    return null;
  }
  return Secret.fromBase32(base32);
}

/** Returns the time step of `code`, allowing one step of clock drift, or null if the code is wrong. */
export function findTotpStep(secret: Secret, code: string, now: Date): number | null {
  const timestamp = now.getTime();
  const drift = TOTP.validate({ secret, token: code, timestamp, window: 1 });
  return drift === null ? null : TOTP.counter({ timestamp }) + drift;
}
