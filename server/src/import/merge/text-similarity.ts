import { normalizeText } from '@aste/domain/text';
import type { LotFacts } from '../listing.ts';
import { endsWithEllipsis } from '../normalize/cell-text.ts';

const MIN_SHARED_WORD_FRACTION = 0.8;
const GENERIC_ADDRESS_WORD =
  /^(via|viale|piazza|corso|strada|localita|loc|frazione|fraz|contrada|snc|nr|civico|italia|di|de[il]|della|[a-z]|\d{5})$/;

function listWords(text: string | null): string[] {
  return normalizeText(text ?? '')
    .split(' ')
    .filter(Boolean);
}

function parseAddress({ address, city, province }: LotFacts): { street: Set<string>; numbers: Set<string> } {
  const townWords = listWords(`${city} ${province}`);
  const words = listWords(address).filter((word) => !GENERIC_ADDRESS_WORD.test(word) && !townWords.includes(word));
  const { street, numbers } = Object.groupBy(words, (word) => (/^\d/.test(word) ? 'numbers' : 'street'));
  return { street: new Set(street), numbers: new Set(numbers) };
}

function isEitherSubset(first: Set<string>, second: Set<string>): boolean {
  return first.isSubsetOf(second) || second.isSubsetOf(first);
}

/** "Via G. Verdi 4" is like "Via Giuseppe Verdi, 4, 20900 Monza MB", and unlike "Via Verdi 6". */
export function areAddressesAlike(firstLot: LotFacts, secondLot: LotFacts): boolean {
  const [first, second] = [parseAddress(firstLot), parseAddress(secondLot)];
  if (first.street.size === 0 || second.street.size === 0) return false;
  return isEitherSubset(first.street, second.street) && isEitherSubset(first.numbers, second.numbers);
}

export function areDescriptionsAlike({ description: first }: LotFacts, { description: second }: LotFacts): boolean {
  if (first === null || second === null) return false;
  if (first === second) return true;
  // A truncated description is compared with the same length of the other, less its last, cut word.
  const wordCount = Math.min(...[first, second].filter(endsWithEllipsis).map((text) => listWords(text).length - 1));
  const firstWords = new Set(listWords(first).slice(0, wordCount));
  const secondWords = new Set(listWords(second).slice(0, wordCount));
  return firstWords.intersection(secondWords).size / firstWords.union(secondWords).size >= MIN_SHARED_WORD_FRACTION;
}
