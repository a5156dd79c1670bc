import { z } from 'zod';
import { PLACE_LEVELS } from './places/place.ts';
import { polygonSchema } from './polygon.ts';
import { CATEGORIES, OCCUPANCIES, SUBTYPES } from './property.ts';
import { createTextSchema } from './text-schema.ts';

/** The discount is that of the starting price on the appraised value. Lots that lack a sort's figure come last. */
export const SORTS = [
  'auction_date',
  'price_asc',
  'price_desc',
  'newest',
  'discount_desc',
  'price_per_m2_asc',
] as const;
export type Sort = (typeof SORTS)[number];

export const MAX_FILTER_LIST_LENGTH = 50;
export const MAX_SEARCH_TEXT_LENGTH = 200;

const nameSchema = createTextSchema(120).min(1);
const placeCodeSchema = createTextSchema(6).describe('ISTAT code of a region or town, or two-letter province code.');
const amountSchema = z.number().min(0).max(1e12);
const daySchema = z.iso
  .date()
  .refine((day) => day >= '1900' && day < '2200', 'Expected a year from 1900 to 2199')
  .describe('A Rome calendar day, included in the range.');

const placeFilterSchema = z.object({ level: z.enum(PLACE_LEVELS), name: nameSchema, code: placeCodeSchema.nullish() });
export type PlaceFilter = z.infer<typeof placeFilterSchema>;

const RANGES = [
  ['price_min', 'price_max'],
  ['area_min', 'area_max'],
  ['date_from', 'date_to'],
] as const;

/** `places` and `near` combine with OR, as do the values of a list; all else combines with AND. Null means no filter. */
export const filtersSchema = z
  .strictObject({
    places: z.array(placeFilterSchema).max(MAX_FILTER_LIST_LENGTH).nullish(),
    near: z
      .object({ name: nameSchema, code: placeCodeSchema.nullish(), radius_km: z.number().positive().max(200) })
      .nullish()
      .describe('Lots within radius_km of the centre of a town.'),
    categories: z.array(z.enum(CATEGORIES)).max(MAX_FILTER_LIST_LENGTH).nullish(),
    subtypes: z.array(z.enum(SUBTYPES)).max(MAX_FILTER_LIST_LENGTH).nullish(),
    courts: z.array(nameSchema).max(MAX_FILTER_LIST_LENGTH).nullish(),
    occupancies: z.array(z.enum(OCCUPANCIES)).max(MAX_FILTER_LIST_LENGTH).nullish(),
    whole_ownership_only: z.boolean().nullish(),
    price_min: amountSchema.nullish(),
    price_max: amountSchema.nullish(),
    price_basis: z
      .enum(['starting_price', 'minimum_offer'])
      .nullish()
      .describe(
        'The amount that the price limits apply to. A lot with no stated minimum offer uses its starting price.',
      ),
    area_min: amountSchema.nullish(),
    area_max: amountSchema.nullish(),
    date_from: daySchema.nullish(),
    date_to: daySchema.nullish(),
    text: createTextSchema(MAX_SEARCH_TEXT_LENGTH)
      .nullish()
      .describe('Words that must all occur in the lot, or a case number such as "412/2023".'),
    show_past: z.boolean().nullish().describe('Also include past sales and every status, after the upcoming sales.'),
  })
  .superRefine((filters, context) => {
    for (const [minField, maxField] of RANGES) {
      const [min, max] = [filters[minField], filters[maxField]];
      if (min == null || max == null || min <= max) continue;
      context.addIssue({
        code: 'custom',
        path: [minField],
        message: `${minField} (${min}) must not exceed ${maxField} (${max})`,
        params: { code: 'range_inverted' },
      });
    }
  });
export type Filters = z.infer<typeof filtersSchema>;

export const searchSchema = z.strictObject({ filters: filtersSchema.nullish(), polygon: polygonSchema.nullish() });
export type Search = z.infer<typeof searchSchema>;
