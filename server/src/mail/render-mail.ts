import path from 'node:path';
import type { Site } from '@aste/domain/api/client-config';
import type { Language } from '@aste/domain/language';
import { Eta } from 'eta';

interface MailLink {
  label: string;
  url: string;
}

/** One lot in a list. */
export interface MailCard {
  /** What is new about the lot. */
  headline?: string;
  link: MailLink;
  priceLabel: string;
  price: string;
  details: string[];
}

/** Every string is plain text, which the layout escapes. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  cards?: MailCard[];
  /** Follows the cards. */
  closing?: string;
  action?: MailLink;
  footnote?: string;
  unsubscribe?: MailLink & { oneClickUrl: string };
}

const templateOptions = { views: path.join(import.meta.dirname, 'templates'), cache: true, autoTrim: false } as const;
const htmlTemplates = new Eta(templateOptions);
const textTemplates = new Eta({ ...templateOptions, autoEscape: false });

export function renderMail(content: MailContent, language: Language, site: Site): { html: string; text: string } {
  const data = { ...content, language, operator: site.operator };
  return { html: htmlTemplates.render('layout.html.eta', data), text: textTemplates.render('layout.txt.eta', data) };
}
