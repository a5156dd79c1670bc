import { randomUUID } from 'node:crypto';
import type { ImportIssue } from '@aste/domain/import-issues';
import { explainIssue } from '@aste/domain/import-labels';
import { sendMail } from '../../mail/send-mail.ts';
import { listStaffRecipients } from '../../mail/staff-recipients.ts';
import type { Services } from '../../services.ts';

const MAX_ATTEMPT_COUNT = 2;

const TEXTS = {
  it: {
    heading: 'Importazione da controllare',
    closing: 'I lotti già pubblicati restano come erano.',
    action: 'Apri le importazioni',
  },
  en: {
    heading: 'The import needs attention',
    closing: 'Lots that were already published stay as they were.',
    action: 'Open the imports',
  },
};

/** Sends staff one mail with the problems of each source, by source name. */
export async function sendImportMail(
  services: Pick<Services, 'db' | 'mailer' | 'site' | 'logger'>,
  problems: Map<string, ImportIssue[]>,
): Promise<void> {
  for (const recipient of await listStaffRecipients(services)) {
    const texts = TEXTS[recipient.language];
    const content = {
      ...texts,
      action: { label: texts.action, url: `${services.site.public_url}/staff/imports` },
      subject: `${texts.heading}: ${[...problems.keys()].join(', ')}`,
      paragraphs: [...problems].flatMap(([sourceName, issues]) =>
        issues.map(
          (issue) =>
            `${sourceName} – ${issue.file ? `${issue.file}: ` : ''}${explainIssue(issue, recipient.language)}.`,
        ),
      ),
    };
    const mail = { id: randomUUID(), recipient, content };
    // A failure is not rethrown: the retried job would find no new file, and report that instead.
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      try {
        await sendMail(services, mail);
        break;
      } catch (error) {
        services.logger.error({ err: error, attempt }, 'Import mail failed');
      }
    }
  }
}
