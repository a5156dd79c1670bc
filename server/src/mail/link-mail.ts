import type { Language } from '@aste/domain/language';
import type { MailContent } from './render-mail.ts';

export type LinkMailTexts = Record<Language, { subject: string; body: string; action: string; footnote?: string }>;

/** Builds a mail with one paragraph and a button that opens `url`. */
export function buildLinkMail({ subject, body, action, footnote }: LinkMailTexts[Language], url: string): MailContent {
  return { subject, heading: subject, paragraphs: [body], action: { label: action, url }, footnote };
}
