import { decodeHTMLStrict } from 'entities';

const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]|(?!\u200d)\p{Cf}/gu;
const UNUSUAL_CHARACTER = /[^\n -~\u00a0-\u00ac\u00b0-\u00ff’“”€]/;
const NO_VALUE =
  /^([-–—_.?/*\s]*|n[./ ]?\s?[dacp]\.?|null|nil|none|nan|nat|undefined|unknown|missing|tbd|\\n|#n\/[ad]|nessun[oa]?|sconosciut[oa]|assente|vuoto|da (definire|verificare|stabilire)|not (available|stated|specified|found)|(\p{L}+ ){0,4}non[ _](disponibil|specificat|indicat|trovat|present|definit|pervenut|rilevat|comunicat|not)[aeio])$/iu;
const MAX_NO_VALUE_LENGTH = 60;
const SCRIPT_ELEMENT = /<(script|style)\b[^<>]*>[^<]*<\/\1>/gi;
const BLOCK_TAG = /<\/?(br|p|div|li|ul|ol|tr|h[1-6])(\s[^<>]*)?\/?>/gi;
const INLINE_TAG =
  /<\/?(a|b|i|u|em|strong|span|font|img|sup|sub|small|table|tbody|td|th|script|style)(\s[^<>]*)?\/?>/gi;

/** Returns a cell as trimmed text that PostgreSQL can store. */
export function getCellText(cell: unknown): string {
  if (cell == null) return '';
  if (Array.isArray(cell))
    return cell
      .filter((item) => typeof item !== 'object')
      .map(getCellText)
      .join(' ')
      .trim();
  if (typeof cell === 'number' || typeof cell === 'boolean') return String(cell);
  if (typeof cell !== 'string') return '';
  const text = (
    UNUSUAL_CHARACTER.test(cell) ? cell.toWellFormed().normalize().replace(CONTROL_CHARACTERS, '') : cell
  ).trim();
  // Spreadsheets write ="007" to keep a value as text.
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

/** True for an empty cell, and for "-", "n.d." and the other ways to write that there is no value. */
export function isNoValue(text: string): boolean {
  return text === '' || (text.length <= MAX_NO_VALUE_LENGTH && !/\d/.test(text) && NO_VALUE.test(text));
}

/** Removes the HTML that scraped text carries, and repeated white space. */
export function toPlainText(text: string): string {
  const plainText = /[<&]/.test(text)
    ? getCellText(decodeHTMLStrict(text.replace(SCRIPT_ELEMENT, '').replace(BLOCK_TAG, '\n').replace(INLINE_TAG, '')))
    : text;
  return plainText.replace(/\s{2,}|[\t\u00a0]/g, (space) => space.replace(/[^\n]/g, '').slice(0, 2) || ' ');
}

export function endsWithEllipsis(text: string): boolean {
  return text.endsWith('...') || text.endsWith('…');
}

/** Removes the marks that point to a footnote: "8.500*", "8.500 (1)", "8.500¹". */
export function removeFootnoteMark(text: string): string {
  return text.replace(/ ?([*†‡]{1,3}|\((\d|[a-z]|\*{1,3})\)|\[\w{1,2}\]|(?<!m)[¹²³⁴-⁹])$/i, '');
}
