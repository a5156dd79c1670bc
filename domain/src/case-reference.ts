// An optional register ("R.G.E.", "RG"), an optional "n.", then number/year.
const CASE_REFERENCE_PATTERN =
  /(?:\br\.?\s?g\.?(?:\s?e\.?)?\s*)?(?:\bn[r°]?\.?\s*)?(?<![\d/])0*(\d{1,6})\s*\/\s*(\d{4}|\d{2})(?![\d/])/i;

/** Two-digit years from this value up belong to the 1900s. */
const CENTURY_PIVOT = 60;

export function expandCaseYear(year: number): number {
  if (year >= 100) return year;
  return year + (year >= CENTURY_PIVOT ? 1900 : 2000);
}

/** Splits search text into its first case reference, as "412/2023", and the other words. */
export function extractCaseReference(text: string): { caseReference: string | null; remainingText: string } {
  const match = CASE_REFERENCE_PATTERN.exec(text);
  if (!match) return { caseReference: null, remainingText: text };
  return {
    caseReference: `${match[1]}/${expandCaseYear(Number(match[2]))}`,
    remainingText: text.replace(match[0], ' ').trim(),
  };
}
