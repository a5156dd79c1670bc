import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import { InvalidRequestError, RateLimitError } from '../http/problem.ts';

const ARGON2ID_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const MAX_QUEUED_HASHES = 200;
const REPEATED_PATTERN = /^(.{1,4})\1+$/su;
/** A word that this product suggests, with only digits and punctuation around it. */
const CONTEXT_WORD = /^\P{L}*(ast[ae]( ?giudiziari[ae])?|auctions?|tribunale|staff|admin|back ?office)\P{L}*$/u;

const commonPasswords = new Set(dictionary['passwords-common']);
// Hashing takes at most half of the cores, and half of libuv's four threads. The rest stays free for other requests.
const hashQueue = pLimit(availableParallelism() >= 4 ? 2 : 1);

function enqueueHash<Result>(task: () => Promise<Result>): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASHES) throw new RateLimitError(5000);
  return hashQueue(task);
}

/** Keyboards differ in how they encode an accented letter. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

function hashPassword(password: string): Promise<string> {
  return enqueueHash(() => hash(normalizePassword(password), ARGON2ID_OPTIONS));
}

/** Hashes a password that a user chose. Throws InvalidRequestError if it is a common one. */
export function hashNewPassword(password: string): Promise<string> {
  const key = normalizePassword(password).toLowerCase();
  // The dictionary omits most repetitions, such as "aaaaaaaa".
  if (commonPasswords.has(key) || REPEATED_PATTERN.test(key) || CONTEXT_WORD.test(key)) {
    const message = 'Expected a password that is not among the most common ones';
    throw new InvalidRequestError({ field: 'password', code: 'password_too_common', message });
  }
  return hashPassword(password);
}

/** Takes the same time when `passwordHash` is undefined, so that timing does not reveal an unknown address. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return enqueueHash(() => verify(passwordHash, normalizePassword(password)));
  await hashPassword(password);
  return false;
}
