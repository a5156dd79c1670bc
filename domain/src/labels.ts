import type { Language } from './language.ts';
import type {
  AuctionDocument,
  AuctionStatus,
  Category,
  Occupancy,
  RightSold,
  SaleMode,
  SaleType,
  Subtype,
} from './property.ts';

// Display names of catalogue values, shared by the app and by e-mails.
type Labels<Value extends string> = Record<Value, Record<Language, string>>;

export const CATEGORY_LABELS: Labels<Category | 'other'> = {
  residential: { it: 'Residenziale', en: 'Residential' },
  commercial: { it: 'Commerciale', en: 'Commercial' },
  land: { it: 'Terreni', en: 'Land' },
  industrial: { it: 'Industriale', en: 'Industrial' },
  other: { it: 'Altro', en: 'Other' },
};

export const SUBTYPE_LABELS: Labels<Subtype | 'other'> = {
  apartment: { it: 'Appartamento', en: 'Apartment' },
  house: { it: 'Casa indipendente', en: 'House' },
  villa: { it: 'Villa', en: 'Villa' },
  rural_house: { it: 'Casa rurale', en: 'Rural house' },
  dwelling: { it: 'Abitazione', en: 'Home' },
  garage: { it: 'Box auto', en: 'Garage' },
  parking_space: { it: 'Posto auto', en: 'Parking space' },
  cellar: { it: 'Cantina', en: 'Cellar' },
  shop: { it: 'Negozio', en: 'Shop' },
  office: { it: 'Ufficio', en: 'Office' },
  hotel: { it: 'Albergo', en: 'Hotel' },
  storage: { it: 'Magazzino', en: 'Storage' },
  sports_ground: { it: 'Impianto sportivo', en: 'Sports ground' },
  land: { it: 'Terreno', en: 'Plot' },
  farmland: { it: 'Terreno agricolo', en: 'Farmland' },
  building_plot: { it: 'Terreno edificabile', en: 'Building plot' },
  factory: { it: 'Capannone', en: 'Industrial building' },
  workshop: { it: 'Laboratorio', en: 'Workshop' },
  farm_building: { it: 'Fabbricato agricolo', en: 'Farm building' },
  building: { it: 'Fabbricato', en: 'Building' },
  other: { it: 'Immobile', en: 'Property' },
};

export const OCCUPANCY_LABELS: Labels<Occupancy> = {
  vacant: { it: 'Libero', en: 'Vacant' },
  being_vacated: { it: 'In corso di liberazione', en: 'Being vacated' },
  occupied: { it: 'Occupato', en: 'Occupied' },
  occupied_without_title: { it: 'Occupato senza titolo', en: 'Occupied without title' },
};

export const RIGHT_SOLD_LABELS: Labels<RightSold> = {
  whole: { it: 'Piena proprietà', en: 'Whole ownership' },
  share: { it: 'Solo una quota', en: 'A share only' },
  bare_ownership: { it: 'Nuda proprietà', en: 'Bare ownership' },
  usufruct: { it: 'Usufrutto', en: 'Usufruct' },
  surface_right: { it: 'Diritto di superficie', en: 'Surface right' },
};

export const STATUS_LABELS: Labels<AuctionStatus> = {
  scheduled: { it: 'In programma', en: 'Scheduled' },
  deserted: { it: 'Asta deserta', en: 'No offers' },
  sold: { it: 'Aggiudicato', en: 'Sold' },
  withdrawn: { it: 'Revocata', en: 'Withdrawn' },
  suspended: { it: 'Sospesa', en: 'Suspended' },
};

export const SALE_TYPE_LABELS: Labels<SaleType> = {
  sealed_offers: { it: 'Senza incanto', en: 'Sealed offers' },
  open_bidding: { it: 'Con incanto', en: 'Open bidding' },
  competitive: { it: 'Vendita competitiva', en: 'Competitive sale' },
};

export const SALE_MODE_LABELS: Labels<SaleMode> = {
  live_online: { it: 'Sincrona telematica', en: 'Live online' },
  mixed: { it: 'Sincrona mista', en: 'Online and in person' },
  timed_online: { it: 'Asincrona telematica', en: 'Timed online' },
  in_person: { it: 'In presenza', en: 'In person' },
};

export const DOCUMENT_LABELS: Labels<AuctionDocument['kind']> = {
  notice: { it: 'Avviso di vendita', en: 'Sale notice' },
  appraisal: { it: 'Perizia', en: 'Appraisal' },
  order: { it: 'Ordinanza', en: 'Court order' },
  floor_plan: { it: 'Planimetria', en: 'Floor plan' },
  other: { it: 'Altro allegato', en: 'Other attachment' },
};
