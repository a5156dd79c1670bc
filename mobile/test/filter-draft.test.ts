import * as fc from 'fast-check';
import { createDraft, parseDraft } from '../src/features/filters/filter-draft.ts';

const EMPTY_DRAFT = createDraft({ filters: {}, polygon: null }, 'it');

test('any amount survives reopening the filters, in either language', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e9 }), fc.constantFrom('it', 'en'), (cents, language) => {
      const search = { filters: { price_min: cents / 100, area_max: cents / 100 }, polygon: null };
      expect(parseDraft(createDraft(search, language)).search).toEqual(search);
    }),
  );
});

test('cleared fields leave no filter behind', () => {
  const { search } = parseDraft({ ...EMPTY_DRAFT, price_min: ' ', text: '  ', categories: [], show_past: false });

  expect(search.filters).toStrictEqual({});
});

test.each(['abc', '-5', '1.2.3', '9999999999999'])('the price %j is invalid', (text) => {
  expect(parseDraft({ ...EMPTY_DRAFT, price_max: text })).toEqual({ search: null, errors: { price_max: 'Invalid' } });
});

test('ranges are compared as numbers', () => {
  expect(parseDraft({ ...EMPTY_DRAFT, area_min: '1.000', area_max: '90' }).errors).toEqual({ area_min: 'Inverted' });
});
