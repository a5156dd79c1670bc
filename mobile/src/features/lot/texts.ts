import { defineTexts } from '../../i18n/texts.ts';

export const lotTexts = defineTexts('lot', {
  startingPrice: { it: 'Prezzo base', en: 'Starting price' },
  belowAppraisal: { it: '−{{percent}}% sulla stima', en: '−{{percent}}% on appraisal' },
  minimumOffer: { it: 'offerta\u00a0minima\u00a0{{amount}}', en: 'minimum\u00a0offer\u00a0{{amount}}' },
  minimumOfferLine: { it: 'Offerta minima {{amount}}', en: 'Minimum offer {{amount}}' },
  unknown: { it: 'n.d.', en: 'n/a' },
  unknownArea: { it: 'm² n.d.', en: 'm² n/a' },
  noPhoto: { it: 'Nessuna foto', en: 'No photo' },
  auctionIn: { it: 'Asta tra {{time}}', en: 'Auction in {{time}}' },
  auctionOn: { it: 'Asta {{date}} · ora italiana', en: 'Auction {{date}} · Rome time' },
  auction: { it: 'Asta', en: 'Auction' },
  auctionDate: { it: 'Asta · ora italiana', en: 'Auction · Rome time' },
  heldDate: { it: 'Asta svolta · ora italiana', en: 'Auction held · Rome time' },
  auctionHeld: { it: 'Asta svolta', en: 'Auction held' },
  today: { it: 'Oggi, vedi l’avviso', en: 'Today, see the notice' },
  offerDeadline: { it: 'Termine offerte', en: 'Offer deadline' },
  offersBy: { it: 'Offerte entro', en: 'Offers by' },
  offersByDate: { it: 'termine offerte {{date}}', en: 'offers by {{date}}' },
  offersClosed: { it: 'Offerte chiuse', en: 'Offers closed' },
});
