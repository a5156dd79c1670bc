import type { Mailer } from './mailer.ts';

const MAX_CONSECUTIVE_FAILURES = 8;
/** nodemailer's codes for a connection that failed, as opposed to one mail that was refused. */
const CONNECTION_ERROR_CODES = ['ETIMEDOUT', 'EDNS', 'ESOCKET', 'ECONNECTION', 'ETLS', 'EAUTH'];

/**
 * Returns a mailer that fails at once after several failed connections in a row, instead of waiting for a timeout or
 * repeating a wrong password for every mail.
 */
export function addCircuitBreaker(mailer: Mailer): Mailer {
  let failureCount = 0;
  return {
    async send(...mail) {
      if (failureCount >= MAX_CONSECUTIVE_FAILURES) {
        throw Object.assign(new Error('Connections to the SMTP server keep failing'), { code: 'CIRCUIT_OPEN' });
      }
      try {
        await mailer.send(...mail);
        failureCount = 0;
      } catch (error) {
        const { code = '' } = error as NodeJS.ErrnoException;
        failureCount = CONNECTION_ERROR_CODES.includes(code) ? failureCount + 1 : 0;
        throw error;
      }
    },
  };
}
