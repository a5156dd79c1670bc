import { z } from 'zod';
import { propertySchema } from '../../property.ts';
import { createTextSchema } from '../../text-schema.ts';

const MAX_PHOTO_COUNT = 100;
const { shape } = propertySchema;
const amountSchema = z.number().min(0.01).max(1e11);
const daySchema = z.iso.date().refine((day) => day >= '1990' && day < '2100', 'Expected a year from 1990 to 2099');
const timeSchema = z.iso.time({ precision: -1 });

function describeRule(field: string, code: string, message: string): z.core.$ZodCustomParams {
  return { path: [field], params: { code }, message };
}

/** What staff can state about a lot. Null means unknown. */
export const lotInputSchema = z.object({
  title: createTextSchema(500).min(1),
  description: createTextSchema(20_000).nullable(),
  category: shape.category,
  subtype: shape.subtype,
  town_code: z.string().regex(/^\d{6}$/),
  address: createTextSchema(500).nullable(),
  coordinates: createTextSchema(60).nullable().describe('Latitude and longitude, such as "45.584, 9.274".'),
  area_m2: amountSchema.nullable(),
  rooms: z.number().min(0.5).max(9999).nullable(),
  occupancy: shape.occupancy,
  right_sold: shape.right_sold,
  appraised_value_eur: amountSchema.nullable(),
  court: createTextSchema(120).nullable(),
  case_code: createTextSchema(60).nullable(),
  lot_number: createTextSchema(30).nullable(),
  photos: z.array(createTextSchema(2000)).max(MAX_PHOTO_COUNT),
  is_text_checked: z.boolean().nullish().describe('Accepts text that seems to name a person.'),
});
export type LotInput = z.infer<typeof lotInputSchema>;

export const outcomeInputSchema = z
  .object({ status: shape.status, sale_price_eur: amountSchema.nullable() })
  .refine(
    ({ status, sale_price_eur }) => status === 'sold' || sale_price_eur === null,
    describeRule('sale_price_eur', 'price_without_sale', 'Expected null unless status is sold'),
  );

/** Days and times are Rome wall time. */
export const roundInputSchema = z
  .object({
    sale_day: daySchema,
    sale_time: timeSchema.nullable(),
    deadline_day: daySchema.nullable(),
    deadline_time: timeSchema.nullable(),
    starting_price_eur: amountSchema,
    minimum_offer_eur: amountSchema.nullable(),
    minimum_raise_eur: amountSchema.nullable(),
    sale_type: shape.sale_type,
    sale_mode: shape.sale_mode,
    round_number: z.int().min(1).max(1000).nullable(),
    official_url: createTextSchema(2000)
      .pipe(z.url({ protocol: /^https?$/ }))
      .nullable(),
  })
  .refine(
    (round) => round.deadline_day !== null || round.deadline_time === null,
    describeRule('deadline_day', 'required', 'Expected a day for deadline_time'),
  )
  .refine(
    (round) =>
      round.deadline_day === null ||
      `${round.deadline_day} ${round.deadline_time ?? '00:00'}` <= `${round.sale_day} ${round.sale_time ?? '23:59'}`,
    describeRule('deadline_day', 'deadline_after_sale', 'Expected a deadline no later than the sale'),
  )
  .refine(
    (round) => (round.minimum_offer_eur ?? 0) <= round.starting_price_eur,
    describeRule('minimum_offer_eur', 'offer_above_base', 'Expected at most starting_price_eur'),
  );
export type RoundInput = z.infer<typeof roundInputSchema>;

export const newLotSchema = z.object({ lot: lotInputSchema, round: roundInputSchema });
export type NewLot = z.infer<typeof newLotSchema>;

// Imported values can break the input rules, and staff must be able to read them in order to correct them.
const storedText = z.string().nullable();
const storedNumber = z.number().nullable();

export const storedLotSchema = lotInputSchema.extend({
  title: z.string(),
  description: storedText,
  address: storedText,
  area_m2: storedNumber,
  rooms: storedNumber,
  appraised_value_eur: storedNumber,
  photos: z.array(z.string()),
});

export const storedRoundSchema = z.object({
  ...roundInputSchema.shape,
  sale_day: z.string(),
  deadline_day: storedText,
  starting_price_eur: z.number(),
  minimum_offer_eur: storedNumber,
  minimum_raise_eur: storedNumber,
  round_number: storedNumber,
  official_url: storedText,
});
