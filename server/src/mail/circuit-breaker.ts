import type { Mailer } from './mailer.ts';

const MAX_CONSECUTIVE_TIMEOUTS = 8;
/** The codes with which nodemailer reports its timeouts. */
const TIMEOUT_CODES = ['ETIMEDOUT', 'EDNS'];

/** Returns a mailer that fails at once after several timeouts in a row, instead of waiting again for every mail. */
export function addCircuitBreaker(mailer: Mailer): Mailer {
  let timeoutCount = 0;
  return {
    async send(...mail) {
      if (timeoutCount >= MAX_CONSECUTIVE_TIMEOUTS) {
        throw Object.assign(new Error('The SMTP server keeps timing out'), { code: 'CIRCUIT_OPEN' });
      }
      try {
        await mailer.send(...mail);
        timeoutCount = 0;
      } catch (error) {
        const { code = '' } = error as NodeJS.ErrnoException;
        timeoutCount = TIMEOUT_CODES.includes(code) ? timeoutCount + 1 : 0;
        throw error;
      }
    },
  };
}
