import { MailDeliveryError, sendMail } from '../mail/send-mail.ts';
import type { AlertServices, AlertSource } from './alert-source.ts';

export interface AlertAttempt {
  source: AlertSource;
  /** The id of the message, and of a search's alert_log row. A retry reuses it. */
  alertId: string;
  isRetry: boolean;
}

/** Makes one attempt to mail the news of a source. The caller holds the alert lock. */
export async function sendAlert(
  services: AlertServices,
  { source, alertId, isRetry }: AlertAttempt,
): Promise<'sent' | 'failed' | 'skipped'> {
  const alert = await source.prepareAlert();
  if (!alert) return 'skipped';

  try {
    await sendMail(services, { id: alertId, recipient: alert.recipient, content: alert.content });
  } catch (error) {
    if (!(error instanceof MailDeliveryError)) throw error;
    services.logger.warn({ alertId, isRetry }, error.message);
    if (isRetry) await alert.recordResult(alertId, 'failed');
    return 'failed';
  }
  await alert.recordResult(alertId, 'sent');
  return 'sent';
}
