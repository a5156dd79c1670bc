export const ENCODING_LABELS: Record<string, { it: string; en: string }> = {
  'utf-8': { it: 'UTF-8 (standard)', en: 'UTF-8 (standard)' },
  'windows-1252': { it: 'Windows (Excel)', en: 'Windows (Excel)' },
  'utf-16le': { it: 'Testo Unicode (Excel)', en: 'Unicode text (Excel)' },
  macintosh: { it: 'Macintosh', en: 'Macintosh' },
};

/** Includes `current`, which the command line can set to any encoding. */
export function listEncodings(current: string): string[] {
  return [...new Set([...Object.keys(ENCODING_LABELS), current])];
}
