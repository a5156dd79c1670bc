import { z } from 'zod';

export const CATEGORIES = ['residential', 'commercial', 'land', 'industrial'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Each kind of main asset, with the category that it implies when the source states none. */
export const SUBTYPE_CATEGORIES = {
  apartment: 'residential',
  house: 'residential',
  villa: 'residential',
  rural_house: 'residential',
  dwelling: 'residential',
  garage: 'residential',
  parking_space: 'residential',
  cellar: 'residential',
  shop: 'commercial',
  office: 'commercial',
  hotel: 'commercial',
  storage: 'commercial',
  sports_ground: 'commercial',
  land: 'land',
  farmland: 'land',
  building_plot: 'land',
  factory: 'industrial',
  workshop: 'industrial',
  farm_building: 'industrial',
  building: null,
} as const satisfies Record<string, Category | null>;
export type Subtype = keyof typeof SUBTYPE_CATEGORIES;
export const SUBTYPES = Object.keys(SUBTYPE_CATEGORIES) as Subtype[];

export const OCCUPANCIES = ['vacant', 'being_vacated', 'occupied', 'occupied_without_title'] as const;
export type Occupancy = (typeof OCCUPANCIES)[number];

const instantSchema = z.iso.datetime({ offset: true });

const documentSchema = z.object({
  kind: z.enum(['notice', 'appraisal', 'order', 'floor_plan', 'other']),
  url: z.string(),
});
export type AuctionDocument = z.infer<typeof documentSchema>;

/** The terms of one attempt to sell a lot. */
const auctionTermsSchema = z.object({
  status: z.enum(['scheduled', 'deserted', 'sold', 'withdrawn', 'suspended']),
  auction_at: instantSchema.describe('Start of the sale; midnight in Rome when auction_has_time is false.'),
  auction_has_time: z.boolean(),
  offer_deadline_at: instantSchema.nullable().describe('Midnight in Rome when offer_deadline_has_time is false.'),
  offer_deadline_has_time: z.boolean(),
  starting_price_eur: z.number(),
  minimum_offer_eur: z.number().nullable(),
  minimum_raise_eur: z.number().nullable(),
  sale_price_eur: z.number().nullable(),
  sale_type: z.enum(['sealed_offers', 'open_bidding', 'competitive']).nullable(),
  sale_mode: z.enum(['live_online', 'mixed', 'timed_online', 'in_person']).nullable(),
  round_number: z.int().nullable().describe('1 for the first attempt; null unless the source counts earlier rounds.'),
  official_url: z.string().nullable(),
});

const auctionSchema = auctionTermsSchema.extend({ id: z.guid(), documents: z.array(documentSchema) });
export type Auction = z.infer<typeof auctionSchema>;
export type AuctionStatus = Auction['status'];
export type SaleType = NonNullable<Auction['sale_type']>;
export type SaleMode = NonNullable<Auction['sale_mode']>;

/** A lot, flattened with the terms of its latest auction. Null always means unknown. */
export const propertySummarySchema = z.object({
  id: z.guid(),
  title: z.string(),
  category: z.enum(CATEGORIES).nullable(),
  subtype: z.enum(SUBTYPES).nullable(),
  city: z.string(),
  province: z.string(),
  region: z.string(),
  lat: z.number(),
  lng: z.number(),
  position: z.enum(['exact', 'town']).describe('"town" means that lat and lng are the centre of the town.'),
  area_m2: z.number().nullable(),
  rooms: z.number().nullable(),
  occupancy: z.enum(OCCUPANCIES).nullable(),
  right_sold: z.enum(['whole', 'share', 'bare_ownership', 'usufruct', 'surface_right']).nullable(),
  appraised_value_eur: z.number().nullable(),
  court: z.string().nullable(),
  case_code: z.string().nullable(),
  lot_number: z.string().nullable().describe('"unico" for the only lot of a case.'),
  photos: z.array(z.string()).describe('Absolute URLs, or paths relative to the origin of the API.'),
  ...auctionTermsSchema.shape,
  created_at: instantSchema,
  updated_at: instantSchema,
});
export type PropertySummary = z.infer<typeof propertySummarySchema>;
export type RightSold = NonNullable<PropertySummary['right_sold']>;

export const propertySchema = propertySummarySchema.extend({
  description: z.string().nullable(),
  documents: z.array(documentSchema),
  is_redacted: z
    .boolean()
    .describe(
      'True from three months after the lot left the market: no description, photos, documents or exact position.',
    ),
  auctions: z.array(auctionSchema).describe('Every known round, oldest first.'),
});
export type Property = z.infer<typeof propertySchema>;
