import { sql } from 'kysely';
import { Secret } from 'otpauth';
import { hashToken } from '../../accounts/tokens.ts';
import type { Database } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { recordAudit } from '../audit/record-audit.ts';
import type { MemberRow } from './members.ts';
import { decryptTotpSecret, findTotpStep } from './totp.ts';

const RECOVERY_CODE_COUNT = 10;
/** 120 random bits, so a fast hash protects the stored value. */
const RECOVERY_CODE_BYTES = 15;

/** Replaces the member's recovery codes, and returns the new ones in groups of four characters. */
export async function replaceRecoveryCodes(trx: Database, memberId: string): Promise<string[]> {
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, () => new Secret({ size: RECOVERY_CODE_BYTES }).base32);
  await trx
    .updateTable('staff_member')
    .set({ recovery_code_hashes: codes.map(hashToken) })
    .where('id', '=', memberId)
    .execute();
  return codes.map((code) => code.replace(/.{4}(?=.)/g, '$&-'));
}

/** Spends a TOTP or recovery code. Returns false if it is wrong or spent. The caller has locked the row `member`. */
export async function consumeCode(
  trx: Database,
  { appSecret, now }: Pick<Services, 'appSecret' | 'now'>,
  member: MemberRow,
  typedCode: string,
): Promise<boolean> {
  const code = typedCode.replace(/[\s-]/g, '').toUpperCase();
  const update = trx.updateTable('staff_member').where('id', '=', member.id);

  if (/^\d{6}$/.test(code)) {
    const secret = decryptTotpSecret(member.totp_secret, appSecret);
    const step = secret && findTotpStep(secret, code, now());
    if (step === null || step <= member.last_totp_step) return false;
    await update.set({ last_totp_step: step }).execute();
    return true;
  }

  const codeHash = hashToken(code);
  if (!member.recovery_code_hashes.some((storedHash) => storedHash.equals(codeHash))) return false;
  await update.set({ recovery_code_hashes: sql`array_remove(recovery_code_hashes, ${codeHash})` }).execute();
  await recordAudit(trx, { id: member.id, time: now() }, 'recovery_code_used', member.id);
  return true;
}
