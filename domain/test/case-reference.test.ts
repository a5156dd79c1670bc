import { expect, test } from 'vitest';
import { extractCaseReference } from '../src/case-reference.ts';

test.each([
  ['412/2023', '412/2023', ''],
  ['RGE 412/2023', '412/2023', ''],
  ['r.g.e. n. 0412 / 23', '412/2023', ''],
  ['Monza 7/98', '7/1998', 'Monza'],
  ['quota 1/6', null, 'quota 1/6'],
  ['15/06/2028', null, '15/06/2028'],
])('%j holds the case %j and the words %j', (text, caseReference, remainingText) => {
  expect(extractCaseReference(text)).toEqual({ caseReference, remainingText });
});
